import { useSession } from '@/store/use-session';

import { api } from './api/api';
import { FILE_TRANSFER_TIMEOUT_MS, readBody } from './api/create-api-client';
import type { FileStorage } from './services';
import { listUsedPhotoKeys, type TravelState } from './sync/travel-store';

function getPhotoDirectory(userId: string): string {
  return `accounts/${userId}/photos`;
}

export function getPhotoPath(userId: string, photoKey: string): string {
  return `${getPhotoDirectory(userId)}/${photoKey}.jpg`;
}

/** Returns the local URI of a visit's photo, first downloading it when it was taken on another device. */
export async function loadPhotoUri(files: FileStorage, userId: string, photoKey: string): Promise<string | null> {
  const path = getPhotoPath(userId, photoKey);
  if (!files.getUri(path)) {
    const { url } = await readBody(api.GET('/photos/{key}', { params: { path: { key: photoKey } } }));
    await files.downloadFile(url, path, { signal: AbortSignal.timeout(FILE_TRANSFER_TIMEOUT_MS) });
    // A sign-out during the download has already deleted the account's other photos.
    if (useSession.getState().user?.id !== userId) files.deleteFile(path);
  }
  return files.getUri(path);
}

/** Deletes the photo files that no visit, queued operation or draft of `userId` refers to. */
export function deleteUnusedPhotos(files: FileStorage, userId: string, travel: TravelState): void {
  const usedPaths = new Set(listUsedPhotoKeys(travel).map((photoKey) => getPhotoPath(userId, photoKey)));
  for (const path of files.listFiles(getPhotoDirectory(userId))) {
    if (!usedPaths.has(path)) files.deleteFile(path);
  }
}
