import { createStyles, spacing } from '../theme';

export const useStyles = createStyles(() => ({
  stage: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    gap: spacing.md,
    marginBottom: -spacing.lg,
  },
}));
