import type { VisitRecord } from '@/lib/types';

import { haveSameFields, type VisitOperation } from './operations';
import { isLiveVisit } from './replica';

export type Resolution = 'send' | 'already_applied' | 'version_conflict' | 'visit_deleted';

/**
 * Decides what becomes of `operation`, given the newest server copy that this device knows.
 *
 * The server refuses any write that does not name its current version. A newer version wins when it changed what the
 * operation changes; when it changed only the other part (the photo under a note edit, or the reverse) the operation
 * is sent on top of it. That is also why a device's own consecutive edits never conflict.
 */
export function resolveOperation(operation: VisitOperation, serverCopy: VisitRecord | undefined): Resolution {
  if (!serverCopy) return 'send';
  // This device chose the id, so any server copy descends from this creation.
  if (operation.kind === 'createVisit') return 'already_applied';
  if (!isLiveVisit(serverCopy)) return operation.kind === 'deleteVisit' ? 'already_applied' : 'visit_deleted';

  const hasSameFields = haveSameFields(serverCopy, operation.visit);
  switch (operation.kind) {
    case 'updateVisit':
      if (hasSameFields) return 'already_applied';
      return haveSameFields(serverCopy, operation.baseFields) ? 'send' : 'version_conflict';
    case 'setPhoto':
      // Sent even when it seems to change nothing: the upload that it replaced may have been applied without a reply.
      if (operation.basePhotoKeys.includes(serverCopy.photoKey)) return 'send';
      return serverCopy.photoKey === operation.visit.photoKey ? 'already_applied' : 'version_conflict';
    case 'deleteVisit':
      return hasSameFields && operation.basePhotoKeys.includes(serverCopy.photoKey) ? 'send' : 'version_conflict';
  }
}
