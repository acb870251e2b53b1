import type { Collection, ContentImage } from '@/lib/types';

import { API_URL, getAuthorizationHeaders } from '../api/api';
import { FILE_TRANSFER_TIMEOUT_MS } from '../api/create-api-client';
import type { FileStorage } from '../services';

const IMAGE_DIRECTORY = 'images';

const getImagePath = (hash: string) => `${IMAGE_DIRECTORY}/${hash}.jpg`;
const getImageUrl = (hash: string) => `${API_URL}/images/${hash}`;
const listHashes = (image: ContentImage) => [image.thumbnailHash, image.hash];

/** Returns the downloaded file of the image `hash` when there is one, else its address on the server. */
export function getImageSource(files: FileStorage, hash: string): { uri: string; headers?: Record<string, string> } {
  const uri = files.getUri(getImagePath(hash));
  return uri ? { uri } : { uri: getImageUrl(hash), headers: getAuthorizationHeaders() };
}

export function listCollectionImages(collection: Collection): ContentImage[] {
  return collection.places.flatMap((place) => place.images);
}

/** Estimates the bytes that `collection` takes on the device, texts and images together. */
export function estimateCollectionBytes(collection: Collection): number {
  const textBytes = new TextEncoder().encode(JSON.stringify(collection)).length;
  return textBytes + sumImageBytes(listCollectionImages(collection));
}

export function sumImageBytes(images: ContentImage[]): number {
  return images.reduce((sum, image) => sum + image.byteSize, 0);
}

export function isImageDownloaded(files: FileStorage, image: ContentImage): boolean {
  return listHashes(image).every((hash) => files.getUri(getImagePath(hash)));
}

export async function downloadImage(files: FileStorage, image: ContentImage): Promise<void> {
  for (const hash of listHashes(image)) {
    if (files.getUri(getImagePath(hash))) continue;
    const options = { headers: getAuthorizationHeaders(), signal: AbortSignal.timeout(FILE_TRANSFER_TIMEOUT_MS) };
    await files.downloadFile(getImageUrl(hash), getImagePath(hash), options);
  }
}

export function deleteImagesExcept(files: FileStorage, keptImages: ContentImage[]): void {
  const keptPaths = new Set(keptImages.flatMap(listHashes).map(getImagePath));
  for (const path of files.listFiles(IMAGE_DIRECTORY)) {
    if (!keptPaths.has(path)) files.deleteFile(path);
  }
}
