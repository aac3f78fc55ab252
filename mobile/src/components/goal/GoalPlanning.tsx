import { ActivityIndicator, View } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useApp';
import { t } from '../../locales/i18n';
import { discardGoalRequest } from '../../store/goalActions';
import { layout } from '../../styles/layout';
import { useTheme } from '../../styles/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Skeleton } from '../ui/Skeleton';

const STAGES = ['sent', 'queued', 'running'] as const;

function StageList({ currentIndex }: { currentIndex: number }) {
  const { colors } = useTheme();
  return STAGES.map((stage, index) => (
    <View key={stage} accessible aria-busy={index === currentIndex} style={layout.row}>
      {index === currentIndex ? (
        <ActivityIndicator color={colors.accent} />
      ) : (
        <Icon
          name={index < currentIndex ? 'checkmark-circle' : 'ellipse-outline'}
          color={index < currentIndex ? 'success' : 'textSecondary'}
        />
      )}
      <AppText color={index === currentIndex ? 'text' : 'textSecondary'} style={layout.fill}>
        {t(`goal.planning.${stage}`)}
      </AppText>
    </View>
  ));
}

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
        <StageList currentIndex={STAGES.indexOf(status)} />
      </Card>
      <Notice message={t(isOnline ? 'goal.planning.leave' : 'goal.planning.offline')} />
      <View style={layout.stack}>
        <Skeleton height={54} />
        <Skeleton height={54} />
        <Skeleton height={54} />
      </View>
    </Screen>
  );
}
