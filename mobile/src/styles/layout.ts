import { StyleSheet } from 'react-native';
import { spacing } from './theme';

const scrolledContent = {
  flexGrow: 1,
  paddingHorizontal: spacing.xl,
  paddingTop: spacing.sm,
  paddingBottom: spacing.xl,
};

/** Arrangements that many components share and that do not depend on the theme. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  topRow: { flexDirection: 'row', gap: spacing.md },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  stack: { gap: spacing.md },
  tightStack: { gap: spacing.xs },
  screenContent: { ...scrolledContent, gap: spacing.lg },
  listContent: scrolledContent,
});
