import { parseTimeCell } from "@/csv/read/timeCells";
import { parseDecimal, type DecimalSeparator } from "@/numbers/parseDecimal";

export type CellKind = "number" | "time" | "text" | "missing";

/** How people, spreadsheets and instruments write "no value". */
const MISSING_PATTERN =
  /^(?:|[-–—?.]+|n\/?a|n\.[ad]\.|[+-]?nan|null|none|[+-]?inf(?:inity)?|#[a-z/0]+[!?]|#n\/a)$/i;
/** A percent sign or a currency symbol, which a spreadsheet saves with a formatted number. */
const SYMBOL_PATTERN = /^([+\-−]?)[$€£¥₹]\s?|\s?[%$€£¥₹]$/;

/** Reads "45%" as 45 and "-$1,200" as -1200. Returns null unless the whole cell is a number. */
export function parseNumberCell(cell: string, decimalSeparator: DecimalSeparator): number | null {
  const value = parseDecimal(cell, decimalSeparator);
  if (value !== null || !SYMBOL_PATTERN.test(cell)) return value;
  return parseDecimal(cell.replace(SYMBOL_PATTERN, "$1"), decimalSeparator);
}

export function classifyCell(cell: string): CellKind {
  if (MISSING_PATTERN.test(cell)) return "missing";
  if (!/[\d０-９]/.test(cell)) return "text";
  if ((parseNumberCell(cell, ".") ?? parseNumberCell(cell, ",")) !== null) return "number";
  return parseTimeCell(cell, "dayFirst") || parseTimeCell(cell, "monthFirst") ? "time" : "text";
}

export function isValueKind(kind: CellKind | undefined): boolean {
  return kind === "number" || kind === "time";
}
