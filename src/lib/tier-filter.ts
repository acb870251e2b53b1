import type { Tier } from './types';

export type TierFilter = Tier | 'all';

export function filterByTier<Item extends { tier: Tier }>(items: Item[], filter: TierFilter): Item[] {
  return filter === 'all' ? items : items.filter((item) => item.tier === filter);
}
