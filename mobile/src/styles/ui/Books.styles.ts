import { heroPalette } from '../palettes';
import { createStyles, spacing } from '../theme';

export const useStyles = createStyles(({ colors, isDark }) => ({
  cover: {
    width: 34,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderLeftWidth: spacing.xs,
    borderLeftColor: colors.accent,
    borderRadius: spacing.xs,
    backgroundColor: isDark ? heroPalette.border : heroPalette.background,
  },
  initial: { color: heroPalette.text },
  text: { flex: 1, gap: 2 },
}));
