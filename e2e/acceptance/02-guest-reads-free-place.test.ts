import { expect, test } from '../support/fixtures';

test('a guest sees the role text, sources, credits, labels and map of a free place', async ({ page, server }) => {
  const { role, sources, images } = await server.callApi('GET', '/places/bayon');

  await page.goto('/');
  await page.getByRole('searchbox').fill('Bayon');
  await page.getByRole('link', { name: /^Bayon/ }).click();

  await expect(page.getByText(role.en)).toBeVisible();
  expect(sources).not.toHaveLength(0);
  for (const { citation } of sources) await expect(page.getByText(citation)).toBeVisible();
  await expect(page.getByRole('link', { name: `Photo: ${images[0].creditText} · ${images[0].license}` })).toBeVisible();
  await expect(page.getByText('Uncertain', { exact: true }).filter({ visible: true })).toBeVisible();
  const miniMap = page.getByRole('link', { name: 'Show Bayon on the map' });
  await miniMap.scrollIntoViewIfNeeded();
  await expect(miniMap.getByLabel('Bayon, Not visited')).toBeInViewport();
});
