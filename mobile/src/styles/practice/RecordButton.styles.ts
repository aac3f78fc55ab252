import { createStyles, radii, spacing } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  container: { alignItems: 'center', gap: spacing.md },
  button: {
    width: 84,
    height: 84,
    alignItems: 'center',
    borderRadius: radii.full,
    borderWidth: 4,
    borderColor: colors.text,
  },
  disabled: { opacity: 0.4 },
  startSymbol: {
    width: 66,
    height: 66,
    borderRadius: radii.full,
    backgroundColor: colors.recording,
  },
  stopSymbol: { width: 32, height: 32, borderRadius: radii.sm, backgroundColor: colors.recording },
}));
