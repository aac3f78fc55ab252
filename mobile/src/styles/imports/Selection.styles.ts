import { createStyles, spacing } from '../theme';

export const useStyles = createStyles(() => ({
  outcomes: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xl, paddingTop: spacing.xs },
  privacy: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
}));
