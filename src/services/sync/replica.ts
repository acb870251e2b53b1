import { listKeys, readJson, writeJson, type KeyValueStorage } from '@/lib/key-value-storage';
import type { SavedPlace, Visit, VisitRecord } from '@/lib/types';

const CURSOR_KEY = 'cursor';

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

  /** Stores the rows that are newer than the known ones, as replies can arrive out of order. Returns their count. */
  mergeRows(rows: readonly Row[]): number {
    const newerRows = rows.filter((row) => row.version > (this.rows.get(this.getId(row))?.version ?? 0));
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

  clearRows(): void {
    // The cursor goes first: after a kill halfway, the next sync then fetches every row again.
    this.storage.remove(CURSOR_KEY);
    this.visits.clearRows();
    this.saves.clearRows();
  }
}
