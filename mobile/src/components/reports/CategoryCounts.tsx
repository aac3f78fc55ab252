import { View } from 'react-native';
import type { Report } from '../../domain/progress/reports';
import { t } from '../../locales/i18n';
import { layout } from '../../styles/layout';
import { AppText } from '../ui/AppText';
import { CategoryIcon } from '../ui/CategoryIcon';
import { ProgressBar } from '../ui/ProgressBar';
import { Section } from '../ui/Section';

export function CategoryCounts({ categoryCounts }: Pick<Report, 'categoryCounts'>) {
  const counts = categoryCounts.map(({ count }) => count);
  if (counts.length === 0) return null;
  const totalCount = counts.reduce((sum, count) => sum + count, 0);
  return (
    <Section
      title={t('reports.byCategory')}
      detail={t('reports.sessionCount', { count: totalCount })}
    >
      {categoryCounts.map(({ category, count }) => {
        const name = t(`common.category.${category}`);
        return (
          <View
            key={category}
            accessible
            aria-label={`${name}: ${t('reports.sessionCount', { count })}`}
            style={layout.row}
          >
            <CategoryIcon category={category} size={34} />
            <View style={[layout.fill, layout.tightStack]}>
              <View style={layout.row}>
                <AppText variant="captionStrong" style={layout.fill}>
                  {name}
                </AppText>
                <AppText variant="captionStrong">{count}</AppText>
              </View>
              <ProgressBar progress={count / Math.max(...counts)} color={category} />
            </View>
          </View>
        );
      })}
    </Section>
  );
}
