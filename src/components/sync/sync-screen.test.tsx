import { act, screen } from '@testing-library/react-native';

import type { Rejection } from '@/services/sync/operations';
import { writeOutbox } from '@/services/sync/outbox';
import { getPhotoPath } from '@/services/visit-photos';
import { openAccountStorage } from '@/store/storage';
import { useAccount } from '@/store/use-account';

import { buildCatalog, buildUser, buildVisit } from '../../../test-support/builders';
import { renderApp } from '../../../test-support/render-app';
import { EMPTY_SYNC_PAGE, getTravel, listVisits, pressControl, typeNote } from '../../../test-support/visit-form';

const draft = buildVisit('bayon', { note: 'Draft note' });

function renderRejection(overrides: Partial<Rejection> = {}, options: Parameters<typeof renderApp>[1] = {}) {
  const user = options.user ?? buildUser();
  const rejection: Rejection = {
    id: 'rejection',
    kind: 'updateVisit',
    placeId: 'bayon',
    reason: 'version_conflict',
    draft,
    ...overrides,
  };
  writeOutbox(openAccountStorage(user.id), { operations: [], rejections: [rejection] });
  return renderApp('/settings/sync', { ...options, user });
}

test('lists a visit once, however many of its operations are queued', async () => {
  await renderApp('/settings/sync', { user: buildUser() });
  const { actions } = useAccount.getState().account;

  await act(async () => {
    const visit = actions.createVisit('bayon', { ...draft, photoKey: 'photo' });
    actions.updateVisit(visit, { ...visit, visitDate: '2025-04-01' });
    actions.setSaved('koh-ker', true);
  });

  expect(screen.getByText('2 changes are waiting')).toBeVisible();
  expect(screen.getByText('New visit · 1 Apr 2025')).toBeVisible();
  expect(screen.getByText('Added to Saved')).toBeVisible();
});

test('Sync now reports an unreachable server', async () => {
  await renderApp('/settings/sync', { user: buildUser() });

  await pressControl('Sync now');

  expect(screen.getByText(/^No connection/)).toBeVisible();
});

test('Sync now pulls changes once the server answers', async () => {
  const user = buildUser();
  const api = {};
  await renderApp('/settings/sync', { user, api });
  const page = { ...EMPTY_SYNC_PAGE, visits: [draft], cursor: 1 };
  Object.assign(api, { 'GET /sync': () => page, 'GET /me': () => user, 'GET /catalog': buildCatalog });

  await pressControl('Sync now');

  expect(listVisits()).toHaveLength(1);
  expect(screen.getByText('Everything is synced')).toBeVisible();
});

test('shows the reason, the kept version and the draft of a conflict', async () => {
  await renderRejection({}, { visits: [{ ...draft, note: 'Kept note' }] });

  expect(screen.getByText(/changed on another device/)).toBeVisible();
  expect(screen.getByText('Kept note')).toBeVisible();
  expect(screen.getByText('Draft note')).toBeVisible();
});

test('reusing the draft of a deleted visit creates a new one with its photo', async () => {
  const user = buildUser();
  const { services } = await renderRejection(
    { reason: 'visit_deleted', draft: { ...draft, photoKey: 'draft' } },
    { user },
  );
  await services.files.writeText(getPhotoPath(user.id, 'draft'), 'jpeg');

  await pressControl('Use draft');
  await pressControl('Save visit');

  expect(listVisits()).toMatchObject([{ id: expect.not.stringMatching(draft.id), note: 'Draft note' }]);
  expect(getTravel()).toMatchObject({ operations: [{ kind: 'createVisit' }, { kind: 'setPhoto' }], rejections: [] });
});

test('keeps a draft whose form is closed without saving', async () => {
  await renderRejection();

  await pressControl('Use draft');
  await pressControl('Close');

  expect(screen.getByText('Draft note')).toBeVisible();
});

test.each([
  [true, 0],
  [false, 1],
])('Discard answered with %s leaves %i drafts', async (isConfirmed, expectedCount) => {
  await renderRejection({}, { services: { dialogs: { requestConfirmation: async () => isConfirmed } } });

  await pressControl('Discard');

  expect(getTravel().rejections).toHaveLength(expectedCount);
});

test('discarding a draft on Place leaves no link to its unfinished form', async () => {
  const user = buildUser();
  await renderRejection({}, { user });
  await pressControl('Use draft');
  typeNote('Edited draft');
  screen.unmount();
  await renderApp('/places/bayon', { user });

  await pressControl('Discard');

  expect(screen.queryByText('Unfinished visit')).toBeNull();
});

test('dismisses a rejection that has no draft', async () => {
  await renderRejection({ kind: 'deleteVisit', draft: null });

  await pressControl('Got it');

  expect(getTravel().rejections).toEqual([]);
});

test('keeps a draft readable when its place has left the catalog', async () => {
  await renderRejection({ placeId: 'atlantis', reason: 'place_not_found' });

  expect(screen.getByText('Draft note')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Use draft' })).toBeNull();
});
