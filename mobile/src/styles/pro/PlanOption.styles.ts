import { createStyles, radii, spacing } from '../theme';

export const PLAN_OPTION_HEIGHT = 64;

export const useStyles = createStyles(({ colors }) => ({
  option: {
    minHeight: PLAN_OPTION_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.card },
}));
