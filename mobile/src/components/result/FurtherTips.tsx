import { Fragment } from 'react';
import { View } from 'react-native';
import type { InDepthScore } from '../../domain/types';
import { t } from '../../locales/i18n';
import { layout } from '../../styles/layout';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Section } from '../ui/Section';
import { getLeadingTip } from './PriorityFeedback';
import { Tip } from './Tip';

/** The tips that `PriorityFeedback` does not show, and the follow-up question. */
export function FurtherTips({ score }: { score: InDepthScore }) {
  const leadingTip = getLeadingTip(score);
  const otherTips = score.tips.filter(
    (tip) =>
      tip !== leadingTip &&
      !score.misconceptions.some(({ correction }) => tip.includes(correction)),
  );
  return (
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
  );
}
