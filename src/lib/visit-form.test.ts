import type { Rejection } from '@/services/sync/operations';

import { buildVisit } from '../../test-support/builders';
import type { LocalVisit } from './types';
import { countNoteLength, createVisitForm, hasDuplicateDate, toVisitFields } from './visit-form';

const TODAY = '2026-03-15';
const visit = buildVisit('bayon', {
  visitDate: '2025-03-01',
  note: 'Kept',
  photoKey: 'kept',
  verifiedByLocation: true,
});
const visitById = new Map([[visit.id, visit]]);

function createDraftValues(kind: Rejection['kind'], draft: Partial<LocalVisit>) {
  const rejections: Rejection[] = [
    { id: 'rejection', kind, placeId: 'bayon', reason: 'version_conflict', draft: { ...visit, ...draft } },
  ];
  return createVisitForm({ placeId: 'bayon', rejectionId: 'rejection' }, { visitById, rejections }, TODAY).values;
}

test('a rejected photo contributes only its photo', () => {
  expect(createDraftValues('setPhoto', { note: 'Stale', photoKey: 'draft' })).toMatchObject({
    note: 'Kept',
    photo: { key: 'draft' },
  });
});

test('a rejected edit keeps a photo that another device added', () => {
  expect(createDraftValues('updateVisit', { note: 'Draft', photoKey: null })).toMatchObject({
    note: 'Draft',
    photo: { key: 'kept' },
  });
});

test.each([
  [{ note: 'Edited' }, true],
  [{ date: '2025-03-02' }, false],
  [{ datePrecision: 'month' as const }, false],
])('changing %j of a verified visit leaves verifiedByLocation %s', (change, expected) => {
  const { values } = createVisitForm({ placeId: 'bayon', visitId: visit.id }, { visitById, rejections: [] }, TODAY);

  expect(toVisitFields({ ...values, ...change }).verifiedByLocation).toBe(expected);
});

test('counts a note in code points, without surrounding whitespace', () => {
  expect(countNoteLength(' 🏰ї\n')).toBe(2);
});

test('a visit is not a duplicate of itself', () => {
  expect(hasDuplicateDate([visit], visit, visit.id)).toBe(false);
});

test('a month is not a duplicate of its first day', () => {
  expect(hasDuplicateDate([visit], { ...visit, datePrecision: 'month' })).toBe(false);
});
