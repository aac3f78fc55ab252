import { createStyles, spacing } from '../theme';

export const useStyles = createStyles(() => ({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.xl, marginVertical: -spacing.xs },
  pills: { gap: spacing.sm, paddingHorizontal: spacing.xl },
}));
