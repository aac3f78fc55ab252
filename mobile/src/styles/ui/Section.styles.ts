import { createStyles, spacing } from '../theme';

export const useStyles = createStyles(() => ({
  section: { gap: spacing.md, marginTop: spacing.xs },
}));
