import { buildVisit } from '../../../test-support/builders';
import { pickVisitFields } from './operations';
import { rebaseSaves, rejectOperation } from './outbox';

const visit = buildVisit('bayon', { note: 'Base' });

function buildOperation(kind: string, changes = {}) {
  const baseFields = pickVisitFields(visit);
  return { id: crypto.randomUUID(), kind, placeId: 'bayon', visit: { ...visit, ...changes }, baseFields };
}

function buildSave(placeId: string, isSaved: boolean) {
  return { id: crypto.randomUUID(), kind: 'setSaved', placeId, isSaved, baseVersion: 0 };
}

function rejectFirstOperation(...operations) {
  return rejectOperation({ operations, rejections: [] }, operations[0], 'version_conflict');
}

test('turns a rejected edit and the later changes of its visit into one draft', () => {
  const latest = buildOperation('setPhoto', { note: 'Edited', photoKey: 'photo' });

  const outbox = rejectFirstOperation(buildOperation('updateVisit', { note: 'Edited' }), latest);

  expect(outbox).toMatchObject({ operations: [], rejections: [{ kind: 'updateVisit', draft: latest.visit }] });
});

test('keeps the operations of other visits queued', () => {
  const other = buildOperation('createVisit', { id: 'other-visit' });

  expect(rejectFirstOperation(buildOperation('updateVisit'), other).operations).toEqual([other]);
});

test('keeps an edit queued when a photo of its visit is rejected', () => {
  const edit = buildOperation('updateVisit');

  expect(rejectFirstOperation(buildOperation('setPhoto'), edit).operations).toEqual([edit]);
});

test('keeps a deletion queued when an edit before it is rejected', () => {
  const changes = { note: 'Edited' };

  const outbox = rejectFirstOperation(buildOperation('updateVisit', changes), buildOperation('deleteVisit', changes));

  expect(outbox).toMatchObject({ operations: [{ kind: 'deleteVisit', visit: { note: 'Base' } }], rejections: [] });
});

test('reports a rejected deletion without a draft', () => {
  const outbox = rejectFirstOperation(buildOperation('deleteVisit'));

  expect(outbox).toMatchObject({ operations: [], rejections: [{ kind: 'deleteVisit', draft: null }] });
});

test('ignores the rejection of an operation that was replaced in flight', () => {
  const outbox = { operations: [buildOperation('setPhoto')], rejections: [] };

  expect(rejectOperation(outbox, buildOperation('setPhoto'), 'photo_invalid')).toBe(outbox);
});

test('reports a rejected save', () => {
  expect(rejectFirstOperation(buildSave('bayon', true)).rejections).toMatchObject([{ kind: 'setSaved', draft: null }]);
});

test('does not report a rejected save that the user has since undone', () => {
  const removal = buildSave('bayon', false);

  expect(rejectFirstOperation(buildSave('bayon', true), removal)).toEqual({ operations: [removal], rejections: [] });
});

test('rebases only the saves of the given place', () => {
  const outbox = { operations: [buildSave('bayon', false), buildSave('koh-ker', true)], rejections: [] };

  expect(rebaseSaves(outbox, 'bayon', 7).operations).toMatchObject([{ baseVersion: 7 }, { baseVersion: 0 }]);
});
