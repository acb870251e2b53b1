/** Returns the next number of a deterministic sequence, in [`min`, `max`). */
export type Random = (min: number, max: number) => number;

/** An FNV-1a hash of `seed` feeds a SplitMix32 sequence, so a place looks the same on every device. */
export function createRandom(seed: string): Random {
  let state = 0x811c9dc5;
  for (let index = 0; index < seed.length; index++) {
    state = Math.imul(state ^ seed.charCodeAt(index), 0x01000193);
  }
  return (min, max) => {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97);
    return min + (((bits ^ (bits >>> 15)) >>> 0) / 2 ** 32) * (max - min);
  };
}

export function pickItem<Item>(items: readonly [Item, ...Item[]], random: Random): Item {
  return items[Math.floor(random(0, items.length))] ?? items[0];
}

const VARIANT_COUNT = 6;

/** Returns a picker among a few lazily built results of `createVariant`, so list rows share scenery geometry. */
export function memoizeVariants<Variant>(createVariant: (random: Random) => Variant): (random: Random) => Variant {
  const variants: Variant[] = [];
  return (random) => {
    const index = Math.floor(random(0, VARIANT_COUNT));
    return (variants[index] ??= createVariant(createRandom(`variant:${index}`)));
  };
}
