import { createStyles, radii, sizes, spacing } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  titleInput: { minHeight: sizes.touchTarget },
  listHeader: { gap: spacing.lg, paddingBottom: spacing.md },
  listSection: { gap: spacing.lg },
  // A virtualized list cannot sit inside a card, so each row draws its own segment of one.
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
