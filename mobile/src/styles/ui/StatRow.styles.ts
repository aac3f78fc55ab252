import { createStyles, spacing } from '../theme';

export const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', gap: spacing.xs, paddingHorizontal: spacing.sm },
}));
