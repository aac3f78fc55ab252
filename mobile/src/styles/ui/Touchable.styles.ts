import { createStyles, sizes } from '../theme';

export const useStyles = createStyles(() => ({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
}));
