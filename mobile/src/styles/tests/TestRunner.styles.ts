import { createStyles, radii, sizes, spacing } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  segments: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 6, borderRadius: radii.full, backgroundColor: colors.track },
  currentSegment: { backgroundColor: colors.action },
  correctSegment: { backgroundColor: colors.success },
  missedSegment: { backgroundColor: colors.inputBorder },
  summaryCard: { alignItems: 'center', paddingVertical: spacing.xl },
  itemIcon: { alignSelf: 'flex-start' },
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
