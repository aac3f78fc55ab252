import { createStyles, radii, spacing } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 11,
    paddingVertical: 5,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  neutral: { backgroundColor: colors.inset },
  outline: { backgroundColor: colors.card, borderColor: colors.inputBorder },
  success: { backgroundColor: colors.successTint },
  accent: { backgroundColor: colors.accentTint },
  warning: { backgroundColor: colors.warningTint },
}));
