import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';

/** A request in flight. It has a `response` once the server has handled it. */
export interface Exchange {
  label: string;
  request: Request;
  response?: Response;
  /** Whether the sender has stopped waiting, by a timeout or a kill. */
  isAbandoned: () => boolean;
  resolve: (response: Response) => void;
  reject: (error: Error) => void;
}

/** Uses node:http because Node's `fetch` runs on the global timers, which the simulation replaces. */
export async function sendRequest(request: Request): Promise<Response> {
  const body = Buffer.from(await request.arrayBuffer());
  const headers = { ...Object.fromEntries(request.headers), 'content-length': body.length };
  const [reply] = await once(http.request(request.url, { method: request.method, headers }).end(body), 'response');
  return new Response((await text(reply)) || null, { status: reply.statusCode, headers: reply.headers });
}

function createProblem(status: number, code: string | undefined, headers = {}): Response {
  return Response.json(
    { status, code },
    { status, headers: { 'Content-Type': 'application/problem+json', ...headers } },
  );
}

function createPortalPage(status: number): Response {
  return new Response('<h1>Hotel Wi-Fi</h1>', { status, headers: { 'Content-Type': 'text/html' } });
}

/** Each fault ends an exchange, before or after the server has handled its request. */
export const NETWORK_FAULTS: Record<string, (exchange: Exchange) => void> = {
  connectionLoss: ({ reject }) => reject(new TypeError('Network request failed')),
  timeout: () => undefined,
  rateLimit: ({ resolve }) => resolve(createProblem(429, 'rate_limited', { 'Retry-After': '5' })),
  serverError: ({ resolve }) => resolve(createProblem(500, 'internal')),
  gatewayProblem: ({ resolve }) => resolve(createProblem(404, undefined)),
  portalPage: ({ resolve }) => resolve(createPortalPage(200)),
  portalRefusal: ({ resolve }) => resolve(createPortalPage(403)),
  portalJson: ({ resolve }) => resolve(Response.json({ captive: true })),
  portalNoContent: ({ resolve }) => resolve(new Response(null, { status: 204 })),
};
