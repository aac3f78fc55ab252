import { createStyles, radii } from '../theme';

export const METER_HEIGHT = 68;

export const useStyles = createStyles(({ colors }) => ({
  meter: {
    height: METER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
  },
  bar: { width: 5, borderRadius: radii.full, backgroundColor: colors.border },
  activeBar: { backgroundColor: colors.recording },
}));
