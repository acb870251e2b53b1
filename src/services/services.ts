import type { ComponentType } from 'react';

import type { Billing } from './billing';
import type { MapViewProps } from './map-view';

export interface SecureStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  deleteItem(key: string): Promise<void>;
}

export interface DownloadOptions {
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

/** Files that the system never evicts. Every `path` is relative, because iOS moves the app's container on update. */
export interface FileStorage {
  /** Returns null when no file exists at `path`. */
  getUri(path: string): string | null;
  /** Returns null when no file exists at `path`. */
  getBlob(path: string): Blob | null;
  /** Lists the paths of the files directly inside `directory`. */
  listFiles(directory: string): string[];
  writeText(path: string, text: string): Promise<void>;
  copyFile(sourceUri: string, path: string): Promise<void>;
  /** Leaves no file at `path` unless the whole download succeeds. */
  downloadFile(url: string, path: string, options?: DownloadOptions): Promise<void>;
  deleteFile(path: string): void;
}

export interface Sharing {
  shareFile(uri: string, options: { mimeType: string; fileName: string }): Promise<void>;
  shareLink(url: string, message: string): Promise<void>;
}

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

export interface Dialogs {
  /** Asks before a destructive action. Resolves to false when the dialog is cancelled or dismissed. */
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
}

/** The parts of the device that an entry point hands to the app. */
export interface Services {
  billing: Billing;
  dialogs: Dialogs;
  files: FileStorage;
  MapView: ComponentType<MapViewProps>;
  secureStorage: SecureStorage;
  sharing: Sharing;
}
