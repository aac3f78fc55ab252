import { View } from 'react-native';
import { t } from '../../locales/i18n';
import { useStyles } from '../../styles/library/SubjectHeading.styles';
import { Section } from '../ui/Section';
import type { TopicSection } from './topicSections';

export function SubjectHeading({ section: { title, data } }: { section: TopicSection }) {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <Section title={title} detail={t('library.count', { count: data.length })} />
    </View>
  );
}
