import { createStyles, spacing } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  // Opaque, because rows scroll under the sticky heading.
  heading: {
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    backgroundColor: colors.background,
  },
}));
