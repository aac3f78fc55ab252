import { createStyles, radii, sizes, spacing, typography } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  frame: {
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.action, boxShadow: `0 0 0 1px ${colors.action}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  label: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, marginBottom: -spacing.sm },
  input: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    fontSize: typography.section.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingTop: spacing.md, textAlignVertical: 'top' },
  message: { paddingHorizontal: spacing.xs },
}));
