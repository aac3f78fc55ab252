import { createStyles, radii, sizes, spacing } from '../theme';

/** The narrowest window that fits seven touch targets inside the gutters, padding and border. */
export const MIN_INSET_WIDTH = 7 * sizes.touchTarget + 2 * (spacing.xl + spacing.sm + 1);

export const useStyles = createStyles(({ colors }) => ({
  card: { gap: 0, padding: spacing.sm },
  // Seven 44-point targets need the gutters of a 320-point screen.
  wideCard: { marginHorizontal: -20, paddingHorizontal: 0 },
  week: { flexDirection: 'row' },
  day: { flex: 1, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  marker: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  active: { backgroundColor: colors.action },
  today: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.streak },
}));
