import { createStyles, spacing } from '../theme';

export const useStyles = createStyles(() => ({
  row: {
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
}));
