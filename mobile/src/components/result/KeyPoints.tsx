import { View } from 'react-native';
import type { InDepthScore } from '../../domain/types';
import { t } from '../../locales/i18n';
import { layout } from '../../styles/layout';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Section } from '../ui/Section';

export function KeyPoints({ keyPoints }: Pick<InDepthScore, 'keyPoints'>) {
  const conveyed = keyPoints.filter(({ quote }) => quote !== null).length;
  return (
    <Section
      title={t('result.inDepth.keyPoints')}
      detail={t('result.inDepth.keyPointCount', { conveyed, total: keyPoints.length })}
    >
      {keyPoints.map(({ label, quote }) => (
        <View key={label} accessible style={layout.topRow}>
          <Icon
            name={quote === null ? 'ellipse-outline' : 'checkmark-circle'}
            size={22}
            color={quote === null ? 'textSecondary' : 'success'}
          />
          <View style={layout.fill}>
            <AppText variant="bodyStrong">{label}</AppText>
            <AppText variant="caption" color="textSecondary">
              {quote === null
                ? t('result.inDepth.notMentioned')
                : t('result.inDepth.quote', { quote })}
            </AppText>
          </View>
        </View>
      ))}
    </Section>
  );
}
