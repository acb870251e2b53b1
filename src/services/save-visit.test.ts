import { screen } from '@testing-library/react-native';

import * as storedVisitForms from '@/store/stored-visit-forms';
import { openAccountStorage } from '@/store/storage';

import { buildUser, buildVisit } from '../../test-support/builders';
import { renderApp } from '../../test-support/render-app';
import { getTravel, listVisits, openVisitForm, pressControl, typeNote } from '../../test-support/visit-form';
import { writeOutbox } from './sync/outbox';
import { TravelActions } from './sync/travel-actions';

/** Presses Save, simulates a kill right before the call that `spy` watches, and launches the app again on Place. */
async function interruptSave(spy: jest.SpyInstance, user: ReturnType<typeof buildUser>) {
  spy.mockImplementationOnce(() => {
    throw new Error('Simulated kill');
  });
  await pressControl('Save visit');
  expect(spy).toHaveBeenCalledTimes(1);
  screen.unmount();
  spy.mockRestore();
  await renderApp('/places/bayon', { user });
}

test.each([
  ['a new visit', [], 'Log visit'],
  ['an edit', [buildVisit('bayon')], /12 March 2025/],
])('a kill after queuing %s does not offer its form again', async (_, visits, buttonName) => {
  const user = buildUser();
  await openVisitForm({ user, visits }, buttonName);
  typeNote('Queued');

  await interruptSave(jest.spyOn(storedVisitForms, 'deleteStoredForm'), user);

  expect(listVisits()).toMatchObject([{ note: 'Queued' }]);
  expect(screen.queryByText('Unfinished visit')).toBeNull();
});

test.each([
  ['createVisit' as const, [], 'Log visit'],
  ['updateVisit' as const, [buildVisit('bayon')], /12 March 2025/],
])('a kill before %s offers the form again', async (methodName, visits, buttonName) => {
  const user = buildUser();
  await openVisitForm({ user, visits }, buttonName);
  typeNote('Not queued');

  await interruptSave(jest.spyOn(TravelActions.prototype, methodName), user);

  expect(screen.getByText('Unfinished visit')).toBeVisible();
});

test('a kill after queuing a draft does not offer the draft again', async () => {
  const user = buildUser();
  const draft = buildVisit('bayon', { note: 'Draft' });
  writeOutbox(openAccountStorage(user.id), {
    operations: [],
    rejections: [{ id: 'rejection', kind: 'updateVisit', placeId: 'bayon', reason: 'visit_deleted', draft }],
  });
  await openVisitForm({ user }, 'Use draft');

  await interruptSave(jest.spyOn(TravelActions.prototype, 'dismissRejection'), user);

  expect(listVisits()).toMatchObject([{ note: 'Draft' }]);
  expect(getTravel().rejections).toEqual([]);
});
