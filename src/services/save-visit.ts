import { randomUUID } from 'expo-crypto';

import { toVisitFields, type FormPhoto, type VisitForm, type VisitFormTarget } from '@/lib/visit-form';
import { deleteStoredForm, listStoredForms, writeStoredForm } from '@/store/stored-visit-forms';
import { useAccount, type Account } from '@/store/use-account';

import type { FileStorage } from './services';
import { haveSameFields } from './sync/operations';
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

function deleteFormAndDraft({ userId, actions }: Account, target: VisitFormTarget): void {
  if (target.rejectionId) actions.dismissRejection(target.rejectionId);
  // The form goes last, because completeInterruptedSaves finds the draft through it.
  deleteStoredForm(userId, target);
}

/** Queues the content of `form`: as an edit while its visit exists, else as a new visit. A failure changes nothing. */
export async function saveVisit(account: Account, files: FileStorage, form: VisitForm): Promise<void> {
  const { userId, actions, travel } = account;
  const { target, values } = form;
  const base = form.base && travel.getState().visitById.has(form.base.id) ? form.base : null;

  const photoKey = await resolvePhotoKey(files, userId, values.photo, base?.photoKey ?? null);
  if (useAccount.getState().account !== account) throw new Error(`The account ${userId} closed during saveVisit`);

  const submittedVisit = { ...toVisitFields(values), id: base?.id ?? randomUUID(), photoKey };
  writeStoredForm(userId, { ...form, submittedVisit });
  if (base) actions.updateVisit(base, submittedVisit);
  else actions.createVisit(target.placeId, submittedVisit, submittedVisit.id);
  deleteFormAndDraft(account, target);
}

/** Deletes the forms that a kill left behind after their visit was queued. Must run before a sync changes the visit. */
export function completeInterruptedSaves(account: Account): void {
  for (const { target, submittedVisit } of listStoredForms(account.userId)) {
    if (!submittedVisit) continue;
    const visit = account.travel.getState().visitById.get(submittedVisit.id);
    const isQueued = visit?.photoKey === submittedVisit.photoKey && haveSameFields(visit, submittedVisit);
    if (isQueued) deleteFormAndDraft(account, target);
  }
}
