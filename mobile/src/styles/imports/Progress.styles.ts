import { createStyles, spacing } from '../theme';

export const useStyles = createStyles(() => ({
  card: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
}));
