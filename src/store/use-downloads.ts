import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from './storage';

export interface Download {
  collectionId: string;
  totalBytes: number;
  downloadedBytes: number;
  /** Set from a failed attempt until the next file arrives. */
  isInterrupted?: boolean;
}

/** The collections that the user asked to keep on the device. */
export const useDownloads = create<{ downloads: Download[] }>()(
  persist(() => ({ downloads: [] as Download[] }), createPersistOptions('downloads')),
);

/** `totalBytes` is 0 while the collection itself has not been fetched. */
export function getDownloadedFraction({ downloadedBytes, totalBytes }: Download): number {
  return totalBytes > 0 ? downloadedBytes / totalBytes : 0;
}

export function isDownloadComplete(download: Download): boolean {
  return getDownloadedFraction(download) >= 1;
}

export function sumDownloadedBytes(downloads: Download[]): number {
  return downloads.reduce((sum, download) => sum + download.downloadedBytes, 0);
}

export function hasDownload(collectionId: string): boolean {
  return useDownloads.getState().downloads.some((download) => download.collectionId === collectionId);
}

export function addDownload(collectionId: string): void {
  if (hasDownload(collectionId)) return;
  useDownloads.setState(({ downloads }) => ({
    downloads: [...downloads, { collectionId, totalBytes: 0, downloadedBytes: 0 }],
  }));
}

export function updateDownload(collectionId: string, change: Partial<Download>): void {
  useDownloads.setState(({ downloads }) => ({
    downloads: downloads.map((download) =>
      download.collectionId === collectionId ? { ...download, ...change } : download,
    ),
  }));
}

export function removeDownload(collectionId: string): void {
  useDownloads.setState(({ downloads }) => ({
    downloads: downloads.filter((download) => download.collectionId !== collectionId),
  }));
}
