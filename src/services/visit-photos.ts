import { api } from './api/api';
import { FILE_TRANSFER_TIMEOUT_MS, readBody } from './api/create-api-client';
import type { FileStorage } from './services';
import type { TravelState } from './sync/travel-store';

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
  }
  return files.getUri(path);
}

/** Deletes the photo files that no visit, queued operation or draft of `userId` refers to. */
export function deleteUnusedPhotos(files: FileStorage, userId: string, travel: TravelState): void {
  const visits = [
    ...travel.visitById.values(),
    ...travel.operations.flatMap((operation) => (operation.kind === 'setSaved' ? [] : operation.visit)),
    ...travel.rejections.flatMap((rejection) => rejection.draft ?? []),
  ];
  const usedPaths = new Set(visits.flatMap(({ photoKey }) => (photoKey ? getPhotoPath(userId, photoKey) : [])));
  for (const path of files.listFiles(getPhotoDirectory(userId))) {
    if (!usedPaths.has(path)) files.deleteFile(path);
  }
}
