import { createHash } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';

import { createProblemResponse } from '../../../test-support/mock-api';
import { pressButton } from '../../../test-support/press-button';
import { advanceTime, renderApp } from '../../../test-support/render-app';
import { createSignInApi, prepareSignIn, readRequestBodies, submitAddress } from '../../../test-support/sign-in';

beforeEach(prepareSignIn);

async function enterCode(code: string) {
  fireEvent.changeText(screen.getByLabelText('Or enter the code from the e-mail'), code);
  await advanceTime(10);
}

async function openInbox(overrides = {}) {
  const api = createSignInApi(overrides);
  const app = await renderApp('/sign-in', { api });
  await submitAddress();
  return { ...app, api };
}

test('submits a complete code with the verifier of the challenge', async () => {
  const { api, services } = await openInbox();

  await enterCode('ab2d-ef4h');

  const [{ codeChallenge }] = await readRequestBodies(api['POST /auth/request-link']);
  const [{ codeVerifier }] = await readRequestBodies(api['POST /auth/verify-link']);
  expect(codeVerifier).toMatch(/^[\w-]{43}$/);
  expect(createHash('sha256').update(codeVerifier).digest('base64url')).toBe(codeChallenge);
  expect(services.secureStorage.getItem('sessionToken')).toBe('new-token');
});

test('spends no attempt on an incomplete code', async () => {
  const { api } = await openInbox();

  await enterCode('AB2D');
  await pressButton('Sign in with code');

  expect(screen.getByText('The code has 8 letters and digits')).toBeVisible();
  expect(api['POST /auth/verify-link']).not.toHaveBeenCalled();
});

test.each([
  ['code_invalid', 'That code is wrong or has expired.'],
  ['too_many_attempts', 'Too many wrong codes. Ask for a new e-mail.'],
])('explains %s beside the code', async (problemCode, expectedText) => {
  await openInbox({ 'POST /auth/verify-link': () => createProblemResponse(400, problemCode) });

  await enterCode('AB2DEF4H');

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test.each([
  [/^Enter an e-mail address like/, () => createProblemResponse(422, 'invalid_email')],
  [/^Too many attempts/, () => createProblemResponse(429, 'rate_limited')],
  [/^No connection/, undefined],
])('keeps the address and shows %s', async (expectedText, handler) => {
  await renderApp('/sign-in', { api: { 'POST /auth/request-link': handler } });

  await submitAddress('name@example');

  expect(await screen.findByText(expectedText)).toBeVisible();
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('name@example');
});

test('resends after a delay with the same challenge, so that the first link stays valid', async () => {
  const { api } = await openInbox();
  expect(screen.getByRole('button', { name: 'Resend in 30 s' })).toBeDisabled();

  await advanceTime(31_000);
  await pressButton('Resend e-mail');

  const [firstBody, secondBody] = await readRequestBodies(api['POST /auth/request-link']);
  expect(secondBody).toEqual(firstBody);
  expect(await screen.findByText('A new e-mail is on its way.')).toBeVisible();
});

test('sends to a corrected address', async () => {
  await openInbox();

  await pressButton('Change address');
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('traveller@example.com');
  await submitAddress('walker@example.com');

  expect(screen.getByText('walker@example.com')).toBeVisible();
});

test.each([
  [14, 'Check your inbox'],
  [16, 'Start your passport'],
])('reopened %i minutes after the e-mail, starts at "%s"', async (minuteCount, expectedHeading) => {
  await renderApp('/settings', { api: createSignInApi() });
  await pressButton('Sign in');
  await submitAddress();
  await pressButton('Close');

  jest.setSystemTime(Date.now() + minuteCount * 60_000);
  await pressButton('Sign in');

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeVisible();
});
