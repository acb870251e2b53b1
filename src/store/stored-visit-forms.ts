import { listKeys, readJson, writeJson } from '@/lib/key-value-storage';
import type { VisitForm, VisitFormTarget } from '@/lib/visit-form';

import { openAccountStorage } from './storage';

/** A change to the shape of `VisitForm` needs a new version here. */
function getKeyPrefix(placeId: string): string {
  return `form:v1:${placeId}:`;
}

export function getFormKey({ placeId, visitId, rejectionId }: VisitFormTarget): string {
  return getKeyPrefix(placeId) + (rejectionId ?? visitId ?? 'new');
}

export function readStoredForm(userId: string, target: VisitFormTarget): VisitForm | undefined {
  return readJson(openAccountStorage(userId), getFormKey(target));
}

/** Lists the forms of `placeId` that a kill or an expired session closed before they were saved. */
export function listStoredForms(userId: string, placeId: string): VisitForm[] {
  const storage = openAccountStorage(userId);
  return listKeys(storage, getKeyPrefix(placeId)).flatMap((key) => readJson<VisitForm>(storage, key) ?? []);
}

export function writeStoredForm(userId: string, form: VisitForm): void {
  writeJson(openAccountStorage(userId), getFormKey(form.target), form);
}

export function deleteStoredForm(userId: string, target: VisitFormTarget): void {
  openAccountStorage(userId).remove(getFormKey(target));
}
