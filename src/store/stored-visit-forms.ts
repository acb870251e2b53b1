import { listKeys, readJson, writeJson } from '@/lib/key-value-storage';
import type { VisitForm, VisitFormTarget } from '@/lib/visit-form';

import { openAccountStorage } from './storage';

/** An incompatible change to the shape of `VisitForm` needs a new version here. */
const KEY_PREFIX = 'form:v1:';

export function getFormKey({ placeId, visitId, rejectionId }: VisitFormTarget): string {
  return `${KEY_PREFIX}${placeId}:${rejectionId ?? visitId ?? 'new'}`;
}

export function readStoredForm(userId: string, target: VisitFormTarget): VisitForm | undefined {
  return readJson(openAccountStorage(userId), getFormKey(target));
}

/** Lists the forms that a kill or an expired session closed before they were saved. */
export function listStoredForms(userId: string): VisitForm[] {
  const storage = openAccountStorage(userId);
  return listKeys(storage, KEY_PREFIX).flatMap((key) => readJson<VisitForm>(storage, key) ?? []);
}

export function writeStoredForm(userId: string, form: VisitForm): void {
  writeJson(openAccountStorage(userId), getFormKey(form.target), form);
}

export function deleteStoredForm(userId: string, target: VisitFormTarget): void {
  openAccountStorage(userId).remove(getFormKey(target));
}
