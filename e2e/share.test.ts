import sharp from 'sharp';

import { expect, test } from './support/fixtures';
import { openSignedIn } from './support/session';

const DEVICES = [
  { viewport: { width: 320, height: 568 }, deviceScaleFactor: 2 },
  { viewport: { width: 412, height: 915 }, deviceScaleFactor: 2.625 },
];
/** In a browser, view-shot copies the computed style of every SVG node on the main thread. */
const CAPTURE_TIMEOUT_MS = 60_000;

for (const device of DEVICES) {
  test.describe(`at ${device.viewport.width} dp and pixel ratio ${device.deviceScaleFactor}`, () => {
    test.use(device);

    test('the shared image is a 1080 x 1440 PNG that is not blank', async ({ page, server }) => {
      const session = await server.createSession('traveller');
      await server.callApi('POST', '/share-links', session);
      await openSignedIn(page, session, '/share');
      await expect(page.getByText(/across \d+ journeys/).first()).toBeVisible();

      page.setDefaultTimeout(CAPTURE_TIMEOUT_MS);
      const downloadPromise = page.waitForEvent('download');
      await page.getByRole('button', { name: 'Share image' }).click();
      const image = sharp(await (await downloadPromise).path());

      expect(await image.metadata()).toMatchObject({ format: 'png', width: 1080, height: 1440 });
      expect((await image.stats()).entropy).toBeGreaterThan(2);
    });
  });
}
