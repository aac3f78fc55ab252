import { View } from 'react-native';
import { t } from '../../locales/i18n';
import { layout } from '../../styles/layout';
import { useStyles } from '../../styles/ui/GuideQuestions.styles';
import { AppText } from './AppText';
import { Card } from './Card';

export function GuideQuestions({ questions }: { questions: readonly string[] }) {
  const styles = useStyles();
  return (
    <Card>
      <AppText role="heading" variant="overline" color="textSecondary">
        {t('practice.study.findOut')}
      </AppText>
      {questions.map((question, index) => (
        <View key={index} style={layout.topRow}>
          <View style={styles.number}>
            <AppText variant="label" maxFontSizeMultiplier={1.4}>
              {index + 1}
            </AppText>
          </View>
          <AppText selectable style={layout.fill}>
            {question}
          </AppText>
        </View>
      ))}
    </Card>
  );
}
