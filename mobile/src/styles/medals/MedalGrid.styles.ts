import { createStyles, spacing } from '../theme';

export const useStyles = createStyles(() => ({
  card: { gap: spacing.xs, paddingRight: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  column: { width: '18.5%', minWidth: 50, alignItems: 'center' },
  wideColumn: { width: '33%' },
  wideName: { width: '100%', marginBottom: spacing.sm },
}));
