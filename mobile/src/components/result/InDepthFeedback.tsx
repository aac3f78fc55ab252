import { Fragment } from 'react';
import { View } from 'react-native';
import type { InDepthScore } from '../../domain/types';
import { t } from '../../locales/i18n';
import { layout } from '../../styles/layout';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { Section } from '../ui/Section';
import { getLeadingTip } from './PriorityFeedback';
import { Tip } from './Tip';

function KeyPoints({ keyPoints }: Pick<InDepthScore, 'keyPoints'>) {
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

/** The key points, and the tips that `PriorityFeedback` does not show. */
export function InDepthFeedback({ score }: { score: InDepthScore }) {
  const leadingTip = getLeadingTip(score);
  const otherTips = score.tips.filter(
    (tip) =>
      tip !== leadingTip &&
      !score.misconceptions.some(({ correction }) => tip.includes(correction)),
  );
  return (
    <>
      <KeyPoints keyPoints={score.keyPoints} />
      <Section title={t('result.inDepth.tips')}>
        <Card>
          {otherTips.map((tip, index) => (
            <Fragment key={index}>
              <Tip markdown={tip} />
              <Divider />
            </Fragment>
          ))}
          <View style={layout.tightStack}>
            <AppText variant="overline" color="accent">
              {t('result.inDepth.followUp')}
            </AppText>
            <AppText variant="bodyStrong">{score.followUpQuestion}</AppText>
          </View>
        </Card>
      </Section>
    </>
  );
}
