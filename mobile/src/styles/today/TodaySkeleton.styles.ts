import { createStyles, spacing } from '../theme';

export const useStyles = createStyles(() => ({
  title: { gap: spacing.md, marginTop: spacing.xl, marginBottom: spacing.sm },
  secondaryAction: { alignItems: 'center', paddingVertical: spacing.sm },
  week: { flexDirection: 'row', justifyContent: 'space-between', marginVertical: spacing.sm },
}));
