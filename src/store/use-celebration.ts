import { create } from 'zustand';

import type { Completion } from '@/lib/completions';
import { readJson, writeJson } from '@/lib/key-value-storage';

import { openAccountStorage } from './storage';

const CELEBRATED_IDS_KEY = 'celebrated-completions';

/** The first visit to a place, and what it completed. */
interface Celebration {
  placeId: string;
  completions: Completion[];
}

export const useCelebration = create<{ celebration: Celebration | null }>(() => ({ celebration: null }));

/** Leaves out the completions that `userId` has already been shown on this device. */
export function startCelebration(userId: string, { placeId, completions }: Celebration): void {
  const storage = openAccountStorage(userId);
  const celebratedIds = readJson<string[]>(storage, CELEBRATED_IDS_KEY) ?? [];
  const newCompletions = completions.filter(({ id }) => !celebratedIds.includes(id));
  writeJson(storage, CELEBRATED_IDS_KEY, [...celebratedIds, ...newCompletions.map(({ id }) => id)]);
  useCelebration.setState({ celebration: { placeId, completions: newCompletions } });
}

export function endCelebration(): void {
  useCelebration.setState({ celebration: null });
}
