import type { Plan } from '@/services/billing';

import type { CatalogIndex } from './catalog-index';
import type { CatalogCollection } from './types';

const MONTHS_PER_PERIOD = { month: 1, year: 12 };

export interface PremiumOffer {
  collections: CatalogCollection[];
  placeCount: number;
  countryCount: number;
}

/** Counts what Premium adds. A place that a free collection also lists is free, so it is left out. */
export function computePremiumOffer({ collections, activePlaces }: CatalogIndex): PremiumOffer {
  const places = activePlaces.filter(({ tier }) => tier === 'premium');
  return {
    collections: collections.filter(({ tier }) => tier === 'premium'),
    placeCount: places.length,
    countryCount: new Set(places.map(({ country }) => country)).size,
  };
}

/** Returns `plans` with the longest period first. */
export function sortPlans(plans: Plan[]): Plan[] {
  return [...plans].sort((first, second) => MONTHS_PER_PERIOD[second.period] - MONTHS_PER_PERIOD[first.period]);
}

/** How much less `plan` costs than paying monthly. Rounded down, so that it never overstates the discount. */
export function computeDiscountPercent(plan: Plan, plans: Plan[]): number {
  const monthlyAmount = plans.find(({ period }) => period === 'month')?.amount;
  if (!monthlyAmount) return 0;
  const percent = 100 - (100 * plan.amount) / (monthlyAmount * MONTHS_PER_PERIOD[plan.period]);
  // `toFixed` removes the floating-point error that would turn an exact 20 into 19.
  return Math.max(0, Math.floor(Number(percent.toFixed(6))));
}
