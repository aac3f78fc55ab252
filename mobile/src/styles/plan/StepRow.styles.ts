import { createStyles, radii, sizes, spacing } from '../theme';

const MARKER_SIZE = 28;
const DOT_SIZE = 14;

export const useStyles = createStyles(({ colors }) => ({
  // The negative margin spans the padding of `ListRow`, so that adjacent rails join.
  rail: {
    alignSelf: 'stretch',
    alignItems: 'center',
    width: MARKER_SIZE,
    marginVertical: -spacing.md,
  },
  connector: { flex: 1, width: 2 },
  drawnConnector: { backgroundColor: colors.track },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  current: { backgroundColor: colors.action },
  done: { backgroundColor: colors.successTint },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 2,
    borderColor: colors.inputBorder,
    borderRadius: radii.full,
  },
  action: {
    minHeight: sizes.touchTarget - spacing.xs,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.action,
  },
}));
