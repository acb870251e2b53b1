import type { Operation } from '@/services/sync/operations';

/** Reduces the queue to one operation per visit and per saved place: the one that describes its net change. */
export function listPendingChanges(operations: readonly Operation[]): Operation[] {
  const changes = new Map<string, Operation>();
  for (const operation of operations) {
    if (operation.kind === 'setSaved') {
      changes.set(operation.placeId, operation);
      continue;
    }
    const { visit } = operation;
    const earlier = changes.get(visit.id);
    const isEarlierWrite = earlier?.kind === 'createVisit' || earlier?.kind === 'updateVisit';
    changes.set(visit.id, isEarlierWrite && operation.kind !== 'deleteVisit' ? { ...earlier, visit } : operation);
  }
  return [...changes.values()];
}
