import type { Task } from "@/tasks/task";

/** One call of `Array.sort` on 100,000 items would block input, so runs are sorted and merged. */
const RUN_LENGTH = 1024;
const MERGE_STEP_LENGTH = 8192;

type Compare<Item> = (first: Item, second: Item) => number;

function* mergeRuns<Item>(
  first: Item[],
  second: Item[],
  compare: Compare<Item>,
): Task<Item[], never> {
  if (compare(first[first.length - 1], second[0]) <= 0) return first.concat(second);
  const merged: Item[] = [];
  let firstIndex = 0;
  let secondIndex = 0;
  while (firstIndex < first.length && secondIndex < second.length) {
    const isSecondNext = compare(first[firstIndex], second[secondIndex]) > 0;
    merged.push(isSecondNext ? second[secondIndex++] : first[firstIndex++]);
    if (merged.length % MERGE_STEP_LENGTH === 0) yield;
  }
  return merged.concat(first.slice(firstIndex), second.slice(secondIndex));
}

/** Returns a sorted copy of `items`. The sort is stable. */
export function* sortItems<Item>(
  items: readonly Item[],
  compare: Compare<Item>,
): Task<Item[], never> {
  yield;
  if (items.length <= RUN_LENGTH) return [...items].sort(compare);
  const middleIndex = Math.floor(items.length / 2);
  const first = yield* sortItems(items.slice(0, middleIndex), compare);
  const second = yield* sortItems(items.slice(middleIndex), compare);
  return yield* mergeRuns(first, second, compare);
}
