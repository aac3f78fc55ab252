import { createStyles, radii } from '../theme';

const TRACK_WIDTH = 50;
const THUMB_SIZE = 22;
const THUMB_INSET = 4;

export const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_INSET;

export const useStyles = createStyles(({ colors }) => ({
  track: {
    width: TRACK_WIDTH,
    padding: THUMB_INSET,
    borderRadius: radii.full,
    backgroundColor: colors.inputBorder,
  },
  trackOn: { backgroundColor: colors.action },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.onAction,
  },
}));
