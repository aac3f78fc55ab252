export interface BillingPlan {
  id: string;
  period: 'month' | 'year';
  /** For one period, in the user's currency. */
  price: number;
  /** Formatted by the store, in the user's currency. */
  priceLabel: string;
}

/** The store's proof of a purchase. Only the server turns it into Pro. */
export interface Entitlement {
  receipt: string;
}

export interface Billing {
  /** Empty when the store is unavailable. */
  getPlans(): Promise<BillingPlan[]>;
  /** Resolves to null when the user cancels, and rejects when the purchase fails. */
  purchase(planId: string): Promise<Entitlement | null>;
  restore(): Promise<Entitlement | null>;
  getEntitlement(): Promise<Entitlement | null>;
  /** Opens the store's page on which the user changes or cancels the subscription. */
  openManagement(): Promise<void>;
}
