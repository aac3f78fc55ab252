import { View } from 'react-native';
import { t } from '../../locales/i18n';
import type { BillingPlan } from '../../services/billing/billing';
import { layout } from '../../styles/layout';
import { useStyles } from '../../styles/pro/PlanOption.styles';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface PlanOptionProps {
  plan: BillingPlan;
  savingPercent: number;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export function PlanOption({ plan, savingPercent, isSelected, ...props }: PlanOptionProps) {
  const styles = useStyles();
  const name = t(`pro.plans.name.${plan.period}`);
  const period = t(`pro.plans.period.${plan.period}`);
  const saving = savingPercent > 0 ? t('pro.plans.saving', { percent: savingPercent }) : null;
  return (
    <Touchable
      role="radio"
      label={[name, `${plan.priceLabel} ${period}`, saving].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      disabled={props.isDisabled}
      onPress={props.onSelect}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'accent' : 'inputBorder'}
      />
      <View style={layout.fill}>
        <AppText variant="section">{name}</AppText>
        {saving && (
          <AppText variant="captionStrong" color="streak">
            {saving}
          </AppText>
        )}
      </View>
      <View style={layout.shrink}>
        <AppText variant="section" align="right">
          {plan.priceLabel}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="right">
          {period}
        </AppText>
      </View>
    </Touchable>
  );
}
