import dayjs from 'dayjs';

import { expect, test } from '../support/fixtures';
import { openSignedIn } from '../support/session';

test('tomorrow as the visit date blocks Save with "Date cannot be in the future"', async ({ page, server }) => {
  await openSignedIn(page, await server.createSession(), '/places/bayon');
  await page.getByRole('button', { name: 'Log visit' }).click();
  const tomorrow = dayjs().add(1, 'day');

  await page.getByRole('button', { name: /^Date:/ }).click();
  if (tomorrow.date() === 1) await page.getByRole('button', { name: 'Later' }).click();
  await page.getByRole('radio', { name: tomorrow.format('D MMMM YYYY'), exact: true }).click();

  await expect(page.getByRole('alert')).toHaveText('Date cannot be in the future');
  await expect(page.getByRole('button', { name: 'Save visit' })).toBeDisabled();
});
