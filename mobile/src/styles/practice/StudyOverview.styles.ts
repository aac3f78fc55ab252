import { createStyles, spacing } from '../theme';

export const useStyles = createStyles(() => ({
  overview: { gap: spacing.lg },
  compact: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.sm },
}));
