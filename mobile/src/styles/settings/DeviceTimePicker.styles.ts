import { createStyles, radii, spacing } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    padding: spacing.card,
    borderRadius: radii.lg,
    backgroundColor: colors.inset,
  },
  wheel: { alignSelf: 'center' },
}));
