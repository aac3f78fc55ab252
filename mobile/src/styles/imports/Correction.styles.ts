import { createStyles, radii, spacing, typography } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  content: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
  input: {
    ...typography.body,
    flex: 1,
    padding: spacing.lg,
    textAlignVertical: 'top',
    color: colors.text,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.card,
  },
}));
