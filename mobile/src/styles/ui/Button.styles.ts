import { createStyles, radii, sizes, spacing } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
  },
  primary: { backgroundColor: colors.action },
  outline: { borderWidth: 1, borderColor: colors.inputBorder },
  plain: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
  danger: { backgroundColor: colors.dangerTint },
  compact: { minHeight: sizes.touchTarget },
  disabled: { backgroundColor: colors.track, borderWidth: 0 },
}));
