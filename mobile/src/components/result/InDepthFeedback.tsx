import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import type { InDepthScore } from '../../domain/types';
import { t } from '../../locales/i18n';
import { layout } from '../../styles/layout';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Icon, type IconName } from '../ui/Icon';
import { Section } from '../ui/Section';
import { Tip } from './Tip';

function PriorityCard({
  icon,
  title,
  children,
}: {
  icon: IconName;
  title: string;
  children: ReactNode;
}) {
  return (
    <Card variant="warning">
      <View style={layout.tightRow}>
        <Icon name={icon} size={16} color="warning" />
        <AppText role="heading" variant="overline" color="warning">
          {title}
        </AppText>
      </View>
      <View style={layout.tightStack}>{children}</View>
    </Card>
  );
}

function MistakeCard({
  mistake,
  isFirst,
}: {
  mistake: InDepthScore['misconceptions'][number];
  isFirst: boolean;
}) {
  const isDoubt = mistake.certainty === 'doubt';
  const errorTitle = t(isFirst ? 'result.inDepth.fixFirst' : 'result.inDepth.fixAlso');
  return (
    <PriorityCard
      icon={isDoubt ? 'help-circle-outline' : 'alert-circle-outline'}
      title={isDoubt ? t('result.inDepth.check') : errorTitle}
    >
      <AppText variant="bodyStrong">{t('result.inDepth.quote', { quote: mistake.quote })}</AppText>
      <AppText>{mistake.correction}</AppText>
    </PriorityCard>
  );
}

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

/** Leads with the mistakes, or with the most important tip when there are none. */
export function InDepthFeedback({ score }: { score: InDepthScore }) {
  const leadingTip = score.misconceptions.length === 0 ? score.tips[0] : undefined;
  const otherTips = score.tips.filter(
    (tip) =>
      tip !== leadingTip &&
      !score.misconceptions.some(({ correction }) => tip.includes(correction)),
  );
  return (
    <>
      {score.misconceptions.map((mistake, index) => (
        <MistakeCard key={index} mistake={mistake} isFirst={index === 0} />
      ))}
      {leadingTip ? (
        <PriorityCard icon="bulb-outline" title={t('result.inDepth.tryFirst')}>
          <Tip markdown={leadingTip} />
        </PriorityCard>
      ) : null}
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
