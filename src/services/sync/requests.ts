import type { SavedPlace, VisitRecord } from '@/lib/types';

import { readBody, type ApiClient } from '../api/create-api-client';
import { pickVisitFields, type SetSavedOperation, type VisitOperation } from './operations';

function createPhotoForm(photo: Blob): FormData {
  const form = new FormData();
  form.append('photo', photo);
  return form;
}

/** Sends `operation` on top of the server's `version`. `photo` is the file of a `setPhoto` that is not a removal. */
export function sendVisitOperation(
  api: ApiClient,
  operation: VisitOperation,
  version: number,
  photo: Blob | null,
): Promise<VisitRecord> {
  const { id, placeId, photoKey } = operation.visit;
  const fields = pickVisitFields(operation.visit);
  const headers = { 'Idempotency-Key': operation.id };
  const path = { id };

  switch (operation.kind) {
    case 'createVisit':
      return readBody(api.POST('/visits', { headers, body: { id, placeId, ...fields } }));
    case 'updateVisit':
      return readBody(api.PUT('/visits/{id}', { headers, params: { path }, body: { ...fields, version } }));
    case 'deleteVisit':
      return readBody(api.DELETE('/visits/{id}', { headers, params: { path, query: { version } } }));
    case 'setPhoto':
      if (!photo || !photoKey) {
        return readBody(api.DELETE('/visits/{id}/photo', { headers, params: { path, query: { version } } }));
      }
      return readBody(
        api.POST('/visits/{id}/photo', {
          headers,
          params: { path, query: { version, photoKey } },
          body: { photo },
          bodySerializer: () => createPhotoForm(photo),
        }),
      );
  }
}

export function sendSaveOperation(api: ApiClient, operation: SetSavedOperation): Promise<SavedPlace> {
  const { placeId } = operation;
  const headers = { 'Idempotency-Key': operation.id };
  const query = { version: operation.baseVersion ?? undefined };
  return operation.isSaved
    ? readBody(api.POST('/saves', { headers, params: { query }, body: { placeId } }))
    : readBody(api.DELETE('/saves/{placeId}', { headers, params: { path: { placeId }, query } }));
}
