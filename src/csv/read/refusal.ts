export const MAX_BYTE_COUNT = 20 * 1024 * 1024;
export const MAX_ROW_COUNT = 100_000;
export const MAX_COLUMN_COUNT = 1000;

/** The cause and the remedy of each refusal, in the user's words. */
const REFUSAL_TEXTS = {
  tooLarge: {
    title: "This file is over 20 MB",
    remedy: "Remove the columns that you don’t need, or split it into smaller files.",
  },
  tooManyRows: {
    title: "This file has over 100,000 rows",
    remedy: "Split it into smaller files, or keep only the rows that you need.",
  },
  tooManyColumns: {
    title: "This file’s rows are too long",
    remedy: "Keep at most 1,000 columns, with one row for each point.",
  },
  empty: {
    title: "This file is empty",
    remedy: "Export it again, and check that it has rows of numbers.",
  },
  workbook: {
    title: "This is a workbook or an archive, not a CSV file",
    remedy: "Open it in your spreadsheet app and save the sheet as “CSV UTF-8”.",
  },
  notUtf8: {
    title: "This file isn’t UTF-8 text",
    remedy: "Open it in your spreadsheet app and save it as “CSV UTF-8”.",
  },
  brokenQuote: {
    title: "A quotation mark has no partner",
    remedy: "Close or remove it, or save the file again from your spreadsheet app.",
  },
  noNumbers: {
    title: "This file has no column of numbers",
    remedy: "It needs rows of numbers without units, separated by commas, semicolons or tabs.",
  },
  unreadable: {
    title: "This file couldn’t be opened",
    remedy: "Check that it is downloaded to this device, then choose it again.",
  },
};

export type RefusalCode = keyof typeof REFUSAL_TEXTS;

/** A file that cannot be imported. `title` and `remedy` are shown to the user. */
export class CsvRefusalError extends Error {
  readonly code: RefusalCode;
  readonly title: string;
  readonly remedy: string;

  constructor(code: RefusalCode, lineNumber?: number) {
    super(`The CSV file was refused with code ${code}`);
    const { title, remedy } = REFUSAL_TEXTS[code];
    this.name = "CsvRefusalError";
    this.code = code;
    this.title = lineNumber === undefined ? title : `${title} on line ${lineNumber}`;
    this.remedy = remedy;
  }
}

export function assertByteCount(byteCount: number): void {
  if (byteCount > MAX_BYTE_COUNT) throw new CsvRefusalError("tooLarge");
}
