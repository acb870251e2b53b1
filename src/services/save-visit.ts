import { randomUUID } from 'expo-crypto';

import { toVisitFields, type FormPhoto, type VisitForm } from '@/lib/visit-form';
import { deleteStoredForm } from '@/store/stored-visit-forms';
import { useAccount, type Account } from '@/store/use-account';

import type { FileStorage } from './services';
import { getPhotoPath } from './visit-photos';

/** Copies `photo` into the account's directory under a new key. Returns null for a key that has no file here. */
async function copyPhoto(files: FileStorage, userId: string, photo: FormPhoto): Promise<string | null> {
  const uri = 'uri' in photo ? photo.uri : files.getUri(getPhotoPath(userId, photo.key));
  if (!uri) return null;
  const photoKey = randomUUID();
  await files.copyFile(uri, getPhotoPath(userId, photoKey));
  return photoKey;
}

async function resolvePhotoKey(files: FileStorage, userId: string, photo: FormPhoto | null, baseKey: string | null) {
  if (!photo) return null;
  if ('key' in photo && photo.key === baseKey) return baseKey;
  return (await copyPhoto(files, userId, photo)) ?? baseKey;
}

/** Queues the content of `form`: as an edit while its visit exists, else as a new visit. A failure changes nothing. */
export async function saveVisit(account: Account, files: FileStorage, form: VisitForm): Promise<void> {
  const { userId, actions, travel } = account;
  const { target, values } = form;
  const base = form.base && travel.getState().visitById.has(form.base.id) ? form.base : null;

  const photoKey = await resolvePhotoKey(files, userId, values.photo, base?.photoKey ?? null);
  if (useAccount.getState().account !== account) throw new Error(`The account ${userId} closed during saveVisit`);

  const input = { ...toVisitFields(values), photoKey };
  if (base) actions.updateVisit(base, input);
  else actions.createVisit(target.placeId, input);
  deleteStoredForm(userId, target);
  if (target.rejectionId) actions.dismissRejection(target.rejectionId);
}
