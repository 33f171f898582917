/** The column names that an export writes and that an import recognizes. */
const EXPORTED_NAMES = [
  "label",
  "value",
  "series",
  "binLow",
  "binHigh",
  "height",
  "barLabel",
  "sharePercent",
] as const;

export type ExportedName = (typeof EXPORTED_NAMES)[number];

/** Appends an axis title to a fixed column name: "binLow (Grain size)". */
export function formatTitledName(name: string, title: string): string {
  return title === "" ? name : `${name} (${title})`;
}

/** The inverse of `formatTitledName`, ignoring letter case and spaces. Null for any other name. */
export function parseExportedName(
  columnName: string,
): { name: ExportedName; title: string } | null {
  const match = /^([a-z_ ]{1,16}?)(?: \(([^]*)\))?$/i.exec(columnName);
  if (!match) return null;
  const key = match[1].replace(/[_ ]/g, "").toLowerCase();
  const name = EXPORTED_NAMES.find((exportedName) => exportedName.toLowerCase() === key);
  return name ? { name, title: match[2] ?? "" } : null;
}
