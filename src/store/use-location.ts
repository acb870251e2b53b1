import { create } from 'zustand';

import type { Coordinates } from '@/lib/types';

export interface LocationFix extends Coordinates {
  /** When the device measured the position, in milliseconds. */
  timestamp: number;
}

/** The latest position, in memory only. It is never stored and never sent. */
export const useLocation = create<{ fix: LocationFix | null }>(() => ({ fix: null }));
