import { createStyles, sizes, spacing } from '../theme';

export const useStyles = createStyles(() => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  side: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
}));
