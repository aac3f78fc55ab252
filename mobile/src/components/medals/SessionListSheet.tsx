import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { getOverallScore } from '../../domain/progress/sessionSummary';
import type { PracticeSessionSummary } from '../../domain/types';
import { t } from '../../locales/i18n';
import { layout } from '../../styles/layout';
import { Badge } from '../ui/Badge';
import { BottomSheet } from '../ui/BottomSheet';
import { CategoryIcon } from '../ui/CategoryIcon';
import { Divider } from '../ui/Divider';
import { ListRow } from '../ui/ListRow';

interface SessionListSheetProps {
  title: string;
  /** Sorted by submission time. The sheet lists the newest first. */
  sessions: readonly PracticeSessionSummary[];
  /** Returns the subtitle of a session's row. */
  describeSession: (session: PracticeSessionSummary) => string;
  header?: ReactElement;
  onClose: () => void;
}

export function SessionListSheet({
  title,
  sessions,
  describeSession,
  header,
  onClose,
}: SessionListSheetProps) {
  const navigation = useNavigation();

  function renderSession({ item: session }: { item: PracticeSessionSummary }) {
    const score = getOverallScore(session);
    const subtitle = describeSession(session);
    return (
      <ListRow
        leading={<CategoryIcon category={session.category} />}
        title={session.topicTitle}
        subtitle={subtitle}
        label={`${session.topicTitle}, ${subtitle}, ${t('medals.sessionScore', { score })}`}
        trailing={<Badge label={String(score)} tone={session.isPassed ? 'success' : 'neutral'} />}
        onPress={() => {
          onClose();
          navigation.navigate('Result', { sessionId: session.id });
        }}
      />
    );
  }

  return (
    <BottomSheet isVisible title={title} onClose={onClose} isScrollable={false}>
      <FlatList
        data={[...sessions].reverse()}
        keyExtractor={({ id }) => id}
        renderItem={renderSession}
        ListHeaderComponent={header}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={layout.listContent}
      />
    </BottomSheet>
  );
}
