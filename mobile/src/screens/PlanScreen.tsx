import { SectionList, View } from 'react-native';
import { AddToPlanButton } from '../components/plan/AddToPlan';
import { EmptyPlan } from '../components/plan/EmptyPlan';
import { PlanItemView } from '../components/plan/PlanItemView';
import { SyncNotice } from '../components/sync/SyncNotice';
import { AppText } from '../components/ui/AppText';
import { Screen } from '../components/ui/Screen';
import { TabHeader } from '../components/ui/TabHeader';
import { useScrollToAddedItem } from '../hooks/plan/useAddedItem';
import { usePlanSections } from '../hooks/plan/usePlanSections';
import { t } from '../locales/i18n';
import { layout } from '../styles/layout';
import { useStyles } from '../styles/plan/PlanList.styles';

const INITIAL_ROW_COUNT = 20;

export function PlanScreen() {
  const styles = useStyles();
  const sections = usePlanSections();
  const scrollProps = useScrollToAddedItem(sections);
  return (
    <Screen
      variant="tab"
      isScrollable={false}
      header={
        <TabHeader
          title={t('plan.title')}
          subtitle={t('plan.subtitle')}
          actions={<AddToPlanButton />}
        />
      }
    >
      <SectionList
        // A new first item, such as a draft or the program just studied, resets the scroll position.
        key={sections[0]?.data[0]?.key}
        {...scrollProps}
        sections={sections}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <PlanItemView item={item} />
          </View>
        )}
        renderSectionHeader={({ section: { title } }) =>
          title ? (
            <AppText role="heading" variant="section" style={styles.sectionTitle}>
              {title}
            </AppText>
          ) : null
        }
        ListHeaderComponent={
          <View style={styles.notice}>
            <SyncNotice />
            <View />
          </View>
        }
        ListEmptyComponent={<EmptyPlan />}
        stickySectionHeadersEnabled={false}
        initialNumToRender={INITIAL_ROW_COUNT}
        contentContainerStyle={[layout.listContent, styles.content]}
      />
    </Screen>
  );
}
