import type { Task } from "@/tasks/task";

/** About 2 to 10 ms of per-pixel work in an interpreter. */
const PIXELS_PER_CHUNK = 16_384;

/** Calls `processChunk` on consecutive row ranges (`endRow` is exclusive), yielding after each. */
export function* processRows(
  { width, height }: { readonly width: number; readonly height: number },
  processChunk: (startRow: number, endRow: number) => void,
): Task<void> {
  const chunkRowCount = Math.ceil(PIXELS_PER_CHUNK / Math.max(1, width));
  for (let startRow = 0; startRow < height; startRow += chunkRowCount) {
    processChunk(startRow, Math.min(height, startRow + chunkRowCount));
    yield;
  }
}
