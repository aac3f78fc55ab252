import { createStyles, spacing } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  emblem: { alignItems: 'center', marginTop: -spacing.xxxl, marginBottom: -spacing.xxxl },
  banner: { backgroundColor: colors.successTint, borderColor: colors.successTint },
}));
