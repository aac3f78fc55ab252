import { getTint } from '../palettes';
import { cardShadow, createStyles, radii, spacing } from '../theme';

export const useStyles = createStyles(({ colors }) => {
  const raised = {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: cardShadow,
  };
  return {
    card: { borderRadius: radii.lg, padding: spacing.card, gap: spacing.md },
    default: raised,
    list: { ...raised, paddingVertical: spacing.xs, gap: 0 },
    inset: { backgroundColor: colors.inset, borderRadius: radii.md, padding: spacing.lg },
    warning: {
      backgroundColor: colors.warningTint,
      borderWidth: 1,
      borderColor: getTint(colors.warning),
    },
    hero: { backgroundColor: colors.background, overflow: 'hidden', padding: 20 },
  };
});
