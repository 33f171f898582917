import { parseTimeCell } from "@/csv/read/timeCells";
import { parseDecimal, type DecimalSeparator } from "@/numbers/parseDecimal";

export type CellKind = "number" | "time" | "text" | "missing";

/** How people, spreadsheets and instruments write "no value". */
const MISSING_PATTERN =
  /^(?:|[-–—?.]+|n\/?a|n\.[ad]\.|[+-]?nan|null|none|[+-]?inf(?:inity)?|#[a-z/0]+[!?]|#n\/a)$/i;
/** A percent sign or a currency symbol, which a spreadsheet saves with a formatted number. */
const SYMBOL_PATTERN = /^([+\-−]?)[$€£¥₹]\s*|\s?[%$€£¥₹]$/;
/** A negative amount in a spreadsheet's currency and accounting formats: "($300)" or "$ (300)". */
const NEGATIVE_AMOUNT_PATTERN = /^(?:\([$€£¥₹]\s*|[$€£¥₹]\s*\()([\d.,]+)\)$/;
/** The exponents of Fortran, "1.5D-06", and of Mathematica, "1.5*^-6". */
const FOREIGN_EXPONENT_PATTERN = /^([+-]?\d*\.\d*)(?:[dD](?=[+-])|\*\^)([+-]?\d+)$/;

/** Reads "45%" as 45 and "-$1,200" as -1200. Returns null unless the whole cell is a number. */
export function parseNumberCell(cell: string, decimalSeparator: DecimalSeparator): number | null {
  const value = parseDecimal(cell, decimalSeparator);
  if (value !== null) return value;
  const plainText = cell
    .replace(NEGATIVE_AMOUNT_PATTERN, "-$1")
    .replace(FOREIGN_EXPONENT_PATTERN, "$1e$2")
    .replace(SYMBOL_PATTERN, "$1");
  return plainText === cell ? null : parseDecimal(plainText, decimalSeparator);
}

/** Reads a cell before its column's decimal separator is known. */
export function parseAnyNumberCell(cell: string): number | null {
  return parseNumberCell(cell, ".") ?? parseNumberCell(cell, ",");
}

export function classifyCell(cell: string): CellKind {
  if (MISSING_PATTERN.test(cell)) return "missing";
  if (!/[\d０-９]/.test(cell)) return "text";
  if (parseAnyNumberCell(cell) !== null) return "number";
  return parseTimeCell(cell, "dayFirst") || parseTimeCell(cell, "monthFirst") ? "time" : "text";
}

export function isValueKind(kind: CellKind | undefined): boolean {
  return kind === "number" || kind === "time";
}
