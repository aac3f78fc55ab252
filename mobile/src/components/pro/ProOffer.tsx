import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { usePlans, type Plans } from '../../hooks/pro/usePlans';
import { usePurchase } from '../../hooks/pro/usePurchase';
import type { Subscription } from '../../hooks/pro/useSubscription';
import { useIsShort } from '../../hooks/useIsShort';
import { t } from '../../locales/i18n';
import type { BillingPlan } from '../../services/billing/billing';
import { useStyles } from '../../styles/pro/Paywall.styles';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { LegalLinks } from '../ui/LegalLinks';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { PlanList } from './PlanList';
import { ProBenefits } from './ProBenefits';

interface PurchaseControlsProps {
  plan: BillingPlan;
  purchase: ReturnType<typeof usePurchase>;
}

function PurchaseControls({ plan, purchase }: PurchaseControlsProps) {
  const period = t(`pro.plans.period.${plan.period}`);
  return (
    <>
      {purchase.isCancelled && <Notice message={t('pro.purchase.cancelled')} />}
      {purchase.error ? <Notice tone="warning" message={purchase.error} /> : null}
      <Button
        label={
          purchase.isPaid
            ? t('pro.purchase.confirm')
            : t('pro.plans.subscribe', { price: plan.priceLabel, period })
        }
        isLoading={purchase.isRunning}
        onPress={() => purchase.run(plan.id)}
      />
      <AppText variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.4}>
        {t('pro.plans.renewal')}
      </AppText>
    </>
  );
}

function StoreAction({ store: { status, reloadPlans } }: { store: Plans }) {
  const navigation = useNavigation();
  if (status === 'loading' || status === 'ready') return null;
  return (
    <Button
      label={t(`pro.store.${status}.action`)}
      onPress={status === 'unreachable' ? reloadPlans : () => navigation.goBack()}
    />
  );
}

export function ProOffer({ subscription: { restoring } }: { subscription: Subscription }) {
  const styles = useStyles();
  const isShort = useIsShort();
  const store = usePlans();
  const purchase = usePurchase();
  return (
    <Screen
      variant="hero"
      header={<ScreenHeader title={t('pro.name')} leaveAction="close" />}
      footer={
        store.selectedPlan ? (
          <PurchaseControls plan={store.selectedPlan} purchase={purchase} />
        ) : (
          <StoreAction store={store} />
        )
      }
    >
      <View style={styles.offer}>
        <AppText role="heading" variant={isShort ? 'heading' : 'title'}>
          {t('pro.headline')}
        </AppText>
        <ProBenefits />
        <PlanList store={store} isDisabled={purchase.isRunning || purchase.isPaid} />
      </View>
      {restoring.error ? <Notice tone="warning" message={restoring.error} /> : null}
      <View style={styles.links}>
        <Button
          label={t('pro.restore.action')}
          variant="plain"
          isLoading={restoring.isRunning}
          onPress={restoring.run}
        />
        <LegalLinks />
      </View>
    </Screen>
  );
}
