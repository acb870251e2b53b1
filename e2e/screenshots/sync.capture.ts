import { openSignedIn } from '../support/session';
import { createNoteConflict, createServerVisit, saveVisit } from '../support/visit-form';
import { expect, test } from './capture';

test('first sync', async ({ page, context, server, captureState }) => {
  // The handler never answers, so the pull stays in flight.
  await page.route('**:8080/sync?*', () => undefined);
  await openSignedIn(page, await server.createSession(), '/');
  await page.getByRole('tab', { name: 'Passport' }).click();
  await expect(page.getByRole('heading', { name: 'Passport' })).toBeVisible();
  await captureState('passport-loading');

  await context.setOffline(true);
  await page.getByRole('tab', { name: 'Saved' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureState('saved-not-synced');
});

test('sync', async ({ page, server, captureState }) => {
  await page.goto('/settings/sync');
  await expect(page.getByText('Sign in to sync')).toBeVisible();
  await captureState('sync-guest');

  const session = await server.createSession();
  const visit = await createServerVisit(server, session, 'bayon', { note: 'First note' });
  await openSignedIn(page, session, '/settings/sync');
  await expect(page.getByText('Everything is synced')).toBeVisible();
  await captureState('sync-complete');

  await page.goto('/places/bayon');
  const notes = { local: 'Counted 37 towers before the rain came.', remote: 'The south gallery has the naval battle.' };
  await createNoteConflict(page, server, session, visit, notes);
  await page
    .getByRole('button', { name: 'Use draft' })
    .evaluate((button) => button.scrollIntoView({ block: 'center' }));
  await expect(page.getByText('Visit saved')).toBeHidden();
  await captureState('visit-draft');

  await page.route('**:8080/**', (route) => route.abort());
  await page.getByRole('button', { name: 'Save Bayon' }).click();
  await page.getByRole('button', { name: 'Log visit' }).click();
  await saveVisit(page);
  await page.goto('/settings/sync');
  await expect(page.getByText('2 changes are waiting')).toBeVisible();
  await captureState('sync-rejected');

  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 2000);
  await captureState('sync-pending');
});
