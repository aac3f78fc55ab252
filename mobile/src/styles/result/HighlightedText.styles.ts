import { createStyles } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  paragraph: { lineHeight: 24 },
  success: { backgroundColor: colors.successTint },
  accent: { backgroundColor: colors.accentTint },
}));
