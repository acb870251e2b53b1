import { setTimeout } from 'node:timers/promises';

const DEFAULT_DELAY_MS = 5_000;
const MAX_DELAY_MS = 5 * 60_000;

/** Returns the delay in milliseconds that a `Retry-After` header requests, in seconds or as an HTTP date. */
export function parseRetryAfter(header: string | null, now: number): number {
  if (!header) return DEFAULT_DELAY_MS;
  const delay = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - now;
  return Number.isNaN(delay) ? DEFAULT_DELAY_MS : Math.max(delay, 0);
}

/** A pause shared by all workers, because a rate limit applies to the client rather than to one request. */
export class Throttle {
  private resumeAt = 0;

  /** True when the server asked for a pause too long to wait for. */
  get isBlocked(): boolean {
    return this.resumeAt - Date.now() > MAX_DELAY_MS;
  }

  pauseRequests(retryAfterHeader: string | null): void {
    const now = Date.now();
    this.resumeAt = Math.max(this.resumeAt, now + parseRetryAfter(retryAfterHeader, now));
  }

  async waitUntilResumed(): Promise<void> {
    while (Date.now() < this.resumeAt) {
      if (this.isBlocked) throw new Error(`rate limited until ${new Date(this.resumeAt).toISOString()}`);
      await setTimeout(this.resumeAt - Date.now());
    }
  }
}
