import { act, renderRouter } from 'expo-router/testing-library';
import { createMMKV } from 'react-native-mmkv';

import { AppProviders } from '@/components/app-providers';
import { writeJson } from '@/lib/key-value-storage';
import type { Language, User, Visit } from '@/lib/types';
import { queryClient } from '@/services/query-client';
import type { Services } from '@/services/services';
import { TravelStore } from '@/services/sync/travel-store';
import { contentStorage, openAccountStorage } from '@/store/storage';
import { usePreferences } from '@/store/use-preferences';
import { useSession } from '@/store/use-session';

import { buildCatalog } from './builders';
import { createMockFetch, type ApiHandlers } from './mock-api';
import { createMockServices } from './mock-services';

interface AppOptions {
  /** Cached on the device with all its collections; null for a first launch. */
  catalog?: ReturnType<typeof buildCatalog> | null;
  /** Signed in when given. */
  user?: User;
  visits?: Visit[];
  savedPlaceIds?: string[];
  language?: Language;
  /** The server's replies. Without any, the server is unreachable. */
  api?: ApiHandlers;
  services?: Partial<Services>;
}

function cacheCatalog(catalog: ReturnType<typeof buildCatalog>) {
  writeJson(contentStorage, 'catalog', { etag: null, body: catalog });
  for (const collection of catalog.collections) {
    const placeIds = new Set(collection.chapters.flatMap((chapter) => chapter.placeIds));
    const places = catalog.places.filter((place) => placeIds.has(place.id));
    writeJson(contentStorage, `collection:${collection.id}`, { etag: null, body: { ...collection, places } });
  }
}

/** Advances the fake clock and lets React apply what follows. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the real app at `route` on a device in the given state, with fake timers. */
export async function renderApp(route: string, options: AppOptions = {}) {
  const { catalog = buildCatalog(), user = null, visits = [], savedPlaceIds = [], language = 'en', api = {} } = options;
  const services = { ...createMockServices(), ...options.services };
  const mockFetch = createMockFetch(api);
  globalThis.fetch = mockFetch;

  queryClient.clear();
  contentStorage.clearAll();
  createMMKV({ id: 'device' }).remove('session-cleanup');
  if (catalog) cacheCatalog(catalog);
  usePreferences.setState({ language });
  useSession.setState({ user, sessionToken: null, issuedAt: Date.now(), endReason: null });
  if (user) {
    services.secureStorage.setItem('sessionToken', 'test-token');
    const saves = savedPlaceIds.map((placeId) => ({ placeId, savedAt: user.createdAt, version: 1, deleted: false }));
    new TravelStore(openAccountStorage(user.id)).mergeServerRows({ visits, saves });
  }

  const router = renderRouter('src/app', {
    initialUrl: route,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await advanceTime();
  return { services, mockFetch, getPathname: () => router.getPathname() };
}
