import { PUBLIC_API_URL } from '../support/addresses';
import { openSignedIn } from '../support/session';
import { expect, test } from './capture';

test('catalog as a guest', async ({ page, captureState }) => {
  await page.goto('/');
  await expect(page.getByText('The Khmer Empire')).toBeVisible();
  await captureState('catalog-guest');

  await page.getByRole('searchbox').fill('kyiv');
  await expect(page.getByText('Golden Gate')).toBeAttached();
  await captureState('catalog-search');

  await page.getByRole('searchbox').fill('atlantis');
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await captureState('catalog-no-match');
});

test('catalog as a traveller', async ({ page, context, server, captureState }) => {
  await openSignedIn(page, await server.createSession('traveller'));
  await expect(page.getByText('Continue')).toBeVisible();
  await captureState('catalog-traveller');

  await context.setOffline(true);
  await page.getByRole('tab', { name: 'Premium' }).click();
  await captureState('catalog-offline');
});

test('catalog without a cache', async ({ page, context, captureState }) => {
  await page.route('**/catalog', () => undefined);
  await page.goto('/');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureState('catalog-loading');

  await expect(page.getByText('Connect to load journeys')).toBeVisible();
  await page.unroute('**/catalog');
  await context.setOffline(true);
  await captureState('catalog-unreachable');
});

test('collection', async ({ page, server, captureState }) => {
  await openSignedIn(page, await server.createSession('traveller'), '/collections/khmer-empire');
  await expect(page.getByRole('button', { name: 'Continue' })).toBeVisible();
  await captureState('collection');

  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 1400);
  await captureState('collection-scrolled');

  await page.getByRole('button', { name: 'Download journey' }).click();
  await expect(page.getByRole('heading', { name: 'Available offline' })).toBeVisible();
  await captureState('collection-downloaded');

  await page.goto('/settings/downloads');
  await expect(page.getByText('The Khmer Empire').last()).toBeVisible();
  await captureState('downloads');

  await page.getByRole('button', { name: 'Remove download' }).click();
  await captureState('downloads-empty');
});

test('download that cannot finish', async ({ page, context, captureState }) => {
  await page.route(`${PUBLIC_API_URL}/collections/*`, (route) =>
    route.fulfill({ status: 500, contentType: 'application/problem+json', json: { code: 'internal' } }),
  );
  await page.goto('/collections/khmer-empire');
  await page.getByRole('button', { name: 'Download journey' }).click();
  await expect(page.getByRole('heading', { name: 'Download interrupted' })).toBeVisible();
  await captureState('download-interrupted');

  await page.unroute(`${PUBLIC_API_URL}/collections/*`);
  await context.setOffline(true);
  await expect(page.getByRole('heading', { name: 'Waiting for signal' })).toBeVisible();
  await captureState('download-waiting');
});

test('locked content', async ({ page, captureState }) => {
  await page.goto('/collections/byzantium');
  await expect(page.getByRole('button', { name: 'More' })).toBeVisible();
  await captureState('collection-locked');

  await page.goto('/places/hagia-sophia-istanbul');
  await expect(page.getByText('This story is part of Premium')).toBeVisible();
  await captureState('place-locked');
});

test('place', async ({ page, captureState }) => {
  await page.goto('/places/bayon');
  await expect(page.getByText('What to look for')).toBeVisible();
  await captureState('place');

  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 720);
  await captureState('place-notes');

  await page
    .getByRole('heading', { name: 'Close by' })
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
  await captureState('place-sources');

  const photoButton = page.getByRole('button', { name: 'View photo' });
  if ((await photoButton.count()) === 0) return;
  await photoButton.click();
  await captureState('place-photo');
});

test('place that is not cached', async ({ page, captureState }) => {
  await page.route(`${PUBLIC_API_URL}/collections/*`, (route) => route.abort());
  await page.goto('/places/khotyn-fortress');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureState('place-unreachable');
});

test('unknown link', async ({ page, captureState }) => {
  await page.goto('/places/atlantis');
  await expect(page.getByText('This page isn’t on our map')).toBeVisible();
  await captureState('not-found');
});
