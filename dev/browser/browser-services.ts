import type { Dialogs, SecureStorage, Services, Sharing } from '@/services/services';
import { showToast } from '@/store/use-toast';

import { SvgMapView } from '../map/svg-map-view';
import { openBrowserFileStorage } from './file-storage';

const secureStorage: SecureStorage = {
  getItem: (key) => localStorage.getItem(`secure:${key}`),
  setItem: (key, value) => localStorage.setItem(`secure:${key}`, value),
  deleteItem: async (key) => localStorage.removeItem(`secure:${key}`),
};

const dialogs: Dialogs = {
  requestConfirmation: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
};

const sharing: Sharing = {
  async shareFile(uri, { fileName }) {
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  },
  async shareLink(url) {
    showToast(url, { label: 'Open', onPress: () => window.open(url) });
  },
};

/** Stand-ins for the device services that a browser lacks. */
export async function createBrowserServices(): Promise<Omit<Services, 'billing'>> {
  return { dialogs, files: await openBrowserFileStorage(), MapView: SvgMapView, secureStorage, sharing };
}
