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
  updateDownload({ collectionId, totalBytes, downloadedBytes });

  for (const image of missingImages) {
    if (!hasDownload(collectionId)) return;
    await downloadImage(files, image);
    downloadedBytes += image.byteSize;
    updateDownload({ collectionId, totalBytes, downloadedBytes });
  }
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
      if (collections.some(({ id }) => id === collectionId)) await downloadCollection(files, collectionId);
      else removeDownload(collectionId);
    }
    for (const collectionId of listIdsWithSavedPlaces()) {
      for (const image of listSavedImages(await fetchCollection(collectionId))) await downloadImage(files, image);
    }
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
