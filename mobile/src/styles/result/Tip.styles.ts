import { createStyles, typography } from '../theme';

/** The keys are the element names of react-native-markdown-display. */
export const useStyles = createStyles(({ colors }) => ({
  body: { ...typography.body, color: colors.text },
  paragraph: { marginTop: 0, marginBottom: 0 },
  strong: { fontWeight: '600' },
  code_inline: { backgroundColor: colors.inset, borderWidth: 0, padding: 0 },
  blockquote: { backgroundColor: colors.inset, borderColor: colors.border },
}));
