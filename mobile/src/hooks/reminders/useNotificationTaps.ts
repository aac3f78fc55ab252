import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { NotificationTarget } from '../../services/push/push';
import { useAccount } from '../useAccount';
import { useOpenActiveSession } from '../useStartTopic';

export function useNotificationTaps(): void {
  const { practice, services } = useAccount();
  const navigation = useNavigation();
  const openActiveSession = useOpenActiveSession();

  const openTarget = useEffectEvent((target: NotificationTarget) => {
    const routeName = navigation.getState()?.routes.at(-1)?.name;
    if (routeName === 'Study' || routeName === 'Record') return;
    if (target === 'session' && practice.getState().activeSession) return openActiveSession();
    navigation.navigate('Tabs', { screen: target === 'plan' ? 'Plan' : 'Today' }, { pop: true });
  });

  useEffect(() => services.push.subscribeToTaps((target) => openTarget(target)), [services]);
}
