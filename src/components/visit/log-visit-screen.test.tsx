import { fireEvent, screen } from '@testing-library/react-native';

import { getToday } from '@/lib/visit-date';
import { locateDevice } from '@/services/location';

import { buildUser, buildVisit } from '../../../test-support/builders';
import { advanceTime, renderApp } from '../../../test-support/render-app';
import {
  getTravel,
  listVisits,
  openVisitForm,
  pressControl,
  receiveVisit,
  typeNote,
} from '../../../test-support/visit-form';

jest.mock('@/services/location');

function mockFix(distanceKm: number, ageMs = 0) {
  jest.mocked(locateDevice).mockImplementation(async () => ({
    status: 'located',
    fix: { lat: 13.44111 + distanceKm / 111.195, lng: 103.85861, timestamp: Date.now() - ageMs },
  }));
}

beforeEach(() => jest.mocked(locateDevice).mockResolvedValue({ status: 'undetermined' }));

test('saves one visit dated today however often Save is pressed, and returns to Place', async () => {
  const { getPathname } = await openVisitForm();

  fireEvent.press(screen.getByRole('button', { name: 'Save visit' }));
  await pressControl('Save visit');

  expect(listVisits()).toMatchObject([{ visitDate: getToday(), note: null, verifiedByLocation: false }]);
  expect(getPathname()).toBe('/places/bayon');
});

test('reaches the year 1900 in three taps', async () => {
  await openVisitForm();
  await pressControl(/^Date:/);
  await pressControl('Year only', 'tab');

  await pressControl(/choose a decade/);
  await pressControl('1900s', 'radio');
  await pressControl('1900', 'radio');
  await pressControl('Save visit');

  expect(listVisits()).toMatchObject([{ visitDate: '1900-01-01', datePrecision: 'year' }]);
});

test('warns about a second visit on one date, and still saves it', async () => {
  await openVisitForm({ visits: [buildVisit('bayon', { visitDate: getToday() })] });
  expect(screen.getByText(/already have a visit here on this date/)).toBeVisible();

  await pressControl('Save visit');

  expect(listVisits()).toHaveLength(2);
});

test('blocks Save only past 1,000 code points', async () => {
  await openVisitForm();
  typeNote('🏰'.repeat(1000));
  expect(screen.getByRole('button', { name: 'Save visit' })).toBeEnabled();

  typeNote('🏰'.repeat(1001));

  expect(screen.getByText('A note can have up to 1,000 characters')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save visit' })).toBeDisabled();
});

test('"At this place now" verifies a visit within 500 m', async () => {
  mockFix(0.49);
  await openVisitForm();

  fireEvent.press(await screen.findByRole('switch', { name: /At this place now/ }));
  await pressControl('Save visit');

  expect(listVisits()).toMatchObject([{ verifiedByLocation: true }]);
});

test.each([
  ['is 510 m away', 0.51, 0],
  ['is ten minutes old', 0.1, 600_000],
])('hides "At this place now" when the fix %s', async (_, distanceKm, ageMs) => {
  mockFix(distanceKm, ageMs);

  await openVisitForm();
  await advanceTime(100);

  expect(screen.queryByText('At this place now')).toBeNull();
});

test('hides "At this place now" unless the date is today', async () => {
  mockFix(0.1);

  await openVisitForm({ visits: [buildVisit('bayon')] }, /12 March 2025/);
  await advanceTime(100);

  expect(screen.queryByText('At this place now')).toBeNull();
});

test('deletes a visit after confirmation', async () => {
  const { services } = await openVisitForm({ visits: [buildVisit('bayon')] }, /12 March 2025/);
  typeNote('An unsaved change');

  await pressControl('Delete visit');

  expect(services.dialogs.requestConfirmation).toHaveBeenCalledTimes(1);
  expect(listVisits()).toEqual([]);
});

test('bases an edit on the visit as it was when the form opened', async () => {
  const api = {};
  const visit = buildVisit('bayon', { note: 'Original' });
  await openVisitForm({ visits: [visit], api }, /12 March 2025/);
  typeNote('Local');

  await receiveVisit(api, { ...visit, note: 'Remote', version: 2 });
  expect(screen.getByText(/just changed on another device/)).toBeVisible();
  await pressControl('Save visit');

  expect(listVisits()).toMatchObject([{ note: 'Remote' }]);
  expect(getTravel().rejections).toMatchObject([{ draft: { note: 'Local' } }]);
});

test('saves a new visit when the edited one was deleted meanwhile', async () => {
  const api = {};
  const visit = buildVisit('bayon');
  await openVisitForm({ visits: [visit], api }, /12 March 2025/);
  typeNote('Still here');

  await receiveVisit(api, { id: visit.id, deleted: true, version: 2 });
  expect(screen.getByText(/Saving will add it again/)).toBeVisible();
  await pressControl('Save visit');

  expect(getTravel().operations).toMatchObject([{ kind: 'createVisit', visit: { note: 'Still here' } }]);
});

test('says so when a link names an unknown visit', async () => {
  await renderApp('/log-visit?placeId=bayon&visitId=unknown', { user: buildUser() });

  expect(screen.getByText('This visit is no longer here')).toBeVisible();
});

test('offers the date of a past visit that was just logged', async () => {
  const pastDate = { visitDate: '2009-06-01', datePrecision: 'month' };
  await openVisitForm({ visits: [buildVisit('koh-ker', { ...pastDate, createdAt: new Date().toISOString() })] });

  await pressControl(/^Same date as the last visit/);
  await pressControl('Save visit');

  expect(listVisits()).toMatchObject([pastDate, { placeId: 'bayon', ...pastDate }]);
});

test('does not offer the date of a visit logged two hours ago', async () => {
  await openVisitForm({
    visits: [buildVisit('koh-ker', { createdAt: new Date(Date.now() - 2 * 60 * 60_000).toISOString() })],
  });

  expect(screen.queryByText('Same date as the last visit')).toBeNull();
});

test('opens the form for a place found from Passport', async () => {
  await renderApp('/passport', { user: buildUser() });
  await pressControl('Add a visit');
  fireEvent.changeText(screen.getByRole('searchbox'), 'koh');
  await advanceTime();

  await pressControl(/^Koh Ker/);
  await pressControl('Save visit');

  expect(listVisits()).toMatchObject([{ placeId: 'koh-ker' }]);
});
