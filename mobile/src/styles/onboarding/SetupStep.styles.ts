import { createStyles, spacing } from '../theme';

export const useStyles = createStyles(() => ({
  illustration: {
    flexGrow: 1,
    minHeight: 96,
    maxHeight: 280,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
  },
  ripples: { position: 'absolute' },
}));
