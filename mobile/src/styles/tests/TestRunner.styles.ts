import { createStyles, radii, sizes, spacing } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  questionCard: { flexGrow: 1, justifyContent: 'center' },
  summaryCard: { alignItems: 'center', paddingVertical: spacing.xl },
  feedback: { borderRadius: radii.lg, padding: spacing.card, gap: spacing.sm },
  correct: { backgroundColor: colors.successTint },
  incorrect: { backgroundColor: colors.inset },
  microphone: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accentTint,
  },
  listening: { backgroundColor: colors.recording },
}));
