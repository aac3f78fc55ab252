import { createStyles, spacing } from '../theme';

export const CHART_HEIGHT = 164;
/** Half the height of an axis label, so that each label is centred on its grid line. */
export const CHART_INSET = 8;

export const useStyles = createStyles(() => ({
  plot: { flexDirection: 'row', gap: spacing.sm },
  scoreAxis: { height: CHART_HEIGHT, justifyContent: 'space-between' },
  dateAxis: { flexDirection: 'row', justifyContent: 'space-between' },
}));
