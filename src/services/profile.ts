import dayjs from 'dayjs';

import type { User } from '@/lib/types';
import { useAccount } from '@/store/use-account';
import { endSession, updateUser, useSession } from '@/store/use-session';

import { clearAccountData } from './account';
import { api, API_URL, getAuthorizationHeaders } from './api/api';
import { readBody } from './api/create-api-client';
import { shareExport } from './exports';
import type { FileStorage, Services } from './services';

export const DELETE_ACCOUNT_MUTATION_KEY = ['deleteAccount'];

export async function updateProfile(changes: Partial<Pick<User, 'displayName' | 'language'>>): Promise<void> {
  updateUser(await readBody(api.PATCH('/me', { body: changes })));
}

/**
 * Sends queued changes, downloads the account's archive and opens the share sheet for it. When changes or drafts remain
 * only on this device, it goes on only if `confirmIncomplete` resolves to true.
 */
export async function exportAccount(
  services: Services,
  signal: AbortSignal,
  confirmIncomplete: () => Promise<boolean>,
): Promise<void> {
  await useAccount.getState().account?.requestSync();
  // A failed download names no cause, so this call reports a missing connection or an ended session first.
  await api.GET('/me');
  const travel = useAccount.getState().account?.travel.getState();
  const isIncomplete = travel && (travel.operations.length > 0 || travel.rejections.some(({ draft }) => draft));
  if (isIncomplete && !(await confirmIncomplete())) return;

  await shareExport(services, {
    fileName: `vikha-${dayjs().format('YYYY-MM-DD')}.zip`,
    mimeType: 'application/zip',
    writeFile: (path) =>
      services.files.downloadFile(`${API_URL}/me/export`, path, { headers: getAuthorizationHeaders(), signal }),
  });
}

export async function deleteAccount(userId: string, files: FileStorage): Promise<void> {
  await api.DELETE('/me');
  // Another request's 401 can overtake this reply and end the session as expired, which keeps the account's data.
  if (!useSession.getState().user) clearAccountData(userId, files, 'accountDeleted');
  endSession('accountDeleted');
}
