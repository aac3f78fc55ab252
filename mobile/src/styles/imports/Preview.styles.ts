import { createStyles, radii, sizes, spacing } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  titleInput: { minHeight: sizes.touchTarget },
  footerRow: {
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  // A virtualized list cannot sit inside a card, so each row draws its own segment of one.
  list: { gap: 0 },
  listHeader: { gap: spacing.lg, paddingBottom: spacing.md },
  listFooter: { gap: spacing.lg },
  segment: {
    paddingHorizontal: spacing.card,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstSegment: {
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  lastSegment: {
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  listActions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  stepNumber: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.inset,
  },
}));
