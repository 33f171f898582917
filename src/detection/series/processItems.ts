import type { Task } from "@/tasks/task";

/** Calls `processItem` on each of `items` in order, yielding after every `chunkSize` of them. */
export function* processItems<Item>(
  items: ArrayLike<Item>,
  chunkSize: number,
  processItem: (item: Item, index: number) => void,
): Task<void> {
  const processChunk = (start: number, end: number) => {
    for (let index = start; index < end; index++) processItem(items[index], index);
  };
  for (let start = 0; start < items.length; start += chunkSize) {
    processChunk(start, Math.min(items.length, start + chunkSize));
    yield;
  }
}
