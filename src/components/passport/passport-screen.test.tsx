import { fireEvent, screen } from '@testing-library/react-native';

import { buildCollection, buildPlace, buildUser, buildVisit } from '../../../test-support/builders';
import { pressButton } from '../../../test-support/press-button';
import { advanceTime, renderApp } from '../../../test-support/render-app';
import { EMPTY_SYNC_PAGE } from '../../../test-support/visit-form';

const VISITS = [
  buildVisit('bayon', { visitDate: '2009-05-01', note: 'Faces everywhere', photoKey: 'photo-1' }),
  buildVisit('bayon', { visitDate: '2025-03-12', verifiedByLocation: true }),
  buildVisit('hagia-sophia', { visitDate: '2018-10-04' }),
];

async function renderSection(name: string, options = {}) {
  const app = await renderApp('/passport', { user: buildUser(), visits: VISITS, ...options });
  fireEvent.press(screen.getAllByRole('tab', { name })[0]);
  await advanceTime();
  return app;
}

async function chooseFilter(buttonName: string, optionName: string) {
  await pressButton(buttonName);
  fireEvent.press(screen.getByRole('radio', { name: optionName }));
  await advanceTime();
}

function listMonthHeadings() {
  return screen.queryAllByRole('heading', { name: /\d{4}$/ }).map((heading) => heading.props.children);
}

test('sends a guest to Sign-in', async () => {
  const { getPathname } = await renderApp('/passport');

  await pressButton('Sign in');

  expect(getPathname()).toBe('/sign-in');
});

test('sends a user without visits to the catalog', async () => {
  const { getPathname } = await renderApp('/passport', {
    user: buildUser(),
    api: { 'GET /sync': () => EMPTY_SYNC_PAGE },
  });

  await pressButton('Browse journeys');

  expect(getPathname()).toBe('/');
});

test.each([
  ['en', ['2 places', '2 countries', '1 chapter', '1 journey']],
  ['uk', ['2 місця', '2 країни', '1 розділ', '1 подорож']],
])('shows the totals offline in language %s', async (language, expectedLabels) => {
  await renderApp('/passport', { user: buildUser(), visits: VISITS, language });

  for (const name of expectedLabels) expect(screen.getByRole('img', { name })).toBeVisible();
});

test('shows the places and chapters of a collection', async () => {
  await renderSection('Journeys');

  expect(screen.getByRole('link', { name: /The Khmer Empire/ })).toHaveTextContent(/1\/3\splaces · 0\/2\schapters/);
});

test('keeps the seals of a premium collection that is locked again', async () => {
  await renderSection('Journeys');

  expect(screen.getByRole('img', { name: 'Chapter complete: Part 1' })).toBeVisible();
  expect(screen.getByRole('img', { name: 'Journey complete: Byzantium' })).toBeVisible();
});

test('opens a place from its one stamp, which has the date of the first visit', async () => {
  const { getPathname } = await renderSection('Stamps');

  fireEvent.press(screen.getByRole('link', { name: 'Stamp: Bayon, 1 May 2009, confirmed by location' }));
  await advanceTime();

  expect(getPathname()).toBe('/places/bayon');
});

test.each([/^Stamp: Bayon/, /^Journey complete/])(
  'puts the label %s on the link itself, for TalkBack',
  async (label) => {
    await renderSection('Stamps');

    expect(screen.getByLabelText(label)).toHaveProp('role', 'link');
  },
);

test('shows the note and photo of a visit in the journal', async () => {
  await renderSection('Journal');

  const entry = screen.getByRole('button', { name: /Faces everywhere/ });
  expect(entry).toContainElement(screen.getByRole('img', { name: /photo/ }));
});

test('opens a journal entry for editing', async () => {
  await renderSection('Journal');

  await pressButton(/Faces everywhere/);

  expect(screen.getByDisplayValue('Faces everywhere')).toBeVisible();
});

test.each([
  ['Journey: All journeys', 'The Khmer Empire', ['March 2025', 'May 2009']],
  ['Year: All years', '2018', ['October 2018']],
])('filters the journal from "%s" to "%s"', async (buttonName, optionName, expectedHeadings) => {
  await renderSection('Journal');

  await chooseFilter(buttonName, optionName);

  expect(listMonthHeadings()).toEqual(expectedHeadings);
});

test('offers to clear filters that match no visit', async () => {
  await renderSection('Journal');
  await chooseFilter('Journey: All journeys', 'Byzantium');
  await chooseFilter('Year: All years', '2009');

  await pressButton('Show all visits');

  expect(listMonthHeadings()).toHaveLength(3);
});

describe('virtualization', () => {
  const places = Array.from({ length: 5200 }, (_, index) => buildPlace(`place-${index}`));
  const collections = Array.from({ length: 260 }, (_, collectionIndex) => {
    const placeIds = places.filter((_, index) => index % 260 === collectionIndex).map(({ id }) => id);
    return buildCollection(`collection-${collectionIndex}`, [placeIds]);
  });

  test.each([
    ['Journeys', () => screen.getAllByText(/^collection-/)],
    ['Stamps', () => screen.getAllByLabelText(/^Stamp:/)],
    ['Journal', () => screen.getAllByText(/^place-/)],
  ])('%s mounts no more rows for 5,000 visits than for 50', async (sectionName, findRows) => {
    async function countRows(visitCount: number) {
      const visits = places.slice(0, visitCount).map(({ id }) => buildVisit(id));
      await renderSection(sectionName, { catalog: { collections, places }, visits });
      const rowCount = findRows().length;
      screen.unmount();
      return rowCount;
    }

    const expectedMaxRowCount = await countRows(50);

    expect(await countRows(5000)).toBeLessThanOrEqual(expectedMaxRowCount);
  });
});
