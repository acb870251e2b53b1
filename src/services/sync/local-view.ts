import type { LocalVisit } from '@/lib/types';

import { pickVisitFields, type Operation } from './operations';
import { isLiveVisit, type Replica } from './replica';

export interface VisitView {
  visitById: ReadonlyMap<string, LocalVisit>;
  /** Only visited places have an entry. Each list is in date order, earliest first. */
  visitsByPlaceId: ReadonlyMap<string, LocalVisit[]>;
}

/** Orders visits by date, earliest first, and those of one date as they were logged. */
function compareVisits(first: LocalVisit, second: LocalVisit): number {
  if (first.visitDate !== second.visitDate) return first.visitDate < second.visitDate ? -1 : 1;
  if (first.createdAt !== second.createdAt) return first.createdAt < second.createdAt ? -1 : 1;
  return 0;
}

function groupVisitsByPlace(visitById: Map<string, LocalVisit>): Map<string, LocalVisit[]> {
  const groups = new Map<string, LocalVisit[]>();
  visitById.forEach((visit) => {
    const group = groups.get(visit.placeId);
    if (group) group.push(visit);
    else groups.set(visit.placeId, [visit]);
  });
  groups.forEach((group) => {
    if (group.length > 1) group.sort(compareVisits);
  });
  return groups;
}

/** Applies the queued `operations` on top of the server's visits. */
export function buildVisitView(replica: Replica, operations: readonly Operation[]): VisitView {
  const visitById = new Map<string, LocalVisit>();
  replica.visits.rows.forEach((record) => {
    if (isLiveVisit(record)) visitById.set(record.id, record);
  });

  for (const operation of operations) {
    if (operation.kind === 'setSaved') continue;
    const { visit } = operation;
    if (operation.kind === 'deleteVisit') {
      visitById.delete(visit.id);
      continue;
    }
    const change = operation.kind === 'setPhoto' ? { photoKey: visit.photoKey } : pickVisitFields(visit);
    visitById.set(visit.id, { ...(visitById.get(visit.id) ?? visit), ...change, isPending: true });
  }
  return { visitById, visitsByPlaceId: groupVisitsByPlace(visitById) };
}

/** Applies the queued `operations` on top of the server's saves. */
export function buildSavedPlaceIds(replica: Replica, operations: readonly Operation[]): ReadonlySet<string> {
  const placeIds = new Set<string>();
  replica.saves.rows.forEach((save) => {
    if (!save.deleted) placeIds.add(save.placeId);
  });

  for (const operation of operations) {
    if (operation.kind !== 'setSaved') continue;
    if (operation.isSaved) placeIds.add(operation.placeId);
    else placeIds.delete(operation.placeId);
  }
  return placeIds;
}
