import { useEffect, useState } from 'react';
import { logWarning } from '../services/logging';
import { useServices } from './useApp';

export function useIsStoreAvailable(): boolean {
  const { billing } = useServices();
  const [isAvailable, setIsAvailable] = useState(false);
  useEffect(() => {
    billing.getPlans().then(
      (plans) => setIsAvailable(plans.length > 0),
      (error: unknown) => logWarning('Loading the billing plans failed.', error),
    );
  }, [billing]);
  return isAvailable;
}
