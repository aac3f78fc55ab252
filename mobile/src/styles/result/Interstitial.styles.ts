import { createStyles, spacing } from '../theme';

export const useStyles = createStyles(() => ({
  ad: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  sponsor: { marginTop: spacing.lg },
}));
