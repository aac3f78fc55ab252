import { createStyles, radii, spacing } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  image: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  thumbnail: { aspectRatio: 3 / 4 },
  pageNumber: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    minWidth: 24,
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.onAction,
    backgroundColor: colors.action,
  },
  removeTarget: { position: 'absolute', top: 0, right: 0, alignItems: 'center' },
  removeIcon: {
    padding: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
