import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage } from '../services';

function findFile(path: string): File | null {
  const file = new File(Paths.document, path);
  return file.exists ? file : null;
}

/** Fills a temporary file and then moves it to `path`, so that a kill never leaves a partial file there. */
async function writeAtomically(path: string, fillFile: (temporaryFile: File) => unknown): Promise<void> {
  const temporaryFile = new File(Paths.cache, randomUUID());
  await fillFile(temporaryFile);
  const destination = new File(Paths.document, path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await temporaryFile.move(destination, { overwrite: true });
}

export const deviceFileStorage: FileStorage = {
  getUri: (path) => findFile(path)?.uri ?? null,
  getBlob: findFile,
  listFiles(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map((entry) => `${path}/${entry.name}`) : [];
  },
  writeText: (path, text) => writeAtomically(path, (file) => file.write(text)),
  copyFile: (sourceUri, path) => writeAtomically(path, (file) => new File(sourceUri).copy(file)),
  downloadFile: (url, path, options) => writeAtomically(path, (file) => File.downloadFileAsync(url, file, options)),
  deleteFile: (path) => findFile(path)?.delete(),
};
