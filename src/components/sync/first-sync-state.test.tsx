import { screen } from '@testing-library/react-native';

import { buildCatalog, buildUser } from '../../../test-support/builders';
import { createProblemResponse } from '../../../test-support/mock-api';
import { advanceTime, renderApp } from '../../../test-support/render-app';
import { EMPTY_SYNC_PAGE, pressControl } from '../../../test-support/visit-form';

const NOT_SYNCED_TITLE = 'This phone hasn’t synced yet';

function renderOnline(route: string, readSyncPage: () => unknown) {
  const user = buildUser();
  return renderApp(route, {
    user,
    api: { 'GET /sync': readSyncPage, 'GET /me': () => user, 'GET /catalog': () => buildCatalog() },
  });
}

test.each([
  ['/passport', 'Your first stamp is waiting'],
  ['/saved', 'Save places you want to see.'],
])('%s is loading, not empty, until the first pull completes', async (route, emptyTitle) => {
  await renderOnline(route, () => new Promise((resolve) => setTimeout(resolve, 5000, EMPTY_SYNC_PAGE)));
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  expect(screen.queryByText(emptyTitle)).toBeNull();

  await advanceTime(5000);

  expect(screen.getByText(emptyTitle)).toBeVisible();
});

test.each(['/passport', '/saved', '/settings/sync'])('%s reports a first pull that failed offline', async (route) => {
  await renderApp(route, { user: buildUser() });

  expect(screen.getByText(NOT_SYNCED_TITLE)).toBeVisible();
});

test('Retry repeats a first pull that got status 500', async () => {
  const readSyncPage = jest.fn((): unknown => createProblemResponse(500, 'internal'));
  await renderOnline('/passport', readSyncPage);
  await advanceTime(1);
  readSyncPage.mockReturnValue(EMPTY_SYNC_PAGE);

  await pressControl('Retry');

  expect(screen.getByText('Your first stamp is waiting')).toBeVisible();
});
