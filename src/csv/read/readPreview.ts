import { decodeText } from "@/csv/read/decodeText";
import { readTable } from "@/csv/read/readTable";
import { CsvRefusalError } from "@/csv/read/refusal";
import type { CsvTable, TableOptions } from "@/csv/types";
import type { Task } from "@/tasks/task";

const PREVIEW_BYTE_COUNT = 32_768;

/**
 * Reads the first lines of a large file, for a preview that does not wait for the rest. Returns
 * null for a small file, and for lines that are no table by themselves: the full read decides.
 */
export function* readPreview(bytes: Uint8Array, options: TableOptions): Task<CsvTable | null> {
  if (bytes.length <= PREVIEW_BYTE_COUNT) return null;
  const leadingBytes = bytes.subarray(0, PREVIEW_BYTE_COUNT);
  const lineEnds = ["\n", "\r"].map((lineEnd) => leadingBytes.lastIndexOf(lineEnd.charCodeAt(0)));
  const lines = leadingBytes.subarray(0, Math.max(lineEnds[0], lineEnds[1]) + 1);
  try {
    return yield* readTable(yield* decodeText(lines), options);
  } catch (error) {
    if (error instanceof CsvRefusalError) return null;
    throw error;
  }
}
