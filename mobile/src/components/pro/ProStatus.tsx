import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { Subscription } from '../../hooks/pro/useSubscription';
import { useIsShort } from '../../hooks/useIsShort';
import { useIsStoreAvailable } from '../../hooks/useIsStoreAvailable';
import { t } from '../../locales/i18n';
import { layout } from '../../styles/layout';
import { useStyles } from '../../styles/pro/Paywall.styles';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Ripples } from '../ui/Ripples';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ProBenefits } from './ProBenefits';

export function ProStatus({ subscription }: { subscription: Subscription }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isStoreAvailable = useIsStoreAvailable();
  const isShort = useIsShort();
  const { managing, statusText } = subscription;
  return (
    <Screen
      variant="hero"
      header={<ScreenHeader title={t('pro.name')} leaveAction="close" />}
      footer={
        <>
          {managing.error ? <Notice tone="warning" message={managing.error} /> : null}
          <Button label={t('common.continue')} onPress={() => navigation.goBack()} />
          {isStoreAvailable && (
            <Button label={t('pro.manage')} variant="plain" onPress={managing.run} />
          )}
        </>
      }
    >
      <View style={styles.emblem}>
        <Ripples size={isShort ? 96 : 200}>
          <Icon name="sparkles" size={isShort ? 20 : 34} color="streak" />
        </Ripples>
      </View>
      <View style={layout.tightStack}>
        <AppText role="heading" variant="title" align="center">
          {t('pro.active.title')}
        </AppText>
        <AppText color="textSecondary" align="center">
          {statusText}
        </AppText>
      </View>
      <Card>
        <ProBenefits />
      </Card>
    </Screen>
  );
}
