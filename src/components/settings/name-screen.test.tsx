import { fireEvent, screen } from '@testing-library/react-native';

import { buildUser } from '../../../test-support/builders';
import { pressButton } from '../../../test-support/press-button';
import { renderApp } from '../../../test-support/render-app';

async function enterName(name: string, { isOnline = true } = {}) {
  const user = buildUser({ displayName: 'Walker' });
  const api = isOnline ? { 'PATCH /me': async (request) => ({ ...user, ...(await request.json()) }) } : {};
  const app = await renderApp('/settings', { user, api });
  await pressButton(/^Display name/);
  fireEvent.changeText(screen.getByLabelText('Your name'), name);
  return app;
}

test.each([
  [' Castle  walker ', /Castle walker$/],
  [' ', /Not set$/],
])('saves %j and shows the result in Settings', async (name, expectedText) => {
  await enterName(name);

  await pressButton('Save name');

  expect(screen.getByRole('button', { name: /^Display name/ })).toHaveTextContent(expectedText);
});

test('refuses a name over the limit', async () => {
  await enterName('a'.repeat(51));

  expect(screen.getByText('A name can have up to 50 characters')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save name' })).toBeDisabled();
});

test('keeps the typed name when saving fails', async () => {
  await enterName('Castle walker', { isOnline: false });

  await pressButton('Save name');

  expect(await screen.findByText(/^No connection/)).toBeVisible();
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Castle walker');
});

test.each([
  [false, '/settings/name'],
  [true, '/settings'],
])('asks before discarding a typed name, and on %s ends at %s', async (isConfirmed, expectedPathname) => {
  const { services, getPathname } = await enterName('Castle walker');
  services.dialogs.requestConfirmation.mockResolvedValue(isConfirmed);

  await pressButton('Back');

  expect(getPathname()).toBe(expectedPathname);
});
