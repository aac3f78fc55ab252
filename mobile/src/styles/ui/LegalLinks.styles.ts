import { createStyles, spacing } from '../theme';

export const useStyles = createStyles(() => ({
  links: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xl },
}));
