import { View } from 'react-native';
import { getSavingPercent } from '../../domain/pro/planSaving';
import type { Plans } from '../../hooks/pro/usePlans';
import { t } from '../../locales/i18n';
import { layout } from '../../styles/layout';
import { useStyles } from '../../styles/pro/Paywall.styles';
import { PLAN_OPTION_HEIGHT } from '../../styles/pro/PlanOption.styles';
import { radii } from '../../styles/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Skeleton, SkeletonGroup } from '../ui/Skeleton';
import { PlanOption } from './PlanOption';

export function PlanList({ store, isDisabled }: { store: Plans; isDisabled: boolean }) {
  const styles = useStyles();
  const { plans, selectedPlan, status } = store;
  if (status === 'loading') {
    return (
      <SkeletonGroup>
        <Skeleton height={PLAN_OPTION_HEIGHT} radius={radii.md} />
        <Skeleton height={PLAN_OPTION_HEIGHT} radius={radii.md} />
      </SkeletonGroup>
    );
  }
  if (status !== 'ready') {
    return (
      <Card style={styles.storeStatus}>
        <Icon name="storefront-outline" size={30} color="accent" />
        <AppText role="heading" variant="section" align="center">
          {t(`pro.store.${status}.title`)}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t(`pro.store.${status}.message`)}
        </AppText>
      </Card>
    );
  }
  if (!selectedPlan) return null;
  return (
    <View role="radiogroup" aria-label={t('pro.plans.label')} style={layout.stack}>
      {plans.map((plan) => (
        <PlanOption
          key={plan.id}
          plan={plan}
          savingPercent={getSavingPercent(plan, plans)}
          isSelected={plan === selectedPlan}
          isDisabled={isDisabled}
          onSelect={() => store.selectPlan(plan.id)}
        />
      ))}
      <AppText variant="caption" color="textSecondary">
        {t('pro.plans.terms', {
          price: selectedPlan.priceLabel,
          period: t(`pro.plans.period.${selectedPlan.period}`),
        })}
      </AppText>
    </View>
  );
}
