import { listPlaceIds } from '@/lib/catalog-index';
import type { Collection, ContentImage } from '@/lib/types';
import { useAccount } from '@/store/use-account';
import { hasDownload, removeDownload, updateDownload, useDownloads } from '@/store/use-downloads';

import { queryClient } from '../query-client';
import type { FileStorage } from '../services';
import {
  deleteImagesExcept,
  downloadImage,
  estimateCollectionBytes,
  isImageDownloaded,
  listCollectionImages,
  sumImageBytes,
} from './content-images';
import { catalogQuery, createCollectionQuery, purgePremiumContent, readCachedCollection } from './content-queries';

function isPlaceSaved(placeId: string): boolean {
  return useAccount.getState().account?.travel.getState().savedPlaceIds.has(placeId) ?? false;
}

function listDownloadedIds(): string[] {
  return useDownloads.getState().downloads.map((download) => download.collectionId);
}

function listIdsWithSavedPlaces(): string[] {
  const collections = queryClient.getQueryData(catalogQuery.queryKey)?.body.collections ?? [];
  return collections.filter((collection) => listPlaceIds(collection).some(isPlaceSaved)).map(({ id }) => id);
}

function listSavedImages(collection: Collection): ContentImage[] {
  return collection.places.filter((place) => isPlaceSaved(place.id)).flatMap((place) => place.images);
}

function readCachedCollections(collectionIds: string[]): Collection[] {
  return collectionIds.flatMap((id) => readCachedCollection(id) ?? []);
}

async function fetchCollection(collectionId: string): Promise<Collection> {
  return (await queryClient.fetchQuery(createCollectionQuery(collectionId))).body;
}

/** Fetches only the missing images, which is how an interrupted download resumes. */
async function downloadCollection(files: FileStorage, collectionId: string): Promise<void> {
  const collection = await fetchCollection(collectionId);
  const missingImages = listCollectionImages(collection).filter((image) => !isImageDownloaded(files, image));
  const totalBytes = estimateCollectionBytes(collection);
  let downloadedBytes = totalBytes - sumImageBytes(missingImages);
  updateDownload(collectionId, { totalBytes, downloadedBytes });

  for (const image of missingImages) {
    if (!hasDownload(collectionId)) return;
    await downloadImage(files, image);
    downloadedBytes += image.byteSize;
    updateDownload(collectionId, { downloadedBytes, isInterrupted: false });
  }
}

/** A download that fails does not hold up the others. Rejects with the first error once all have been tried. */
async function downloadCollections(files: FileStorage, collectionIds: string[]): Promise<void> {
  const errors: unknown[] = [];
  for (const collectionId of collectionIds) {
    try {
      await downloadCollection(files, collectionId);
    } catch (error) {
      updateDownload(collectionId, { isInterrupted: true });
      errors.push(error);
    }
  }
  if (errors.length > 0) throw errors[0];
}

/** Fetches every text before any image, since the texts are small and matter more. */
async function downloadSavedPlaces(files: FileStorage): Promise<void> {
  const collections = await Promise.all(listIdsWithSavedPlaces().map(fetchCollection));
  for (const image of collections.flatMap(listSavedImages)) await downloadImage(files, image);
}

function deleteUnusedImages(files: FileStorage): void {
  deleteImagesExcept(files, [
    ...readCachedCollections(listDownloadedIds()).flatMap(listCollectionImages),
    ...readCachedCollections(listIdsWithSavedPlaces()).flatMap(listSavedImages),
  ]);
}

/** Makes the device hold the texts and images of every downloaded collection and saved place, and no other image. */
export async function updateOfflineContent(files: FileStorage): Promise<void> {
  try {
    const { collections } = (await queryClient.fetchQuery(catalogQuery)).body;
    for (const collectionId of listDownloadedIds()) {
      if (!collections.some(({ id }) => id === collectionId)) removeDownload(collectionId);
    }
    await downloadCollections(files, listDownloadedIds()).finally(() => downloadSavedPlaces(files));
  } finally {
    deleteUnusedImages(files);
  }
}

/** Leaves only what a guest may read: no premium text or download, and no image kept for a saved place. */
export function purgeAccountContent(files: FileStorage): void {
  for (const collection of readCachedCollections(listDownloadedIds())) {
    if (collection.tier === 'premium') removeDownload(collection.id);
  }
  purgePremiumContent();
  deleteUnusedImages(files);
}
