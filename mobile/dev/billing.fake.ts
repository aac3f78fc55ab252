import { MS_PER_DAY } from '../src/domain/time/localDate';
import type { Billing, BillingPlan, Entitlement } from '../src/services/billing/billing';
import type { Clock } from '../src/services/clock/clock';
import { showToast } from '../src/services/feedback/toast';

const DAY_COUNT_BY_PERIOD = { month: 30, year: 365 };
const PLANS: BillingPlan[] = [
  { id: 'yearly', period: 'year', price: 39.99, priceLabel: '$39.99' },
  { id: 'monthly', period: 'month', price: 5.99, priceLabel: '$5.99' },
];

export interface FakeBilling extends Billing {
  script: {
    isStoreAvailable: boolean;
    purchaseOutcome: 'succeeds' | 'fails' | 'isCancelled';
    entitlement: Entitlement | null;
  };
}

export function createFakeBilling({ clock }: { clock: Clock }): FakeBilling {
  const script: FakeBilling['script'] = {
    isStoreAvailable: true,
    purchaseOutcome: 'succeeds',
    entitlement: null,
  };
  return {
    script,
    getPlans: () => Promise.resolve(script.isStoreAvailable ? PLANS : []),
    purchase(planId) {
      const plan = PLANS.find(({ id }) => id === planId);
      if (!plan || script.purchaseOutcome === 'fails') {
        return Promise.reject(new Error(`The fake purchase of plan "${planId}" failed.`));
      }
      if (script.purchaseOutcome === 'isCancelled') return Promise.resolve(null);
      const expiry = new Date(clock.now() + DAY_COUNT_BY_PERIOD[plan.period] * MS_PER_DAY);
      script.entitlement = { receipt: `fake-receipt:${planId}:${expiry.toISOString()}` };
      return Promise.resolve(script.entitlement);
    },
    restore: () => Promise.resolve(script.entitlement),
    getEntitlement: () => Promise.resolve(script.entitlement),
    openManagement: async () => showToast('A phone opens the store’s subscription page here.'),
  };
}
