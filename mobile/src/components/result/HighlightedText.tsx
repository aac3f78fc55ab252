import { useMemo } from 'react';
import { splitByKeywords } from '../../domain/scoring/highlight';
import type { Keyword } from '../../domain/types';
import { useStyles } from '../../styles/result/HighlightedText.styles';
import { AppText } from '../ui/AppText';

interface HighlightedTextProps {
  text: string;
  keywords: readonly Keyword[];
  tone: 'success' | 'accent';
}

export function HighlightedText({ text, keywords, tone }: HighlightedTextProps) {
  const styles = useStyles();
  const segments = useMemo(() => splitByKeywords(text, keywords), [keywords, text]);
  return (
    <AppText selectable style={styles.paragraph}>
      {segments.map((segment, index) =>
        segment.isMatch ? (
          <AppText
            key={index}
            variant="bodyStrong"
            color={tone}
            style={[styles.paragraph, styles[tone]]}
          >
            {segment.text}
          </AppText>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
}
