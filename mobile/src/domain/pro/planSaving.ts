interface PricedPlan {
  period: 'month' | 'year';
  price: number;
}

/** Returns what a yearly `plan` saves against the monthly one, rounded down; otherwise 0. */
export function getSavingPercent(plan: PricedPlan, plans: readonly PricedPlan[]): number {
  const monthlyPlan = plans.find(({ period }) => period === 'month');
  if (plan.period !== 'year' || !monthlyPlan) return 0;
  return Math.max(Math.floor(100 - (100 * plan.price) / (12 * monthlyPlan.price)), 0);
}
