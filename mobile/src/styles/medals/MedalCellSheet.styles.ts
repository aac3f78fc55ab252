import { createStyles } from '../theme';

export const useStyles = createStyles(() => ({
  unearned: { opacity: 0.3 },
}));
