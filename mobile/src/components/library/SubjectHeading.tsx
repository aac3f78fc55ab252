import { View } from 'react-native';
import { t } from '../../locales/i18n';
import { layout } from '../../styles/layout';
import { useStyles } from '../../styles/library/SubjectHeading.styles';
import { AppText } from '../ui/AppText';
import type { TopicSection } from './topicSections';

export function SubjectHeading({ section: { title, data } }: { section: TopicSection }) {
  const styles = useStyles();
  return (
    <View style={[layout.row, styles.heading]}>
      <AppText role="heading" variant="section" style={layout.fill}>
        {title}
      </AppText>
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
        {t('library.count', { count: data.length })}
      </AppText>
    </View>
  );
}
