import { ApiError } from './api/api-error';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Exponential backoff with jitter, so that devices do not all return at once after an outage. */
export function computeRetryDelayMs(failureCount: number): number {
  const ceiling = Math.min(MAX_RETRY_DELAY_MS, INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1));
  return ceiling * (0.5 + Math.random() / 2);
}

/** Runs `work` on request, never twice at once, and again with backoff until it succeeds or `signal` aborts. */
export class RetryingTask {
  private activeRun: Promise<void> | null = null;
  private isRequested = false;
  private failureCount = 0;
  private isRateLimited = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly work: () => Promise<void>,
    private readonly signal: AbortSignal,
  ) {
    signal.addEventListener('abort', () => clearTimeout(this.retryTimer));
  }

  /** Starts a run now, skipping any backoff but not a Retry-After. Resolves when it ends, even in failure. */
  requestRun(): Promise<void> {
    this.isRequested = true;
    // The run starts in a microtask, so `work` can request another one without re-entering itself.
    this.activeRun ??= Promise.resolve().then(() => this.runWhileRequested());
    return this.activeRun;
  }

  private async runWhileRequested(): Promise<void> {
    while (this.isRequested && !this.isRateLimited && !this.signal.aborted) {
      this.isRequested = false;
      clearTimeout(this.retryTimer);
      try {
        await this.work();
        this.failureCount = 0;
      } catch (error) {
        this.scheduleRetry(error);
      }
    }
    this.activeRun = null;
  }

  private scheduleRetry(error: unknown): void {
    if (this.signal.aborted) return;
    this.failureCount += 1;
    const retryAfterMs = error instanceof ApiError ? error.retryAfterSeconds * 1000 : 0;
    this.isRateLimited = retryAfterMs > 0;
    this.retryTimer = setTimeout(
      () => {
        this.isRateLimited = false;
        void this.requestRun();
      },
      Math.max(retryAfterMs, computeRetryDelayMs(this.failureCount)),
    );
  }
}
