import dayjs from 'dayjs';

import { expect, test } from '../support/fixtures';
import { grantLocation } from '../support/geolocation';
import { openSignedIn } from '../support/session';
import { pickDate, readServerRows, saveVisit } from '../support/visit-form';

test('a visit from two years ago, logged 20 km away, saves unverified and raises progress', async ({
  page,
  server,
}) => {
  const session = await server.createSession();
  const { lat, lng } = await server.callApi('GET', '/places/phnom-da');
  const visitDate = dayjs().subtract(2, 'year');
  await grantLocation(page, { latitude: lat + 0.18, longitude: lng });
  await openSignedIn(page, session, '/collections/khmer-empire');
  await expect(page.getByRole('img', { name: '0 of 20 visited' })).toBeVisible();

  await page.getByRole('link', { name: 'Phnom Da' }).click();
  await page.getByRole('button', { name: 'Log visit' }).click();
  await expect(page.getByText('20 km away')).toBeAttached();
  await expect(page.getByRole('switch', { name: 'At this place now' })).toBeHidden();
  await pickDate(page, visitDate);
  await saveVisit(page);

  await expect
    .poll(() => readServerRows(server, session))
    .toMatchObject({
      visits: [
        { placeId: 'phnom-da', visitDate: visitDate.format('YYYY-MM-DD'), verifiedByLocation: false, photoKey: null },
      ],
    });
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('img', { name: '1 of 20 visited' })).toBeVisible();
});
