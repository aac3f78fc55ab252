import { createStyles, radii } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  button: { alignItems: 'center', borderRadius: radii.full },
  outline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  primary: { backgroundColor: colors.action },
  plain: {},
  disabled: { opacity: 0.3 },
}));
