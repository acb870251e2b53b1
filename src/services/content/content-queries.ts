import { queryOptions } from '@tanstack/react-query';

import { listKeys, readJson, writeJson } from '@/lib/key-value-storage';
import type { Catalog, Collection } from '@/lib/types';
import { contentStorage } from '@/store/storage';

import { api } from '../api/api';
import { ApiError } from '../api/api-error';
import { queryClient } from '../query-client';

const CONTENT_QUERY_KEY = 'content';
const COLLECTION_KEY_PREFIX = 'collection:';
const STALE_TIME_MS = 5 * 60_000;
const ERROR_RETRY_INTERVAL_MS = 20_000;

interface CachedResponse<Body> {
  etag: string | null;
  body: Body;
}

type ContentRequest<Body> = (headers: Record<string, string>) => Promise<{ data?: Body; response: Response }>;

function readCachedResponse<Body>(storageKey: string) {
  return readJson<CachedResponse<Body>>(contentStorage, storageKey);
}

function selectBody<Body>({ body }: CachedResponse<Body>): Body {
  return body;
}

/** A query that starts from MMKV, so that its first render has data, and then revalidates by ETag. */
function createContentQuery<Body>(storageKey: string, sendRequest: ContentRequest<Body>) {
  const queryKey = [CONTENT_QUERY_KEY, storageKey];
  return queryOptions({
    queryKey,
    async queryFn({ signal }): Promise<CachedResponse<Body>> {
      const cached = queryClient.getQueryData<CachedResponse<Body>>(queryKey);
      const { data, response } = await sendRequest(cached?.etag ? { 'If-None-Match': cached.etag } : {});
      if (cached && response.status === 304) return cached;
      if (!data) throw new ApiError(`The reply for ${storageKey} has status ${response.status} and no body`);

      const fetched = { etag: response.headers.get('ETag'), body: data };
      // A reply to a cancelled query may hold premium content that a sign-out has just purged.
      if (!signal.aborted) writeJson(contentStorage, storageKey, fetched);
      return fetched;
    },
    select: selectBody<Body>,
    initialData: () => readCachedResponse<Body>(storageKey),
    initialDataUpdatedAt: 0,
    staleTime: STALE_TIME_MS,
    refetchInterval: ({ state }) => (state.status === 'error' ? ERROR_RETRY_INTERVAL_MS : false),
    // The ETag already tells whether anything changed; comparing thousands of places again would drop frames.
    structuralSharing: false,
  });
}

export const catalogQuery = createContentQuery<Catalog>('catalog', (headers) => api.GET('/catalog', { headers }));

/** A collection with the full text of all its places. */
export function createCollectionQuery(id: string) {
  return createContentQuery<Collection>(COLLECTION_KEY_PREFIX + id, (headers) =>
    api.GET('/collections/{id}', { headers, params: { path: { id } } }),
  );
}

export function readCachedCollection(id: string): Collection | undefined {
  return readCachedResponse<Collection>(COLLECTION_KEY_PREFIX + id)?.body;
}

export function refreshContent(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [CONTENT_QUERY_KEY] });
}

/** Removes every cached collection that was fetched with Premium access. */
export function purgePremiumContent(): void {
  for (const storageKey of listKeys(contentStorage, COLLECTION_KEY_PREFIX)) {
    const collection = readCachedResponse<Collection>(storageKey)?.body;
    if (collection?.tier !== 'premium' || collection.locked) continue;
    contentStorage.remove(storageKey);
    queryClient.removeQueries({ queryKey: [CONTENT_QUERY_KEY, storageKey] });
  }
}
