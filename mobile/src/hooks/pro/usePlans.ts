import { useCallback, useEffect, useState } from 'react';
import type { BillingPlan } from '../../services/billing/billing';
import { logWarning } from '../../services/logging';
import { useServices } from '../useApp';

type PlansStatus = 'loading' | 'ready' | 'unavailable' | 'unreachable';

export function usePlans() {
  const { billing } = useServices();
  const [status, setStatus] = useState<PlansStatus>('loading');
  const [plans, setPlans] = useState<BillingPlan[]>([]);
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const loadPlans = useCallback(() => {
    billing.getPlans().then(
      (loadedPlans) => {
        setPlans(loadedPlans);
        setStatus(loadedPlans.length > 0 ? 'ready' : 'unavailable');
      },
      (error: unknown) => {
        logWarning('Loading the plans failed.', error);
        setStatus('unreachable');
      },
    );
  }, [billing]);
  useEffect(loadPlans, [loadPlans]);

  return {
    status,
    plans,
    selectedPlan: plans.find(({ id }) => id === selectedId) ?? plans[0],
    selectPlan: setSelectedId,
    reloadPlans() {
      setStatus('loading');
      loadPlans();
    },
  };
}

export type Plans = ReturnType<typeof usePlans>;
