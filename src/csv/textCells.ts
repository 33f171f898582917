/**
 * Text that a spreadsheet would evaluate. Leading apostrophes are included so that escaping is
 * reversible: the label `'=1` is written as `''=1`.
 */
const FORMULA_PATTERN = /^'*(?:[\t\r]|\s*[=+\-−@])/;

function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1).trim() : cell;
}

/** Quotes on every delimiter, because the receiving program may split on another than ours. */
export function formatTextCell(text: string): string {
  const cell = escapeFormula(text);
  return /[",;\t\r\n]/.test(cell) ? `"${cell.replace(/"/g, '""')}"` : cell;
}
