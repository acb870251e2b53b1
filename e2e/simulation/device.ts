import sharp from 'sharp';

import type { KeyValueStorage } from '../../src/lib/key-value-storage';
import { createApiClient } from '../../src/services/api/create-api-client';
import { SyncEngine } from '../../src/services/sync/sync-engine';
import { TravelActions } from '../../src/services/sync/travel-actions';
import { listUsedPhotoKeys, TravelStore } from '../../src/services/sync/travel-store';

export class ProcessKilledError extends Error {}

export interface DeviceOptions {
  baseUrl: string;
  fetch: Parameters<typeof createApiClient>[0]['fetch'];
  createId: () => string;
  /** The content of every photo file. */
  photo: Blob;
}

export async function createPhoto(): Promise<Blob> {
  const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'grey' } });
  return new Blob([await image.jpeg().toBuffer()]);
}

/** The app's sync code, wired as `openAccount` does, over storage that outlives its process. */
export class Device {
  store: TravelStore;
  actions: TravelActions;
  engine: SyncEngine;
  sessionToken: string | null = null;
  readonly photoKeys = new Set<string>();
  private readonly storedValues = new Map<string, string>();
  private controller: AbortController | undefined;
  private remainingWriteCount = Infinity;

  constructor(
    readonly name: string,
    private readonly options: DeviceOptions,
  ) {}

  get isRunning(): boolean {
    return this.controller?.signal.aborted === false;
  }

  getState() {
    return this.store.state.getState();
  }

  /** Ends the running process, if any, and starts one that knows only what storage holds. */
  launchApp(): void {
    this.killApp();
    this.controller = new AbortController();
    this.remainingWriteCount = Infinity;
    const { signal } = this.controller;
    const { baseUrl, fetch, createId, photo } = this.options;
    const api = createApiClient({
      baseUrl,
      fetch,
      getSessionToken: () => (signal.aborted ? null : this.sessionToken),
      onUnauthorized: () => this.endSession('expired'),
      onReachabilityChange: () => undefined,
    });
    const readPhoto = (photoKey: string) => (this.photoKeys.has(photoKey) ? photo : null);

    this.store = new TravelStore(this.createStorage());
    this.engine = new SyncEngine({ api, store: this.store, createId, readPhoto, signal });
    this.actions = new TravelActions(this.store, createId, () => void this.engine.requestSync());
    const usedPhotoKeys = listUsedPhotoKeys(this.getState());
    for (const photoKey of this.photoKeys) {
      if (!usedPhotoKeys.includes(photoKey)) this.photoKeys.delete(photoKey);
    }
    void this.engine.requestSync();
  }

  killApp(): void {
    this.controller?.abort();
  }

  /** Lets `writeCount` more storage writes succeed, and kills the process in place of the next one. */
  scheduleKill(writeCount: number): void {
    this.remainingWriteCount = writeCount;
  }

  endSession(reason: 'signedOut' | 'expired'): void {
    this.killApp();
    this.sessionToken = null;
    if (reason === 'expired') this.store.replica.clearCursor();
    else this.store.clearServerRows();
  }

  /** Adds a photo file and returns its key. */
  addPhoto(): string {
    const photoKey = this.options.createId();
    this.photoKeys.add(photoKey);
    return photoKey;
  }

  private createStorage(): KeyValueStorage {
    const applyWrite = (write: () => void) => {
      if (this.remainingWriteCount === 0) {
        this.killApp();
        throw new ProcessKilledError();
      }
      this.remainingWriteCount -= 1;
      write();
    };
    return {
      getString: (key) => this.storedValues.get(key),
      getAllKeys: () => [...this.storedValues.keys()],
      set: (key, value) => applyWrite(() => this.storedValues.set(key, value)),
      remove: (key) => applyWrite(() => this.storedValues.delete(key)),
    };
  }
}
