import { createStyles, radii, sizes, spacing } from '../theme';

const MARKER_SIZE = 28;
const DOT_SIZE = 14;

export const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rail: { alignSelf: 'stretch', alignItems: 'center', width: MARKER_SIZE },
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
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  fullWidthText: { flexBasis: '100%' },
  action: {
    minHeight: sizes.touchTarget - spacing.xs,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.action,
  },
}));
