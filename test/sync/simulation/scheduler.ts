/** Decides from a seed which waiting operation continues next, so that every run can be repeated. */
export function createScheduler(seed: number) {
  let state = seed;
  const waitingSteps: (() => void)[] = [];

  /** Mulberry32. */
  function getRandom(): number {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), 1 | state);
    bits = (bits + Math.imul(bits ^ (bits >>> 7), 61 | bits)) ^ bits;
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  const getIndex = (length: number) => Math.floor(getRandom() * length);

  return {
    getIndex,
    hasChance: (probability: number) => getRandom() < probability,
    pickItem: <Item>(items: readonly Item[]): Item => items[getIndex(items.length)],
    waitForTurn: () => new Promise<void>((resolve) => waitingSteps.push(resolve)),
    hasWaitingStep: () => waitingSteps.length > 0,
    resumeRandomStep: () => waitingSteps.splice(getIndex(waitingSteps.length), 1)[0]?.(),
    flushPromises: () => new Promise((resolve) => setImmediate(resolve)),
  };
}

export type Scheduler = ReturnType<typeof createScheduler>;
