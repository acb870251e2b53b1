import { readJson, writeJson } from '@/lib/key-value-storage';
import { openAccountStorage } from '@/store/storage';

const RECEIPTS_KEY = 'receipts';

/** Lists the receipts of `userId` that the server has neither accepted nor refused, oldest first. */
export function listQueuedReceipts(userId: string): string[] {
  return readJson<string[]>(openAccountStorage(userId), RECEIPTS_KEY) ?? [];
}

export function enqueueReceipts(userId: string, receipts: string[]): void {
  writeJson(openAccountStorage(userId), RECEIPTS_KEY, [...new Set([...listQueuedReceipts(userId), ...receipts])]);
}

export function dequeueReceipt(userId: string, receipt: string): void {
  const remainingReceipts = listQueuedReceipts(userId).filter((queued) => queued !== receipt);
  writeJson(openAccountStorage(userId), RECEIPTS_KEY, remainingReceipts);
}
