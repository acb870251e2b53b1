import { listKeys, readJson, writeJson, type KeyValueStorage } from '@/lib/key-value-storage';
import type { SavedPlace, Visit, VisitRecord } from '@/lib/types';

const CURSOR_KEY = 'cursor';
/** Ahead of any server, which therefore answers with `reset` and all its rows. */
const RESET_CURSOR = Number.MAX_SAFE_INTEGER;

export function isLiveVisit(record: VisitRecord | undefined): record is Visit {
  return record !== undefined && !record.deleted;
}

/** Versioned rows, stored one per key so that a write costs the same however many rows exist. */
class RowTable<Row extends { version: number }> {
  readonly rows = new Map<string, Row>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
    private readonly getId: (row: Row) => string,
  ) {
    for (const key of listKeys(storage, keyPrefix)) {
      const row = readJson<Row>(storage, key);
      if (row) this.rows.set(getId(row), row);
    }
  }

  /** Returns the version of the stored copy of `row`, or 0 without one. */
  getStoredVersion(row: Row): number {
    return this.rows.get(this.getId(row))?.version ?? 0;
  }

  /** Stores the rows that are newer than the known ones, as replies can arrive out of order. Returns their count. */
  mergeRows(rows: readonly Row[]): number {
    const newerRows = rows.filter((row) => row.version > this.getStoredVersion(row));
    for (const row of newerRows) {
      writeJson(this.storage, this.keyPrefix + this.getId(row), row);
      this.rows.set(this.getId(row), row);
    }
    return newerRows.length;
  }

  clearRows(): void {
    for (const id of this.rows.keys()) this.storage.remove(this.keyPrefix + id);
    this.rows.clear();
  }
}

/** This device's copy of one account's rows on the server, tombstones included. */
export class Replica {
  readonly visits: RowTable<VisitRecord>;
  readonly saves: RowTable<SavedPlace>;

  constructor(private readonly storage: KeyValueStorage) {
    this.visits = new RowTable<VisitRecord>(storage, 'visit:', (visit) => visit.id);
    this.saves = new RowTable<SavedPlace>(storage, 'save:', (save) => save.placeId);
  }

  getCursor(): number {
    return readJson<number>(this.storage, CURSOR_KEY) ?? 0;
  }

  setCursor(cursor: number): void {
    writeJson(this.storage, CURSOR_KEY, cursor);
  }

  getLatestVersion(): number {
    const rows = [...this.visits.rows.values(), ...this.saves.rows.values()];
    return rows.reduce((latestVersion, row) => Math.max(latestVersion, row.version), 0);
  }

  /** Whether a pull has completed since the sign-in. */
  hasCursor(): boolean {
    return this.storage.getString(CURSOR_KEY) !== undefined;
  }

  /** Makes the next pull fetch every row. A required reset does that too, and stays required. */
  clearCursor(): void {
    if (!this.isResetRequired()) this.storage.remove(CURSOR_KEY);
  }

  /** Records that the server has lost versions that these rows have. The next `setCursor` ends this state. */
  requireReset(): void {
    this.setCursor(RESET_CURSOR);
  }

  isResetRequired(): boolean {
    return this.getCursor() === RESET_CURSOR;
  }

  clearRows(): void {
    // The cursor goes first: after a kill halfway, the next sync then fetches every row again.
    this.clearCursor();
    this.visits.clearRows();
    this.saves.clearRows();
  }
}
