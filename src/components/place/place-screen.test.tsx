import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { useLocation } from '@/store/use-location';

import { buildCatalog, buildPlace, buildSubscriber, buildText } from '../../../test-support/builders';
import { advanceTime, renderApp } from '../../../test-support/render-app';

function buildCatalogWithBayon(overrides) {
  const catalog = buildCatalog();
  Object.assign(catalog.places[1], overrides);
  return catalog;
}

test('shows the cached text while the server is unreachable', async () => {
  await renderApp('/places/bayon');

  expect(screen.getByText('The role of bayon.')).toBeVisible();
});

test.each([
  ['disputed', 'Historians disagree'],
  ['uncertain', 'The evidence is incomplete'],
])('explains the level %s as "%s"', async (uncertainty, expectedText) => {
  await renderApp('/places/bayon', {
    catalog: buildCatalogWithBayon({ uncertainty, uncertaintyNote: buildText('The faces.') }),
  });

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('tags a text that exists only in Ukrainian', async () => {
  await renderApp('/places/bayon', { catalog: buildCatalogWithBayon({ role: { en: null, uk: 'Храм облич.' } }) });

  expect(screen.getByText('UK Храм облич.')).toBeVisible();
});

test('opens the next place in the story', async () => {
  const { getPathname } = await renderApp('/places/bayon');

  fireEvent.press(screen.getByText('Next'));
  await advanceTime();

  expect(getPathname()).toBe('/places/koh-ker');
});

test('locks cached premium text when the cached entitlement expires offline', async () => {
  await renderApp('/places/hagia-sophia', { user: buildSubscriber(new Date(Date.now() + 30_000).toISOString()) });
  expect(screen.getByText('The role of hagia-sophia.')).toBeVisible();

  await advanceTime(40_000);

  expect(screen.queryByText('The role of hagia-sophia.')).toBeNull();
  expect(screen.getByRole('button', { name: 'Unlock with Premium' })).toBeVisible();
});

test('drops the distance when the app resumes with an old fix', async () => {
  await renderApp('/places/bayon');
  act(() => useLocation.setState({ fix: { lat: 13.4125, lng: 103.86667, timestamp: Date.now() } }));
  act(() => focusManager.setFocused(false));
  expect(screen.getByText(/3.3 km away/)).toBeVisible();

  jest.setSystemTime(Date.now() + 3_600_000);
  act(() => focusManager.setFocused(true));
  await advanceTime();

  expect(screen.queryByText(/km away/)).toBeNull();
});

test('explains a retired place', async () => {
  const catalog = buildCatalog();
  catalog.places.push(buildPlace('removed-temple', { retired: true }));

  await renderApp('/places/removed-temple', { catalog });

  expect(screen.getByText(/no longer part of a journey/)).toBeVisible();
});

test.each(['/places/atlantis', '/collections/atlantis', '/atlantis'])(
  'shows the not-found screen for %s',
  async (route) => {
    await renderApp(route);

    expect(screen.getByText('This page isn’t on our map')).toBeVisible();
  },
);

test('shows the error screen when a render throws', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();

  await renderApp('/places/bayon', { catalog: buildCatalogWithBayon({ sources: null }) });

  expect(screen.getByText('Something went wrong')).toBeVisible();
  consoleError.mockRestore();
});
