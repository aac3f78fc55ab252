import { useMemo } from 'react';
import { SectionList } from 'react-native';
import { LibraryFilters } from '../components/library/LibraryFilters';
import { SearchBar } from '../components/library/SearchBar';
import { SubjectHeading } from '../components/library/SubjectHeading';
import { TopicRow } from '../components/library/TopicRow';
import { groupBySubject } from '../components/library/topicSections';
import { Button } from '../components/ui/Button';
import { Divider } from '../components/ui/Divider';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { useLibrary } from '../hooks/library/useLibrary';
import { useIsPro } from '../hooks/useAccount';
import { useStartTopic } from '../hooks/useStartTopic';
import { t } from '../locales/i18n';
import type { ScreenProps } from '../navigation/routes';
import { layout } from '../styles/layout';

export function LibraryScreen({ navigation }: ScreenProps<'Library'>) {
  const isPro = useIsPro();
  const startTopic = useStartTopic();
  const { filter, topics, totalCount, bestScoreByTopicId, changeFilter, resetFilter } =
    useLibrary();
  // Search results keep their order of relevance.
  const isSearching = filter.query.trim() !== '';
  const sections = useMemo(
    () =>
      isSearching && topics.length > 0
        ? [{ key: 'results', title: '', data: topics }]
        : groupBySubject(topics),
    [isSearching, topics],
  );

  return (
    <Screen header={<ScreenHeader title={t('library.title')} />} isScrollable={false}>
      <SearchBar
        label={t('library.search', { count: totalCount })}
        query={filter.query}
        onChange={(query) => changeFilter({ query })}
      />
      <SectionList
        sections={sections}
        renderSectionHeader={({ section }) =>
          isSearching ? null : <SubjectHeading title={section.title} />
        }
        stickySectionHeadersEnabled
        keyExtractor={({ id }) => id}
        renderItem={({ item: topic }) => (
          <TopicRow
            topic={topic}
            bestScore={bestScoreByTopicId.get(topic.id)}
            onStart={isPro ? startTopic : undefined}
          />
        )}
        ListHeaderComponent={
          <LibraryFilters filter={filter} resultCount={topics.length} onChange={changeFilter} />
        }
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title={t('library.noResults.title')}
            message={t('library.noResults.message')}
          >
            <Button label={t('library.noResults.reset')} variant="outline" onPress={resetFilter} />
            <Button
              label={t('library.noResults.goal')}
              variant="plain"
              onPress={() => navigation.navigate('Goal')}
            />
          </EmptyState>
        }
        ItemSeparatorComponent={Divider}
        contentContainerStyle={layout.listContent}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        windowSize={7}
      />
    </Screen>
  );
}
