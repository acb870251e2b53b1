import { del, entries, set } from 'idb-keyval';

import type { DownloadOptions, FileStorage } from '@/services/services';

/** Keeps files in IndexedDB, and mirrors them in memory because `FileStorage` reads synchronously. */
export async function openBrowserFileStorage(): Promise<FileStorage> {
  const describeFile = (blob: Blob) => ({ blob, uri: URL.createObjectURL(blob) });
  const files = new Map((await entries<string, Blob>()).map(([path, blob]) => [path, describeFile(blob)]));

  async function writeBlob(path: string, blob: Blob) {
    await set(path, blob);
    files.set(path, describeFile(blob));
  }

  async function downloadFile(url: string, path: string, options?: DownloadOptions) {
    const response = await fetch(url, options);
    if (!response.ok) throw new Error(`The download of ${path} failed with status ${response.status}`);
    await writeBlob(path, await response.blob());
  }

  return {
    getUri: (path) => files.get(path)?.uri ?? null,
    getBlob: (path) => files.get(path)?.blob ?? null,
    listFiles: (directory) => [...files.keys()].filter((path) => path.startsWith(`${directory}/`)),
    writeText: (path, text) => writeBlob(path, new Blob([text])),
    copyFile: downloadFile,
    downloadFile,
    deleteFile(path) {
      files.delete(path);
      void del(path);
    },
  };
}
