import { createStyles, sizes, spacing, typography } from '../theme';

export const useStyles = createStyles(() => ({
  codeInput: {
    minHeight: sizes.control,
    fontSize: typography.title.fontSize,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
    letterSpacing: spacing.sm,
  },
}));
