import type { Page } from '@playwright/test';

/** Opens `route` on a device where `session` is already signed in. */
export async function openSignedIn(page: Page, session: { user: unknown; sessionToken: string }, route = '/') {
  await page.addInitScript(({ user, sessionToken }) => {
    // The script runs on every load; a later one must find what the app itself has stored since.
    if (localStorage.getItem('e2e:seededToken') === sessionToken) return;
    localStorage.setItem('e2e:seededToken', sessionToken);
    localStorage.setItem('secure:sessionToken', sessionToken);
    localStorage.setItem('device\\session', JSON.stringify({ state: { user, issuedAt: Date.now() }, version: 1 }));
  }, session);
  await page.goto(route);
}
