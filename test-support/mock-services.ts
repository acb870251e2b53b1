import { storelessBilling } from '@/services/device/billing';
import type { FileStorage, Services } from '@/services/services';

function createMemoryFileStorage(): FileStorage {
  const contents = new Map<string, string>();
  return {
    getUri: (path) => (contents.has(path) ? `file:///${path}` : null),
    getBlob: (path) => (contents.has(path) ? new Blob([contents.get(path)]) : null),
    listFiles: (directory) => [...contents.keys()].filter((path) => path.startsWith(`${directory}/`)),
    writeText: jest.fn(async (path, text) => void contents.set(path, text)),
    copyFile: jest.fn(async (sourceUri, path) => void contents.set(path, sourceUri)),
    downloadFile: jest.fn(async (url, path) => void contents.set(path, url)),
    deleteFile: (path) => void contents.delete(path),
  };
}

export function createMockServices(): Services {
  const secrets = new Map<string, string>();
  return {
    billing: storelessBilling,
    dialogs: { requestConfirmation: jest.fn(async () => true) },
    files: createMemoryFileStorage(),
    MapView: () => null,
    secureStorage: {
      getItem: (key) => secrets.get(key) ?? null,
      setItem: (key, value) => void secrets.set(key, value),
      deleteItem: async (key) => void secrets.delete(key),
    },
    sharing: { shareFile: jest.fn(async () => undefined), shareLink: jest.fn(async () => undefined) },
  };
}
