import { createStyles, spacing } from '../theme';

export const useStyles = createStyles(() => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  verdict: { flexGrow: 1, flexBasis: 110, gap: spacing.xs },
  dimensions: { flexGrow: 1, flexBasis: 150, gap: spacing.md },
}));
