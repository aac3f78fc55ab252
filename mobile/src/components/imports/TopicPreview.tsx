import { View } from 'react-native';
import { formatDifficulty } from '../../locales/format';
import { t } from '../../locales/i18n';
import type { TopicContent } from '../../services/api/generated';
import { layout } from '../../styles/layout';
import { Badge } from '../ui/Badge';
import { ICON_BY_CATEGORY } from '../ui/CategoryIcon';
import { GuideQuestions } from '../ui/GuideQuestions';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';

/** The keywords and the reference summary stay hidden until Result. */
export function TopicPreview({ topic }: { topic: TopicContent }) {
  return (
    <Section title={t('imports.preview.heading')}>
      <View style={layout.wrap}>
        <Badge
          label={t(`common.category.${topic.category}`)}
          icon={ICON_BY_CATEGORY[topic.category]}
        />
        <Badge label={formatDifficulty(topic.difficulty)} />
      </View>
      <GuideQuestions questions={topic.guideQuestions} />
      <Notice
        icon="key-outline"
        message={t('imports.preview.keywordCount', { count: topic.keywords.length })}
      />
    </Section>
  );
}
