import { createStyles, spacing } from '../theme';

export const useStyles = createStyles(() => ({
  container: { paddingBottom: spacing.md },
}));
