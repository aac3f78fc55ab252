import { createStyles, radii, spacing } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  pill: {
    marginHorizontal: spacing.xl,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.action,
    // A toast can cover a button.
    pointerEvents: 'none',
  },
}));
