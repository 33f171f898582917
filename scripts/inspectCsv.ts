/**
 * Runs the app's CSV import with its automatic choices and prints the result as JSON.
 * Notices and refusals go to stderr; a refusal exits with 1.
 * Usage: npm run -s inspect-csv -- FILE
 */
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

import { importCsv } from "@/csv/read/importCsv";
import { getColumnName } from "@/csv/read/mappedColumns";
import { assertByteCount, CsvRefusalError } from "@/csv/read/refusal";
import type { Dataset } from "@/csv/types";
import { getChartType } from "@/projects/content";

function listPoints({ kind, series }: Dataset) {
  const hasCoordinates = kind === "points" || kind === "bins";
  return series.flatMap(({ name, points }) =>
    points.map(({ x, y, label, value, bin }) => ({
      x: hasCoordinates ? x : null,
      y: hasCoordinates ? y : null,
      label: label || null,
      value: kind === "categories" ? y : value,
      ...(bin && { binLow: bin.low, binHigh: bin.high }),
      ...(series.length > 1 && { series: name }),
    })),
  );
}

function readBytes(filePath: string): Uint8Array {
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new CsvRefusalError("unreadable");
  assertByteCount(stats.size);
  return readFileSync(filePath);
}

/** Returns the exit code. */
function inspectFile(filePath: string): number {
  const { table, mapping, result } = importCsv(readBytes(filePath));
  result.notices.forEach(({ text }) => console.error(text));
  if (!result.dataset) {
    console.error(result.problem);
    return 1;
  }
  console.log(
    JSON.stringify({
      chartType: getChartType(mapping.kind),
      columns: mapping.roles.map((role, index) => ({ name: getColumnName(table, index), role })),
      points: listPoints(result.dataset),
      skippedRowCount: result.skippedRowCount,
    }),
  );
  return 0;
}

const [fileArgument] = process.argv.slice(2);
if (!fileArgument) {
  console.error("Usage: npm run -s inspect-csv -- FILE");
  process.exit(2);
}
try {
  // npm runs a script in the package root, and passes the caller's directory as INIT_CWD.
  process.exitCode = inspectFile(path.resolve(process.env.INIT_CWD ?? ".", fileArgument));
} catch (error) {
  if (!(error instanceof CsvRefusalError)) throw error;
  console.error(`${error.title}. ${error.remedy}`);
  process.exitCode = 1;
}
