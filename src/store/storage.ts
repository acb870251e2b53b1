import { createMMKV, type MMKV } from 'react-native-mmkv';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

/** Preferences and the signed-in user's profile. */
const deviceStorage = createMMKV({ id: 'device' });

/** Cached catalog and collections. */
export const contentStorage = createMMKV({ id: 'content' });

/** One account's visits, saves, queue and drafts. */
export function openAccountStorage(userId: string): MMKV {
  return createMMKV({ id: `account-${userId}` });
}

/** Options that persist a zustand store under `name`. A change to the stored shape needs a new version and `migrate`. */
export function createPersistOptions<State, Stored = State>(name: string): PersistOptions<State, Stored> {
  return {
    name,
    version: 1,
    storage: createJSONStorage(() => ({
      getItem: (key) => deviceStorage.getString(key) ?? null,
      setItem: (key, value) => deviceStorage.set(key, value),
      removeItem: (key) => void deviceStorage.remove(key),
    })),
  };
}
