import { createHash } from 'node:crypto';

/** A deterministic source of random values. */
export class SeededRandom {
  private drawCount = 0;

  constructor(private readonly seed: number) {}

  /** Returns a number in [0, 1). */
  drawNumber(): number {
    return this.drawBytes().readUInt32BE() / 2 ** 32;
  }

  /** Returns an integer in [0, `limit`). */
  drawInteger(limit: number): number {
    return Math.floor(this.drawNumber() * limit);
  }

  drawBoolean(probability: number): boolean {
    return this.drawNumber() < probability;
  }

  drawUuid(): string {
    return this.drawBytes()
      .toString('hex', 0, 16)
      .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.drawInteger(items.length)];
  }

  /** Picks a key of `weights`, each in proportion to its value. */
  pickWeighted<Key extends string>(weights: Record<Key, number>): Key {
    return this.pickItem(Object.entries<number>(weights).flatMap(([key, weight]) => Array(weight).fill(key)));
  }

  private drawBytes(): Buffer {
    this.drawCount += 1;
    return createHash('sha256').update(`${this.seed}:${this.drawCount}`).digest();
  }
}
