import createClient, { type Client } from 'openapi-fetch';

import type { Problem } from '@/lib/types';

import { ApiError } from './api-error';
import type { paths } from './schema.generated';

export const REQUEST_TIMEOUT_MS = 15_000;
export const FILE_TRANSFER_TIMEOUT_MS = 120_000;

export type ApiClient = Client<paths>;

interface ApiClientOptions {
  baseUrl: string;
  fetch: (request: Request, init: { signal: AbortSignal }) => Promise<Response>;
  getSessionToken: () => string | null;
  /** Called when the server refuses the current session token. */
  onUnauthorized: () => void;
  /** Called after each request with whether our server answered it. */
  onReachabilityChange: (isReachable: boolean) => void;
}

function getTimeoutMs(request: Request): number {
  const isUpload = request.method === 'POST' && new URL(request.url).pathname.endsWith('/photo');
  return isUpload ? FILE_TRANSFER_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
}

/** Our server answers with JSON, a problem document or no body; a captive portal or a proxy's error page does not. */
function isApiResponse({ ok, status, headers }: Response): boolean {
  if (status === 204 || status === 304) return true;
  return headers.get('Content-Type')?.startsWith(ok ? 'application/json' : 'application/problem+json') ?? false;
}

/** Reads the whole body, so that a connection lost halfway through it fails here and not in the caller. */
async function bufferApiResponse(response: Response): Promise<Response> {
  const { status, headers } = response;
  if (!isApiResponse(response)) throw new Error(`the reply with status ${status} is not from the API`);
  const body = await response.text();
  // A gateway can answer with a problem document too, but only ours has a code.
  if (status >= 400 && !(JSON.parse(body) as Partial<Problem>).code) {
    throw new Error(`the problem with status ${status} has no code`);
  }
  return new Response(body || null, { status, headers });
}

/** Aborting is not enough: on Android, Expo's `Response.text()` never settles once its connection has failed. */
function runWithTimeout<Result>(timeoutMs: number, work: (signal: AbortSignal) => Promise<Result>): Promise<Result> {
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new Error(`no complete reply within ${timeoutMs} ms`));
      controller.abort();
    }, timeoutMs);
    void work(controller.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Creates a client whose calls resolve only for a 2xx or 304 reply of our server, and otherwise throw `ApiError`. */
export function createApiClient(options: ApiClientOptions): ApiClient {
  async function fetchWholeResponse(request: Request): Promise<Response> {
    try {
      const response = await runWithTimeout(getTimeoutMs(request), async (signal) =>
        bufferApiResponse(await options.fetch(request, { signal })),
      );
      options.onReachabilityChange(true);
      return response;
    } catch (error) {
      options.onReachabilityChange(false);
      throw new ApiError(`${request.method} ${new URL(request.url).pathname} failed: ${String(error)}`);
    }
  }

  async function sendRequest(request: Request): Promise<Response> {
    const sessionToken = options.getSessionToken();
    if (sessionToken) request.headers.set('Authorization', `Bearer ${sessionToken}`);

    const response = await fetchWholeResponse(request);
    if (response.ok || response.status === 304) return response;

    // A late 401 for an earlier session must not end the current one.
    if (response.status === 401 && sessionToken && sessionToken === options.getSessionToken()) options.onUnauthorized();
    const problem = (await response.json()) as Problem;
    throw new ApiError(problem.detail, problem, Number(response.headers.get('Retry-After')) || 0);
  }

  return createClient<paths>({ baseUrl: options.baseUrl, fetch: sendRequest });
}

/** Awaits an API call that answers with a JSON body, and returns that body. */
export async function readBody<Body>(call: Promise<{ data?: Body; response: Response }>): Promise<Body> {
  const { data, response } = await call;
  if (data === undefined) throw new ApiError(`Expected a body in the reply with status ${response.status}`);
  return data;
}
