import { createStyles, spacing } from '../theme';

export const useStyles = createStyles(() => ({
  offer: { flexGrow: 1, gap: spacing.card },
  storeStatus: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.lg,
    marginVertical: -spacing.md,
  },
  emblem: { alignItems: 'center', marginVertical: -spacing.sm },
}));
