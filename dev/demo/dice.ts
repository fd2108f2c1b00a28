const MODULUS = 2 ** 31 - 1;

export interface Dice {
  /** A whole number from `min` to `max`, both included. */
  between(min: number, max: number): number;
  oneIn(count: number): boolean;
  /** `count` of the items, in the order that they had. */
  some<Item>(items: Item[], count: number): Item[];
}

/** The same seed gives the same throws (Park and Miller's generator), so the demo is repeatable. */
export function createDice(seed: number): Dice {
  let state = seed;

  function between(min: number, max: number): number {
    state = (state * 48_271) % MODULUS;
    return min + (state % (max - min + 1));
  }

  return {
    between,
    oneIn: count => between(1, count) === 1,
    some(items, count) {
      const kept = [...items];
      while (kept.length > count) {
        kept.splice(between(0, kept.length - 1), 1);
      }
      return kept;
    },
  };
}
