import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { InDepthScore } from '../../domain/types';
import { t } from '../../locales/i18n';
import { layout } from '../../styles/layout';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Tip } from './Tip';

/** The most important tip leads only when there is no mistake. */
export function getLeadingTip({ misconceptions, tips }: InDepthScore): string | undefined {
  return misconceptions.length === 0 ? tips[0] : undefined;
}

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

export function PriorityFeedback({ score }: { score: InDepthScore }) {
  const leadingTip = getLeadingTip(score);
  if (leadingTip) {
    return (
      <PriorityCard icon="bulb-outline" title={t('result.inDepth.tryFirst')}>
        <Tip markdown={leadingTip} />
      </PriorityCard>
    );
  }
  return score.misconceptions.map((mistake, index) => (
    <MistakeCard key={index} mistake={mistake} isFirst={index === 0} />
  ));
}
