import { useNavigation } from '@react-navigation/native';
import type { PracticeSessionSummary } from '../../domain/types';
import { t } from '../../locales/i18n';
import { CategoryIcon } from '../ui/CategoryIcon';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { describeOutcome } from './describeOutcome';

export function EarlierResults({ sessions }: { sessions: PracticeSessionSummary[] }) {
  const navigation = useNavigation();
  if (sessions.length === 0) return null;
  return (
    <Section title={t('today.earlier')}>
      <ListCard>
        {sessions.map((session) => (
          <ListRow
            key={session.id}
            leading={<CategoryIcon category={session.category} />}
            title={session.topicTitle}
            subtitle={describeOutcome(session)}
            onPress={() => navigation.navigate('Result', { sessionId: session.id })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
