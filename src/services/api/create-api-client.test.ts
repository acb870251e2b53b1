import { createJsonResponse, createProblemResponse } from '../../../test-support/mock-api';
import { ApiError, getRefusal } from './api-error';
import { createApiClient } from './create-api-client';

function createClient(getReply: () => unknown) {
  const options = {
    baseUrl: 'https://api.vikha.test',
    fetch: jest.fn(async () => getReply()),
    getSessionToken: jest.fn(() => 'first-token'),
    onUnauthorized: jest.fn(),
    onReachabilityChange: jest.fn(),
  };
  return { ...options, api: createApiClient(options) };
}

function captureError({ api }: ReturnType<typeof createClient>) {
  return api.GET('/me').catch((error) => error);
}

function createPendingPromise() {
  return new Promise(() => undefined);
}

beforeEach(() => jest.useFakeTimers());

test('sends the session token', async () => {
  const { api, fetch } = createClient(() => createJsonResponse({}));

  await api.GET('/me');

  expect(fetch.mock.lastCall[0].headers.get('Authorization')).toBe('Bearer first-token');
});

test('aborts a request after 15 s', async () => {
  const client = createClient(createPendingPromise);
  const error = captureError(client);

  await jest.advanceTimersByTimeAsync(14_999);
  const { signal } = client.fetch.mock.lastCall[1];
  expect(signal.aborted).toBe(false);
  await jest.advanceTimersByTimeAsync(1);

  expect(signal.aborted).toBe(true);
  expect(await error).toBeInstanceOf(ApiError);
});

test('times out when the body never settles, even after the abort', async () => {
  const error = captureError(createClient(() => Object.assign(createJsonResponse({}), { text: createPendingPromise })));

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await error).toBeInstanceOf(ApiError);
});

test('gives a photo upload 120 s', async () => {
  const onError = jest.fn();
  const { api } = createClient(createPendingPromise);
  api.POST('/visits/{id}/photo', { params: { path: { id: 'visit' } } }).catch(onError);

  await jest.advanceTimersByTimeAsync(119_999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onError).toHaveBeenCalled();
});

test('reports a 401 for the current session', async () => {
  const client = createClient(() => createProblemResponse(401, 'unauthorized'));

  await captureError(client);

  expect(client.onUnauthorized).toHaveBeenCalledTimes(1);
});

test('ignores a 401 for an earlier session', async () => {
  const client = createClient(() => createProblemResponse(401, 'unauthorized'));
  client.getSessionToken.mockReturnValueOnce('first-token').mockReturnValue('second-token');

  await captureError(client);

  expect(client.onUnauthorized).not.toHaveBeenCalled();
});

test.each([200, 401, 403, 511])('treats a captive portal page with status %i as no reply', async (status) => {
  const client = createClient(() => new Response('<html>', { status, headers: { 'Content-Type': 'text/html' } }));

  expect(await captureError(client)).toMatchObject({ name: 'ApiError', problem: null });
  expect(client.onReachabilityChange).toHaveBeenLastCalledWith(false);
  expect(client.onUnauthorized).not.toHaveBeenCalled();
});

test('treats a problem without a code as no reply', async () => {
  const error = await captureError(createClient(() => createProblemResponse(404, undefined)));

  expect(error).toMatchObject({ name: 'ApiError', problem: null });
});

test.each([401, 408, 429, 500, 503])('does not take status %i for a refusal', async (status) => {
  const error = await captureError(createClient(() => createProblemResponse(status, 'unavailable')));

  expect(error.problem.status).toBe(status);
  expect(getRefusal(error)).toBeNull();
});

test('takes any other 4xx for a refusal', async () => {
  const error = await captureError(createClient(() => createProblemResponse(422, 'date_in_future')));

  expect(getRefusal(error)).toMatchObject({ code: 'date_in_future' });
});

test('passes on Retry-After', async () => {
  const client = createClient(() => createProblemResponse(429, 'rate_limited', {}, { 'Retry-After': '30' }));

  expect(await captureError(client)).toMatchObject({ retryAfterSeconds: 30 });
});
