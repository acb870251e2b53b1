import { API_URL } from '@/services/api/api';
import { REQUEST_TIMEOUT_MS } from '@/services/api/create-api-client';

/** Calls one of the dev server's routes, which the generated client does not know. */
export async function postDevRoute<Reply>(route: `/dev/${string}`, body: object): Promise<Reply> {
  const response = await fetch(API_URL + route, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`POST ${route} failed with status ${response.status}`);
  return (await response.json()) as Reply;
}
