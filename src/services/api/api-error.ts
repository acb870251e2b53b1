import type { Problem } from '@/lib/types';

/** A failed API call. */
export class ApiError extends Error {
  constructor(
    message: string,
    /** The server's verdict. Null when no reply came, or when the reply was not our server's, as behind a captive portal. */
    readonly problem: Problem | null = null,
    readonly retryAfterSeconds = 0,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

/** Statuses below 500 that say nothing about the request's content. */
const RETRYABLE_STATUSES = [401, 408, 429];

/** Returns the server's final refusal of a request, or null when sending it again later may succeed. */
export function getRefusal(error: unknown): Problem | null {
  const problem = error instanceof ApiError ? error.problem : null;
  return problem && problem.status < 500 && !RETRYABLE_STATUSES.includes(problem.status) ? problem : null;
}
