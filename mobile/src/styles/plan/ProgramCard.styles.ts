import { createStyles, spacing } from '../theme';

export const useStyles = createStyles(() => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  books: { marginBottom: -spacing.md },
}));
