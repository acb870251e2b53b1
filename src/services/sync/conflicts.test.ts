import { buildVisit } from '../../../test-support/builders';
import { resolveOperation } from './conflicts';

const base = buildVisit('bayon', { note: 'Base', photoKey: 'base-photo' });
const tombstone = { id: base.id, version: 2, deleted: true };
const withOtherNote = { ...base, note: 'Other', version: 2 };
const withOtherPhoto = { ...base, photoKey: 'other-photo', version: 2 };

const creation = { kind: 'createVisit', visit: base };
const edit = { kind: 'updateVisit', visit: { ...base, note: 'Edited' }, baseFields: base };
const upload = { kind: 'setPhoto', visit: { ...base, photoKey: 'new-photo' }, basePhotoKeys: ['base-photo'] };
const removal = { kind: 'setPhoto', visit: { ...base, photoKey: null }, basePhotoKeys: ['queued-photo', null] };
const deletion = { kind: 'deleteVisit', visit: base, basePhotoKeys: ['base-photo'] };

test.each([
  ['a creation unknown to the server', 'send', creation, undefined],
  ['a creation that another device has since edited', 'already_applied', creation, withOtherNote],
  ['a creation that another device has since deleted', 'already_applied', creation, tombstone],
  ['an edit of an unchanged visit', 'send', edit, base],
  ['an edit whose reply was lost', 'already_applied', edit, edit.visit],
  ['an edit after a photo change elsewhere', 'send', edit, withOtherPhoto],
  ['an edit after a note change elsewhere', 'version_conflict', edit, withOtherNote],
  ['an edit of a deleted visit', 'visit_deleted', edit, tombstone],
  ['an upload whose reply was lost', 'already_applied', upload, upload.visit],
  ['an upload after a note change elsewhere', 'send', upload, withOtherNote],
  ['an upload after a photo change elsewhere', 'version_conflict', upload, withOtherPhoto],
  ['the removal of a photo whose upload is unconfirmed', 'send', removal, removal.visit],
  ['a deletion of an unchanged visit', 'send', deletion, base],
  ['a deletion of a deleted visit', 'already_applied', deletion, tombstone],
  ['a deletion after a note change elsewhere', 'version_conflict', deletion, withOtherNote],
  ['a deletion after a photo change elsewhere', 'version_conflict', deletion, withOtherPhoto],
])('resolves %s as %s', (_description, expected, operation, serverCopy) => {
  expect(resolveOperation(operation, serverCopy)).toBe(expected);
});
