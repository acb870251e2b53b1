import { RetryingTask } from '../retrying-task';
import { pullChanges } from './pull';
import { findNextPhoto, findNextWrite, pushOperations } from './push';
import type { SyncContext } from './sync-context';

/** Keeps a `TravelStore` and the server equal. Photos have their own task, so a slow upload delays no other write. */
export class SyncEngine {
  private readonly writeTask: RetryingTask;
  private readonly photoTask: RetryingTask;
  private photoRun = Promise.resolve();

  constructor(private readonly context: SyncContext) {
    this.writeTask = new RetryingTask(() => this.exchangeChanges(), context.signal);
    this.photoTask = new RetryingTask(() => this.pushPhotos(), context.signal);
  }

  /** Resolves when this attempt ends. A failed attempt repeats by itself, with backoff. */
  async requestSync(): Promise<void> {
    await this.writeTask.requestRun();
    await this.photoRun;
  }

  private async exchangeChanges(): Promise<void> {
    const { context } = this;
    // Pulling first notices a restored server before new writes carry its version past the cursor.
    await pullChanges(context);
    const hasWrites = findNextWrite(context.store.getOutbox().operations) !== undefined;
    await pushOperations(context, findNextWrite);
    this.photoRun = this.photoTask.requestRun();
    if (hasWrites && !context.signal.aborted) await pullChanges(context);
  }

  private async pushPhotos(): Promise<void> {
    // Only a pull can reset the replica. It requests this task again afterwards.
    if (this.context.store.replica.isResetRequired()) void this.writeTask.requestRun();
    else await pushOperations(this.context, findNextPhoto);
  }
}
