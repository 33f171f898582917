import { buildDataset } from "@/csv/read/buildDataset";
import { decodeText } from "@/csv/read/decodeText";
import { detectMapping } from "@/csv/read/detectMapping";
import { readTable } from "@/csv/read/readTable";
import { runTaskSync } from "@/tasks/task";

/** Runs every stage of the import with its automatic choices. Throws `CsvRefusalError`. */
export function importCsv(bytes: Uint8Array) {
  const table = runTaskSync(readTable(runTaskSync(decodeText(bytes))));
  const mapping = detectMapping(table);
  return { table, mapping, result: runTaskSync(buildDataset(table, mapping)) };
}
