import assert from 'node:assert/strict';

import type { SyncPage } from '../../src/lib/types';
import { isLiveVisit } from '../../src/services/sync/replica';
import type { Device } from './device';
import type { Simulation } from './simulation';
import { FUTURE_DATE } from './user';

function indexServerRows({ visits, saves }: SyncPage) {
  return {
    visitById: new Map(visits.filter(isLiveVisit).map((visit) => [visit.id, visit])),
    savedPlaceIds: new Set(saves.filter((save) => !save.deleted).map((save) => save.placeId)),
  };
}

type ServerState = ReturnType<typeof indexServerRows>;

function listRejections(devices: Device[]) {
  return devices.flatMap((device) => device.getState().rejections);
}

function hasSingleWriter(changes: { device: Device }[]): boolean {
  return new Set(changes.map((change) => change.device)).size === 1;
}

function assertConvergence({ devices }: Simulation, server: ServerState): void {
  for (const device of devices) {
    const { visitById, savedPlaceIds } = device.getState();
    assert.deepEqual({ visitById, savedPlaceIds }, server);
  }
}

function assertNoDuplicates({ user }: Simulation, server: ServerState): void {
  for (const { id, note } of server.visitById.values()) {
    const wasEntered = user.visitChanges.some((change) => change.visitId === id && change.after?.note === note);
    assert(wasEntered, `The user never entered visit ${id} with note "${note}"`);
  }
}

/** Only another device's change may overrule a deletion, and the deleting device must then say so. */
function assertNoRevivals({ user }: Simulation, server: ServerState): void {
  for (const { device, visitId, after, operationIds } of user.visitChanges) {
    if (after || !server.visitById.has(visitId)) continue;
    const rejection = device.getState().rejections.find(({ id }) => operationIds.includes(id));
    const isShared = !hasSingleWriter(user.visitChanges.filter((change) => change.visitId === visitId));
    assert(isShared && rejection?.reason === 'version_conflict', `Deleted visit ${visitId} is on the server`);
  }
}

/** A value may vanish only when the user replaced or deleted it while it was on the screen. */
function assertNoLoss({ user, devices }: Simulation, server: ServerState, field: 'note' | 'photoKey'): void {
  const drafts = devices.flatMap((device) =>
    listRejections([device])
      .flatMap(({ draft }) => draft ?? [])
      .map((draft) => (device.photoKeys.has(draft.photoKey) ? draft : { ...draft, photoKey: null })),
  );
  const keptValues = [...server.visitById.values(), ...drafts].map((visit) => visit[field]);
  const changes = user.visitChanges.filter(({ before, after }) => before?.[field] !== after?.[field]);
  const replacedValues = changes.map(({ before }) => before?.[field]);

  for (const value of changes.flatMap(({ after }) => after?.[field] ?? [])) {
    assert(keptValues.includes(value) || replacedValues.includes(value), `The ${field} "${value}" is lost`);
  }
}

/** A valid visit that only one device changed ends as that device left it. */
function assertNoFalseVisitConflicts({ user, devices }: Simulation, server: ServerState): void {
  for (const visitId of new Set(user.visitChanges.map((change) => change.visitId))) {
    const changes = user.visitChanges.filter((change) => change.visitId === visitId);
    const isRejected = (ids: string[]) => listRejections(devices).some(({ id }) => ids.includes(id));
    if (changes.some(({ after }) => after?.visitDate === FUTURE_DATE)) continue;
    assert(!isRejected(changes[0].operationIds.slice(0, 1)), `The creation of visit ${visitId} was rejected`);
    if (!hasSingleWriter(changes)) continue;

    const actual = server.visitById.get(visitId);
    const expected = changes.at(-1).after;
    assert(!isRejected(changes.flatMap((change) => change.operationIds)), `Visit ${visitId} conflicts with itself`);
    assert.deepEqual([visitId, actual?.note, actual?.photoKey], [visitId, expected?.note, expected?.photoKey]);
  }
}

function assertNoFalseSaveConflicts({ user, devices }: Simulation, server: ServerState): void {
  for (const placeId of new Set(user.saveChanges.map((change) => change.placeId))) {
    const changes = user.saveChanges.filter((change) => change.placeId === placeId);
    if (!hasSingleWriter(changes)) continue;
    const isRejected = listRejections(devices).some((other) => other.kind === 'setSaved' && other.placeId === placeId);
    assert(!isRejected, `The save of ${placeId} conflicts with itself`);
    assert.equal(server.savedPlaceIds.has(placeId), changes.at(-1).isSaved, `The last save of ${placeId} is lost`);
  }
}

export function assertInvariants(simulation: Simulation, serverRows: SyncPage): void {
  const server = indexServerRows(serverRows);
  assertConvergence(simulation, server);
  assertNoDuplicates(simulation, server);
  assertNoRevivals(simulation, server);
  assertNoLoss(simulation, server, 'note');
  assertNoLoss(simulation, server, 'photoKey');
  assertNoFalseVisitConflicts(simulation, server);
  assertNoFalseSaveConflicts(simulation, server);
}
