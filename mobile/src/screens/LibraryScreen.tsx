import { useMemo, useRef } from 'react';
import { SectionList } from 'react-native';
import { LibraryFilters } from '../components/library/LibraryFilters';
import { NoTopicsFound } from '../components/library/NoTopicsFound';
import { SearchBar } from '../components/library/SearchBar';
import { SubjectHeading } from '../components/library/SubjectHeading';
import { TopicRow } from '../components/library/TopicRow';
import { groupBySubject, type TopicSection } from '../components/library/topicSections';
import { Divider } from '../components/ui/Divider';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import type { Topic } from '../domain/types';
import { useLibrary } from '../hooks/library/useLibrary';
import { useIsPro } from '../hooks/useAccount';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useStartTopic } from '../hooks/useStartTopic';
import { t } from '../locales/i18n';
import { layout } from '../styles/layout';

export function LibraryScreen() {
  const isPro = useIsPro();
  const isLargeText = useIsLargeText();
  const listRef = useRef<SectionList<Topic, TopicSection>>(null);
  const startTopic = useStartTopic();
  const { filter, topics, totalCount, bestScoreByTopicId, changeFilter, resetFilter } =
    useLibrary();
  // Search results keep their order of relevance.
  const isSearching = filter.query.trim() !== '';
  const sections = useMemo(
    () =>
      isSearching && topics.length > 0
        ? [{ key: 'results', title: t('library.results'), data: topics }]
        : groupBySubject(topics),
    [isSearching, topics],
  );

  function changeQuery(query: string): void {
    changeFilter({ query });
    listRef.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen header={<ScreenHeader title={t('library.title')} />} isScrollable={false}>
      <SearchBar
        label={t('library.search', { count: totalCount })}
        query={filter.query}
        onChange={changeQuery}
      />
      <SectionList
        ref={listRef}
        sections={sections}
        renderSectionHeader={({ section }) => <SubjectHeading section={section} />}
        stickySectionHeadersEnabled={!isLargeText}
        keyExtractor={({ id }) => id}
        renderItem={({ item: topic }) => (
          <TopicRow
            topic={topic}
            bestScore={bestScoreByTopicId.get(topic.id)}
            onStart={isPro ? startTopic : undefined}
          />
        )}
        ListHeaderComponent={
          <LibraryFilters filter={filter} hasResults={topics.length > 0} onChange={changeFilter} />
        }
        ListEmptyComponent={<NoTopicsFound query={filter.query.trim()} onReset={resetFilter} />}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={layout.listContent}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        windowSize={7}
      />
    </Screen>
  );
}
