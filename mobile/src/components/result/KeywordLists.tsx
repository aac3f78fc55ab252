import { View } from 'react-native';
import type { KeywordScore } from '../../domain/types';
import { t } from '../../locales/i18n';
import { layout } from '../../styles/layout';
import { Badge } from '../ui/Badge';
import { Section } from '../ui/Section';

function TermList({ kind, terms }: { kind: 'covered' | 'missed'; terms: string[] }) {
  if (terms.length === 0) return null;
  const isCovered = kind === 'covered';
  return (
    <Section title={t(`result.${kind}`)}>
      <View testID={`${kind}-terms`} style={layout.wrap}>
        {terms.map((term) => (
          <Badge
            key={term}
            label={term}
            tone={isCovered ? 'success' : 'outline'}
            icon={isCovered ? 'checkmark' : 'add'}
          />
        ))}
      </View>
    </Section>
  );
}

export function KeywordLists({ keywordScore }: { keywordScore: KeywordScore }) {
  return (
    <>
      <TermList kind="covered" terms={keywordScore.covered} />
      <TermList kind="missed" terms={keywordScore.missed} />
    </>
  );
}
