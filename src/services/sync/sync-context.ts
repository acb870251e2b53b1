import type { ApiClient } from '../api/create-api-client';
import type { TravelStore } from './travel-store';

/** What pushing and pulling need. It holds nothing specific to a device, so the same code runs in Node. */
export interface SyncContext {
  api: ApiClient;
  store: TravelStore;
  createId: () => string;
  /** Returns null when the photo's file is missing. */
  readPhoto: (photoKey: string) => Blob | null;
  /** Aborted when the account closes. A reply that arrives later must not be stored. */
  signal: AbortSignal;
}
