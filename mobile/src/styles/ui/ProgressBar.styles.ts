import { createStyles, radii } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  track: { height: 6, borderRadius: radii.full, backgroundColor: colors.track, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.full },
}));
