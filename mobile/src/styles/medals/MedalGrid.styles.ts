import { createStyles, spacing } from '../theme';

export const useStyles = createStyles(() => ({
  card: { gap: spacing.xs, paddingRight: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { width: '18.5%', minWidth: 50, alignItems: 'center' },
}));
