import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Language } from '@/lib/types';

import { createPersistOptions } from './storage';

export type Appearance = 'system' | 'light' | 'dark';

interface Preferences {
  /** Null follows the device. */
  language: Language | null;
  appearance: Appearance;
}

export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ language: null, appearance: 'system' }), createPersistOptions('preferences')),
);
