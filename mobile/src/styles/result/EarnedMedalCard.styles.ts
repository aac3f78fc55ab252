import { createStyles, spacing } from '../theme';

export const useStyles = createStyles(() => ({
  medalCard: { paddingVertical: spacing.xs },
}));
