import { shallow } from 'zustand/vanilla/shallow';

import { useAccount } from '@/store/use-account';
import { useDownloads } from '@/store/use-downloads';
import { usePremium } from '@/store/use-premium';

import { subscribeToActivity } from '../app-activity';
import { RetryingTask } from '../retrying-task';
import type { FileStorage } from '../services';
import { updateOfflineContent } from './offline-content';

/** Updates the offline content whenever downloads, saves, access or connectivity change. */
export function trackOfflineContent(files: FileStorage): () => void {
  const controller = new AbortController();
  const task = new RetryingTask(() => updateOfflineContent(files), controller.signal);
  const requestUpdate = () => void task.requestRun();

  function subscribeToSaves() {
    useAccount.getState().account?.travel.subscribe((state, previous) => {
      if (!shallow(state.savedPlaceIds, previous.savedPlaceIds)) requestUpdate();
    });
  }

  subscribeToSaves();
  const unsubscribers = [
    useAccount.subscribe(subscribeToSaves),
    subscribeToActivity((isActive) => isActive && requestUpdate()),
    useDownloads.subscribe((state, previous) => state.downloads.length !== previous.downloads.length && requestUpdate()),
    usePremium.subscribe((state, previous) => state.hasPremium !== previous.hasPremium && requestUpdate()),
  ];
  return () => {
    controller.abort();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
