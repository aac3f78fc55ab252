import { createStyles, radii, spacing } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  notice: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: radii.md },
  neutral: { backgroundColor: colors.inset },
  warning: { backgroundColor: colors.warningTint },
  danger: { backgroundColor: colors.dangerTint },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginTop: spacing.xs,
    marginBottom: -spacing.xs,
  },
}));
