import { useEffect, useState } from 'react';
import { useServices } from './useApp';

export function useIsStoreAvailable(): boolean {
  const { billing } = useServices();
  const [isAvailable, setIsAvailable] = useState(false);
  useEffect(() => {
    billing.getPlans().then(
      (plans) => setIsAvailable(plans.length > 0),
      () => setIsAvailable(false),
    );
  }, [billing]);
  return isAvailable;
}
