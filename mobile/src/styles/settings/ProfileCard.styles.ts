import { createStyles, radii, spacing } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.lg },
  email: { flexDirection: 'row', flexWrap: 'wrap' },
  avatar: { width: 48, height: 48, borderRadius: radii.full, backgroundColor: colors.accent },
}));
