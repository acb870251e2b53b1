export type ApiHandlers = Record<string, (request: Request) => unknown>;

export function createJsonResponse(body: unknown, headers: Record<string, string> = {}) {
  return new Response(JSON.stringify(body), { headers: { 'Content-Type': 'application/json', ...headers } });
}

export function createProblemResponse(status: number, code: string, fields = {}, headers = {}) {
  const body = JSON.stringify({ status, code, detail: code, ...fields });
  return new Response(body, { status, headers: { 'Content-Type': 'application/problem+json', ...headers } });
}

/**
 * Creates a `fetch` that answers from `handlers`, keyed like "GET /catalog". A handler returns a `Response` or a JSON
 * body. A request without a handler fails as it would offline.
 */
export function createMockFetch(handlers: ApiHandlers) {
  return jest.fn(async (request: Request) => {
    const handler = handlers[`${request.method} ${new URL(request.url).pathname}`];
    if (!handler) throw new TypeError('Network request failed');
    const reply = await handler(request);
    return reply instanceof Response ? reply : createJsonResponse(reply);
  });
}
