import { createStyles } from '../theme';

export const useStyles = createStyles(() => ({
  card: { paddingVertical: 0 },
}));
