import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { parse, stringify } from 'yaml';

import { expect, test } from '../support/fixtures';

function removeBayonRoleTranslation(contentDirectory: string) {
  const filePath = path.join(contentDirectory, 'khmer-empire.yaml');
  const collection = parse(readFileSync(filePath, 'utf8'));
  delete collection.places.find(({ id }) => id === 'bayon').role.uk;
  writeFileSync(filePath, stringify(collection));
}

test('switching to Ukrainian translates titles and texts, and tags an untranslated one EN', async ({
  page,
  publishContent,
}) => {
  await publishContent(removeBayonRoleTranslation);
  await page.goto('/');

  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Українська' }).click();
  await page.getByRole('button', { name: 'Назад' }).click();
  await expect(page.getByRole('heading', { name: 'Налаштування' })).toBeVisible();
  await page.getByRole('button', { name: 'Назад' }).click();

  await expect(page.getByText('Кхмерська імперія')).toBeVisible();
  await page.goto('/places/bayon');
  await expect(page.getByRole('heading', { name: 'Байон' }).first()).toBeVisible();
  await expect(page.getByText(/^\sEN\s+At the centre of Angkor Thom/)).toBeVisible();
  await expect(page.getByText('На що звернути увагу')).toBeVisible();
  await expect(page.getByText('У зовнішній південній галереї,')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Лише англійською' })).toHaveCount(1);
});
