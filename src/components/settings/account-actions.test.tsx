import { act, screen } from '@testing-library/react-native';

import { TravelStore } from '@/services/sync/travel-store';
import { openAccountStorage } from '@/store/storage';
import { useAccount } from '@/store/use-account';
import { startSession } from '@/store/use-session';

import { buildSubscriber, buildUser, buildVisit } from '../../../test-support/builders';
import { createProblemResponse } from '../../../test-support/mock-api';
import { pressButton } from '../../../test-support/press-button';
import { advanceTime, renderApp } from '../../../test-support/render-app';

const createEmptyResponse = () => new Response(null, { status: 204 });
const createUnauthorizedResponse = () => createProblemResponse(401, 'unauthorized');
const readStoredTravel = (userId: string) => new TravelStore(openAccountStorage(userId)).state.getState();
const enqueueSave = () => act(async () => useAccount.getState().account.actions.setSaved('bayon', true));

describe('sign-out', () => {
  test('revokes the session', async () => {
    const revokeSession = jest.fn(createEmptyResponse);
    await renderApp('/settings', { user: buildUser(), api: { 'POST /auth/sign-out': revokeSession } });

    await pressButton('Sign out');

    expect(revokeSession.mock.calls[0][0].headers.get('Authorization')).toBe('Bearer test-token');
  });

  test('works offline, and revokes the session once at a later launch', async () => {
    const { services } = await renderApp('/settings', { user: buildUser() });
    await pressButton('Sign out');
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();

    screen.unmount();
    const revokeSession = jest.fn(createEmptyResponse);
    await renderApp('/settings', { services, api: { 'POST /auth/sign-out': revokeSession } });
    await advanceTime(60_000);

    expect(revokeSession).toHaveBeenCalledTimes(1);
  });

  test('leaves the next user signed in when the old session has already ended', async () => {
    const api = {};
    await renderApp('/settings', { user: buildUser(), api });
    await pressButton('Sign out');
    await act(async () => startSession({ sessionToken: 'next-token', user: buildUser({ email: 'next@example.com' }) }));

    api['POST /auth/sign-out'] = jest.fn(createUnauthorizedResponse);
    await advanceTime(60_000);

    expect(api['POST /auth/sign-out']).toHaveBeenCalledTimes(1);
    expect(screen.getByText('next@example.com')).toBeVisible();
  });

  test('warns about unsynced changes and keeps them', async () => {
    const user = buildUser();
    const { services } = await renderApp('/settings', { user });
    await enqueueSave();

    await pressButton('Sign out');

    expect(services.dialogs.requestConfirmation.mock.calls[0][0].message).toMatch(/^1 change hasn’t synced yet/);
    expect(readStoredTravel(user.id).operations).toHaveLength(1);
  });
});

describe('export', () => {
  function openSettings() {
    const user = buildUser();
    return renderApp('/settings', { user, api: { 'GET /me': () => user } });
  }

  test('shares the downloaded archive', async () => {
    const { services } = await openSettings();

    await pressButton(/^Export my data/);

    expect(services.sharing.shareFile).toHaveBeenCalledWith(
      expect.stringMatching(/\.zip$/),
      expect.objectContaining({ mimeType: 'application/zip' }),
    );
  });

  test('names a missing connection', async () => {
    await renderApp('/settings', { user: buildUser() });

    await pressButton(/^Export my data/);

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  });

  test('aborts the download on sign-out', async () => {
    const { services } = await openSettings();
    services.files.downloadFile.mockReturnValue(new Promise(() => undefined));
    await pressButton(/^Export my data/);

    await pressButton('Sign out');

    expect(services.files.downloadFile.mock.calls[0][2].signal.aborted).toBe(true);
  });
});

describe('deletion', () => {
  async function openDeletion(api = {}) {
    const user = buildUser();
    const app = await renderApp('/settings', { user, visits: [buildVisit('bayon')], api });
    await enqueueSave();
    await pressButton('Delete account');
    return { ...app, user };
  }

  test('removes unsynced changes too', async () => {
    const { user } = await openDeletion({ 'DELETE /me': createEmptyResponse });

    await pressButton('Delete my account');

    expect(screen.getByText('Your account has been deleted')).toBeOnTheScreen();
    expect(readStoredTravel(user.id).operations).toEqual([]);
  });

  test('links a subscriber to the store’s management page', async () => {
    await renderApp('/settings/delete-account', { user: buildSubscriber() });

    expect(screen.getByRole('link', { name: /Manage subscription/ })).toBeVisible();
  });

  test('sends nothing when the confirmation is declined', async () => {
    const deleteUser = jest.fn(createEmptyResponse);
    const { services } = await openDeletion({ 'DELETE /me': deleteUser });
    services.dialogs.requestConfirmation.mockResolvedValue(false);

    await pressButton('Delete my account');

    expect(deleteUser).not.toHaveBeenCalled();
  });

  test('keeps the data when the server fails', async () => {
    const { user } = await openDeletion({ 'DELETE /me': () => createProblemResponse(503, 'unavailable') });

    await pressButton('Delete my account');

    expect(await screen.findByText(/^Vikha is unavailable/)).toBeVisible();
    expect(readStoredTravel(user.id).visitById.size).toBe(1);
  });

  test('is not mistaken for an expired session when a 401 overtakes its reply', async () => {
    const api = {
      async 'DELETE /me'() {
        api['GET /me'] = createUnauthorizedResponse;
        await new Promise((resolve) => setTimeout(resolve, 10_000));
        return createEmptyResponse();
      },
    };
    const { user, getPathname } = await openDeletion(api);

    await pressButton('Delete my account');
    await advanceTime(5000);
    expect(getPathname()).toBe('/settings/delete-account');
    await advanceTime(5000);

    expect(getPathname()).toBe('/');
    expect(readStoredTravel(user.id).visitById.size).toBe(0);
  });
});

test.each([
  { isConfirmed: false, expectedDownloadCount: 0 },
  { isConfirmed: true, expectedDownloadCount: 1 },
])(
  'asks before an export without unsynced changes, confirmed: $isConfirmed',
  async ({ isConfirmed, expectedDownloadCount }) => {
    const user = buildUser();
    const { services } = await renderApp('/settings', { user, api: { 'GET /me': () => user } });
    services.dialogs.requestConfirmation.mockResolvedValue(isConfirmed);
    await enqueueSave();

    await pressButton(/^Export my data/);

    expect(services.dialogs.requestConfirmation).toHaveBeenCalledTimes(1);
    expect(services.files.downloadFile).toHaveBeenCalledTimes(expectedDownloadCount);
  },
);
