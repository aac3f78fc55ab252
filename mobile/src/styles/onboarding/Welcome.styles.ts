import { createStyles, spacing } from '../theme';

export const useStyles = createStyles(() => ({
  pitch: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
  headline: { gap: spacing.sm, marginTop: spacing.md },
  actions: { gap: spacing.sm, marginBottom: -spacing.xl },
}));
