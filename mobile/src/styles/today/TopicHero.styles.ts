import { createStyles, spacing } from '../theme';

export const useStyles = createStyles(() => ({
  ripples: { position: 'absolute', top: -56, right: -58 },
  cornerRipples: { top: -105, right: -105 },
  besideIcon: { alignContent: 'flex-start', minHeight: 70, marginRight: 76 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  detail: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  actions: { gap: spacing.xs, marginTop: spacing.sm, marginBottom: -spacing.sm },
}));
