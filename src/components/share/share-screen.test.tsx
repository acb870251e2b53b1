import { screen } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { buildUser, buildVisit } from '../../../test-support/builders';
import { pressButton } from '../../../test-support/press-button';
import { advanceTime, renderApp } from '../../../test-support/render-app';

jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(async () => 'file:///capture.png'),
  releaseCapture: jest.fn(),
}));

const SHARE_LINK = { token: 'token', url: 'https://api.vikha.test/s/token' };
const LINK_API = {
  'POST /share-links': () => SHARE_LINK,
  'DELETE /share-links/token': () => new Response(null, { status: 204 }),
};

function hasQrCode() {
  return screen.queryByRole('img', { name: 'QR code of your public link' }) !== null;
}

test('asks a guest to sign in', async () => {
  await renderApp('/share');

  expect(screen.getByText('Sign in to share your progress')).toBeVisible();
});

test('shows counts and collection titles, but no place, date, note or e-mail address', async () => {
  await renderApp('/share', { user: buildUser(), visits: [buildVisit('bayon', { note: 'Faces everywhere' })] });

  for (const text of ['1 place visited', 'The Khmer Empire', '1/3']) expect(screen.getByText(text)).toBeVisible();
  expect(screen.queryAllByText(/Bayon|2025|Faces|traveller/, { includeHiddenElements: true })).toEqual([]);
});

test('leads from the public name to its editor', async () => {
  const { getPathname } = await renderApp('/share', { user: buildUser({ displayName: 'Wayfarer' }) });

  await pressButton(/Wayfarer/);

  expect(getPathname()).toBe('/settings/name');
});

describe('public link', () => {
  test('is created, shared and put on the card', async () => {
    const { services } = await renderApp('/share', { user: buildUser(), api: LINK_API });
    expect(hasQrCode()).toBe(false);

    await pressButton('Share public link');

    expect(services.sharing.shareLink).toHaveBeenCalledWith(SHARE_LINK.url, 'My travel passport on Vikha');
    expect(hasQrCode()).toBe(true);
  });

  test('is shared offline once it exists', async () => {
    const { services } = await renderApp('/share', { user: buildUser({ shareLink: SHARE_LINK }) });

    await pressButton('Share public link');

    expect(services.sharing.shareLink).toHaveBeenCalledWith(SHARE_LINK.url, expect.any(String));
  });

  test('cannot be created offline', async () => {
    await renderApp('/share', { user: buildUser() });

    await pressButton('Share public link');

    expect(await screen.findByText(/^No connection/)).toBeVisible();
  });

  test('stays when the confirmation to revoke it is cancelled', async () => {
    const services = { dialogs: { requestConfirmation: async () => false } };
    await renderApp('/share', { user: buildUser({ shareLink: SHARE_LINK }), api: LINK_API, services });

    await pressButton('Revoke link');

    expect(hasQrCode()).toBe(true);
  });

  test('is reported as still public, and not revoked later, when revoking fails offline', async () => {
    const { mockFetch } = await renderApp('/share', { user: buildUser({ shareLink: SHARE_LINK }) });

    await pressButton('Revoke link');
    await advanceTime(120_000);

    expect(screen.getByText(/^The link may still be public/)).toBeVisible();
    expect(hasQrCode()).toBe(true);
    expect(mockFetch.mock.calls.filter(([request]) => request.method === 'DELETE')).toHaveLength(1);
  });

  test.each([
    ['Share public link', null, SHARE_LINK],
    ['Revoke link', SHARE_LINK, null],
  ])(
    'ends as "%s" left it when an earlier profile request answers late',
    async (buttonName, shareLink, expectedLink) => {
      const user = buildUser({ shareLink });
      const readProfile = jest
        .fn(async () => ({ ...user, shareLink: expectedLink }))
        .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 5000, user)));
      await renderApp('/share', { user, api: { ...LINK_API, 'GET /me': readProfile } });

      await pressButton(buttonName);
      await advanceTime(5000);

      expect(hasQrCode()).toBe(expectedLink !== null);
    },
  );
});

describe('image', () => {
  test.each([2, 3])('is captured at 1080 x 1440 pixels at pixel ratio %i', async (pixelRatio) => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);
    await renderApp('/share', { user: buildUser() });

    await pressButton('Share image');

    const { width, height } = jest.mocked(captureRef).mock.lastCall[1];
    const nativeScale = Platform.select({ ios: pixelRatio, android: 1 });
    expect([width * nativeScale, height * nativeScale]).toEqual([1080, 1440]);
  });

  test('is shared without creating a public link', async () => {
    const { services } = await renderApp('/share', { user: buildUser(), api: LINK_API });

    await pressButton('Share image');

    expect(services.sharing.shareFile).toHaveBeenCalledTimes(1);
    expect(hasQrCode()).toBe(false);
  });

  test('reports a failed capture', async () => {
    jest.mocked(captureRef).mockRejectedValueOnce(new Error('The view cannot be captured'));
    await renderApp('/share', { user: buildUser() });

    await pressButton('Share image');

    expect(await screen.findByText(/^Something went wrong/)).toBeVisible();
  });
});
