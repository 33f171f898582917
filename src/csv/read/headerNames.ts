/** Recognizes the rows near a header that are not plain names: units, years and column numbers. */
import { classifyCell, isValueKind, parseAnyNumberCell } from "@/csv/read/cells";
import type { Row } from "@/csv/types";

const SI_UNIT = "[pnµμumcdkMG]?(?:m|s|g|l|L|A|V|W|J|N|K|F|M|S|Pa|Hz|Ω|[Oo]hms?|mol|eV|bar)";
const UNIT_SYMBOL = "°[CF]?|[%$€£¥]|sec|min|h|[Dd]eg ?[CF]?|rad|dB|ppm|rpm|a\\.u\\.|1|TS|RN";
const UNIT_WORD = "(?:[Uu]nit|[Vv]olt|[Aa]mp|Ampere|Watt|Kelvin|[Ss]econd|day|count)s?";
const UNIT = `(?:${SI_UNIT}|${UNIT_SYMBOL}|${UNIT_WORD})(?:\\^?-?\\d|[²³])?`;
const UNIT_PATTERN = new RegExp(`^(?:|-|[[(].*[\\])]|${UNIT}(?:[/·* ]${UNIT})*)$`);
const YEAR_PATTERN = /^(?:19|20)\d\d$/;
/** A lone year is a name if it is this many times the largest value below it. */
const MIN_YEAR_RATIO = 20;
const MIN_DECIMAL_ROW_COUNT = 5;

export function isUnitRow(row: Row): boolean {
  return row.every((cell) => UNIT_PATTERN.test(cell));
}

/** True if every cell after the label is a year, and no such cell of `body` is. */
export function hasOnlyYears([label, ...cells]: Row, body: readonly Row[]): boolean {
  const isYear = (cell: string) => YEAR_PATTERN.test(cell);
  if (cells.length === 0 || isValueKind(classifyCell(label))) return false;
  return cells.every(isYear) && !body.some((row) => row.slice(1).some(isYear));
}

/** "Country,2020" is a header and "Rent,2020" is data, which only the values below can tell. */
function isYearHeader(row: Row, body: readonly Row[]): boolean {
  if (!hasOnlyYears(row, body)) return false;
  if (row.length > 2) return true;
  return body.every(([, cell = ""]) => {
    const value = parseAnyNumberCell(cell) ?? 0;
    return cell.endsWith("%") || Math.abs(value) * MIN_YEAR_RATIO < Number(row[1]);
  });
}

/** pandas names unnamed columns 0, 1, 2, and writes whole floating-point numbers as "1.0". */
function isColumnNumberHeader(row: Row, body: readonly Row[]): boolean {
  const isSequence = (cells: Row) => cells.every((cell, index) => cell === String(index));
  if (row[0] === "") return isSequence(row.slice(1));
  if (!isSequence(row) || body.length < MIN_DECIMAL_ROW_COUNT) return false;
  const cells = body.flat().filter(Boolean);
  const isDataUnlikely = row.length > 2 || cells.some((cell) => cell.endsWith(".0"));
  return isDataUnlikely && cells.every((cell) => /[.e]/.test(cell));
}

/** True if `row` names the columns of `body` although it has the pattern of a data row. */
export function isNumericHeader(row: Row, body: readonly Row[]): boolean {
  if (row.length < 2 || body.length === 0) return false;
  return isYearHeader(row, body) || isColumnNumberHeader(row, body);
}
