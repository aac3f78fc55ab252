import Markdown, { MarkdownIt } from 'react-native-markdown-display';
import { useStyles } from '../../styles/result/Tip.styles';

// A tip can quote the user or come from a language model, so it may not load or link to anything.
const MARKDOWN_PARSER = MarkdownIt({ html: false, linkify: false }).disable([
  'image',
  'link',
  'autolink',
  'reference',
]);

export function Tip({ markdown }: { markdown: string }) {
  const styles = useStyles();
  return (
    <Markdown markdownit={MARKDOWN_PARSER} style={styles}>
      {markdown}
    </Markdown>
  );
}
