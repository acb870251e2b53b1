import { screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';

import { buildUser, buildVisit } from '../../../test-support/builders';
import { advanceTime, renderApp } from '../../../test-support/render-app';
import { openVisitForm, pressControl } from '../../../test-support/visit-form';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), impactAsync: jest.fn() }));

/** Saves the open form, and returns the title of each celebration step until they end by themselves. */
async function collectCelebrationTitles() {
  const findTitle = () => screen.queryByText(/^(New stamp in your passport|Chapter complete|Journey complete)$/);
  const titles = [];
  await pressControl('Save visit');
  while (findTitle() && titles.length < 5) {
    titles.push(findTitle().props.children);
    await advanceTime(3000);
  }
  return titles;
}

test('collapses a long list to the first and the latest visit', async () => {
  const visits = [2021, 2022, 2023, 2024].map((year) => buildVisit('bayon', { visitDate: `${year}-05-01` }));
  const listDates = () => screen.getAllByText(/^1 May/).map((text) => text.props.children);
  await renderApp('/places/bayon', { user: buildUser(), visits });
  expect(listDates()).toEqual(['1 May 2021', '1 May 2024']);

  await pressControl('Show all 4 visits');

  expect(listDates()).toHaveLength(4);
});

test('dates the stamp by the first visit and marks it when any visit is verified', async () => {
  const visits = [
    buildVisit('bayon', { verifiedByLocation: true }),
    buildVisit('bayon', { visitDate: '2009-01-01', datePrecision: 'year' }),
  ];

  await renderApp('/places/bayon', { user: buildUser(), visits });

  expect(screen.getByLabelText('Stamp: Bayon, 2009, confirmed by location')).toBeVisible();
});

test('presses the stamp of a first visit with one haptic', async () => {
  jest.mocked(impactAsync).mockClear();
  await openVisitForm();

  expect(await collectCelebrationTitles()).toEqual(['New stamp in your passport']);
  expect(impactAsync).toHaveBeenCalledTimes(1);
});

test('opens Place after a first visit that was logged from a link', async () => {
  const { getPathname } = await renderApp('/log-visit?placeId=bayon', { user: buildUser() });

  await pressControl('Save visit');

  expect(getPathname()).toBe('/places/bayon');
});

test('does not celebrate a repeated visit', async () => {
  await openVisitForm({ visits: [buildVisit('angkor-wat'), buildVisit('bayon')] });

  expect(await collectCelebrationTitles()).toEqual([]);
});

test('follows the stamp with the seals of a completed chapter and collection', async () => {
  await openVisitForm({ visits: [buildVisit('angkor-wat'), buildVisit('koh-ker')] });

  expect(await collectCelebrationTitles()).toEqual([
    'New stamp in your passport',
    'Chapter complete',
    'Journey complete',
  ]);
});

test('shows a seal once, even when its visit is deleted and logged again', async () => {
  await openVisitForm({ visits: [buildVisit('angkor-wat')] });
  expect(await collectCelebrationTitles()).toContain('Chapter complete');
  await pressControl(/Waiting to sync/);
  await pressControl('Delete visit');

  await pressControl('Log visit');

  expect(await collectCelebrationTitles()).toEqual(['New stamp in your passport']);
});
