export interface Random {
  /** Returns a uniform number from `minimum` to `maximum`. */
  getUniform(minimum: number, maximum: number): number;
  /** Returns a uniform integer from `minimum` to `maximum`, inclusive. */
  getInteger(minimum: number, maximum: number): number;
  getBoolean(probability: number): boolean;
  pickItem<Item>(items: ArrayLike<Item>): Item;
}

/** Returns a 32-bit xorshift generator. `seed` must not be 0. */
export function createRandom(seed: number): Random {
  let state = Math.imul(seed, 0x9e3779b1);
  const getUniform = (minimum: number, maximum: number) => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return minimum + ((state >>> 0) / 2 ** 32) * (maximum - minimum);
  };
  const getInteger = (minimum: number, maximum: number) =>
    Math.floor(getUniform(minimum, maximum + 1));
  return {
    getUniform,
    getInteger,
    getBoolean: (probability) => getUniform(0, 1) < probability,
    pickItem: (items) => items[getInteger(0, items.length - 1)],
  };
}
