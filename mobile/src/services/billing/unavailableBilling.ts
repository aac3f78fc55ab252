import type { Billing } from './billing';

/** No billing library is linked, so this build has no store and the Paywall says so. */
export const unavailableBilling: Billing = {
  getPlans: () => Promise.resolve([]),
  purchase: (planId) =>
    Promise.reject(new Error(`No store is available to sell plan "${planId}".`)),
  restore: () => Promise.resolve(null),
  getEntitlement: () => Promise.resolve(null),
  openManagement: () => Promise.reject(new Error('No store is available.')),
};
