import { createStyles, radii, spacing } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  button: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.inset,
  },
}));
