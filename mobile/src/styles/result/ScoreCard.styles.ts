import { createStyles, spacing } from '../theme';

/** At the default text size. With less room than this, the text wraps below the ring. */
export const MIN_TEXT_WIDTH = 124;

export const useStyles = createStyles(() => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.lg,
  },
  centered: { justifyContent: 'center' },
  compact: { gap: spacing.md, padding: 14 },
  verdict: { flexGrow: 1, gap: spacing.xs },
  dimensions: { flexGrow: 1, gap: spacing.md },
}));
