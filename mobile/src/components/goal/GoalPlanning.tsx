import { View } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useApp';
import { t } from '../../locales/i18n';
import { discardGoalRequest } from '../../store/goalActions';
import { layout } from '../../styles/layout';
import { radii, sizes } from '../../styles/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { PhaseList } from '../ui/PhaseList';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Skeleton } from '../ui/Skeleton';

const PHASES = ['sent', 'queued', 'running'] as const;

export function GoalPlanning({ text, status }: { text: string; status: 'queued' | 'running' }) {
  const account = useAccount();
  const isOnline = useIsOnline();
  return (
    <Screen
      header={<ScreenHeader leaveAction="close" title={t('goal.title')} />}
      footer={
        <Button
          label={t('common.cancel')}
          variant="outline"
          onPress={() => discardGoalRequest(account)}
        />
      }
    >
      <Card variant="hero">
        <AppText variant="overline" color="accent">
          {t('goal.planning.overline')}
        </AppText>
        <AppText role="heading" variant="heading" numberOfLines={4}>
          {text}
        </AppText>
        <PhaseList
          phases={PHASES.map((phase) => ({ name: t(`goal.planning.${phase}`) }))}
          currentIndex={PHASES.indexOf(status)}
          isPaused={!isOnline}
        />
      </Card>
      <Notice message={t(isOnline ? 'goal.planning.leave' : 'goal.planning.offline')} />
      <View style={layout.stack}>
        <Skeleton height={sizes.control} radius={radii.md} />
        <Skeleton height={sizes.control} radius={radii.md} />
        <Skeleton height={sizes.control} radius={radii.md} />
      </View>
    </Screen>
  );
}
