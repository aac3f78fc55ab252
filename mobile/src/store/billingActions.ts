import type { Entitlement } from '../services/billing/billing';
import type { Account } from './account';
import { applyServerUser, hasPro } from './profileActions';

export type RestoreOutcome = 'restored' | 'expired' | 'notFound';

/** Sends the store's receipt to the server, which alone decides whether the user has Pro. */
export async function submitEntitlement(account: Account, { receipt }: Entitlement): Promise<void> {
  const { data: user } = await account.api.verifyPurchase({ body: { receipt } });
  if (user.proExpiresAt === account.profile.getState().user.proExpiresAt) return;
  applyServerUser(account, user);
  // A pull that is already in flight carries the earlier user, so another must follow it.
  void account.sync.run();
}

/** Delivers a renewal, or a purchase that the server has not received. */
export async function syncEntitlement(account: Account): Promise<void> {
  const entitlement = await account.services.billing.getEntitlement();
  if (entitlement) await submitEntitlement(account, entitlement);
}

export async function restorePurchase(account: Account): Promise<RestoreOutcome> {
  const entitlement = await account.services.billing.restore();
  if (!entitlement) return 'notFound';
  await submitEntitlement(account, entitlement);
  return hasPro(account) ? 'restored' : 'expired';
}
