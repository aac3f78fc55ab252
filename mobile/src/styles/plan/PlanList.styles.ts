import { createStyles, spacing } from '../theme';

export const useStyles = createStyles(() => ({
  /** Its gap separates the notice from an empty sibling, so it takes no space without a notice. */
  notice: { gap: spacing.md },
  /** Lets the last row scroll above the toast that announces it. */
  content: { paddingBottom: spacing.xxxl + spacing.xl },
  item: { marginBottom: spacing.md },
  sectionTitle: { marginTop: spacing.md, marginBottom: spacing.md },
  header: { gap: spacing.lg, marginBottom: spacing.xs },
  footer: { gap: spacing.lg, marginTop: spacing.lg },
}));
