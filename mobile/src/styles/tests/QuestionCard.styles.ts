import { heroPalette } from '../palettes';
import { createStyles, radii, spacing } from '../theme';

export const useStyles = createStyles(({ isDark }) => ({
  compactCard: { paddingVertical: spacing.sm },
  ripples: { position: 'absolute', top: -140, right: -140 },
  question: { flexGrow: 1, justifyContent: 'center' },
  edge: {
    height: 7,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
    backgroundColor: heroPalette.background,
  },
  secondEdge: { marginHorizontal: spacing.xl, opacity: isDark ? 0.8 : 0.35 },
  thirdEdge: { marginHorizontal: spacing.xxxl, opacity: isDark ? 0.55 : 0.15 },
}));
