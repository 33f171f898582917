/** Reads dates and clock times without `Date.parse`, whose formats vary by engine and time zone. */
import type { DateOrder } from "@/csv/types";

export const SECONDS_PER_HOUR = 3600;
export const SECONDS_PER_DAY = 86_400;

/** The two parts are kept apart, so that fractions of a second survive a subtraction. */
export interface TimeCell {
  /** Days since 1970-01-01. Null for a clock time alone. */
  readonly day: number | null;
  /** Seconds since midnight, in UTC if the cell has an offset. Null for a date alone. */
  readonly seconds: number | null;
}

const MAX_CELL_LENGTH = 48;
const MONTH_NAMES =
  "january february march april may june july august september october november december".split(
    " ",
  );
/** Two-digit years from this one on are in the 20th century, as in POSIX. */
const CENTURY_PIVOT_YEAR = 69;

const CLOCK_PATTERN =
  /(?:^|T|,?\s+)(\d{1,3}):([0-5]\d)(?::([0-5]\d))?(?:(?:[.,]|:(?=\d{3}))(\d+))?\s?(?:([ap])\.?m\.?)?\s?(?:Z|UTC|GMT|([+-])(\d\d):?(\d\d)?)?$/i;
const YEAR_FIRST_PATTERN = /^(\d{4})(?:([-/.])(\d\d?)\2(\d\d?)|-(\d\d))$/;
const COMPACT_DATE_PATTERN = /^((?:19|20)\d\d)(\d\d)(\d\d)$/;
const UNORDERED_DATE_PATTERN = /^(\d\d?)([-/.])(\d\d?)\2(\d{4}|\d\d)$/;
const DAY_AND_MONTH_NAME_PATTERN = /^(\d\d?)\.?[- ]([a-z]{3,9})\.?,?[- ](\d{4}|\d\d)$/i;
const MONTH_NAME_FIRST_PATTERN = /^([a-z]{3,9})\.?[- ](?:(\d\d?),? )?(\d{4})$/i;

function getMonthNumber(name: string): number {
  return MONTH_NAMES.findIndex((monthName) => monthName.startsWith(name.toLowerCase())) + 1;
}

function computeDay(yearText: string, month: number, dayOfMonth: number): number | null {
  let year = Number(yearText);
  if (yearText.length === 2) year += year < CENTURY_PIVOT_YEAR ? 2000 : 1900;
  const time = Date.UTC(year, month - 1, dayOfMonth);
  const isValid = month >= 1 && month <= 12 && dayOfMonth >= 1 && time < Date.UTC(year, month, 1);
  return isValid ? time / (SECONDS_PER_DAY * 1000) : null;
}

function parseDate(text: string, dateOrder: DateOrder): number | null {
  let match = YEAR_FIRST_PATTERN.exec(text);
  if (match) return computeDay(match[1], Number(match[3] ?? match[5]), Number(match[4] ?? 1));
  match = COMPACT_DATE_PATTERN.exec(text);
  if (match) return computeDay(match[1], Number(match[2]), Number(match[3]));
  match = UNORDERED_DATE_PATTERN.exec(text);
  if (match) {
    const [, first, separator, second, third] = match;
    if (dateOrder === "yearFirst") return computeDay(first, Number(second), Number(third));
    // No region writes the month first with points.
    return dateOrder === "dayFirst" || separator === "."
      ? computeDay(third, Number(second), Number(first))
      : computeDay(third, Number(first), Number(second));
  }
  match = DAY_AND_MONTH_NAME_PATTERN.exec(text);
  if (match) return computeDay(match[3], getMonthNumber(match[2]), Number(match[1]));
  match = MONTH_NAME_FIRST_PATTERN.exec(text);
  return match && computeDay(match[3], getMonthNumber(match[1]), Number(match[2] ?? 1));
}

/** True for ISO 8601's "20240301", which is also a number. */
export function isCompactDate(cell: string): boolean {
  return COMPACT_DATE_PATTERN.test(cell) && parseDate(cell, "dayFirst") !== null;
}

/** The seconds after which a clock starts again: a day, or an hour for Excel's "59:58.0". */
export function getClockPeriod(cell: string): number {
  return /^\d+:\d\d[.,]/.test(cell) ? SECONDS_PER_HOUR : SECONDS_PER_DAY;
}

function computeSeconds(match: RegExpExecArray): number {
  const [, first, second, third, fractionDigits, meridiem, offsetSign, offsetHours, offsetMinutes] =
    match;
  const fraction = fractionDigits ? Number(`0.${fractionDigits}`) : 0;
  // A stopwatch writes "01:30.5" for minutes and seconds.
  if (fractionDigits && !third) return Number(first) * 60 + Number(second) + fraction;
  let hours = Number(first);
  if (meridiem) hours = (hours % 12) + (meridiem.toLowerCase() === "p" ? 12 : 0);
  const offset = offsetSign ? Number(offsetHours) * 60 + Number(offsetMinutes ?? 0) : 0;
  const minutes = hours * 60 + Number(second) + (offsetSign === "-" ? offset : -offset);
  return minutes * 60 + Number(third ?? 0) + fraction;
}

/** `dateOrder` applies to dates such as 01/02/2024. Returns null unless the whole cell is read. */
export function parseTimeCell(cell: string, dateOrder: DateOrder): TimeCell | null {
  if (cell.length > MAX_CELL_LENGTH) return null;
  const clockMatch = cell.includes(":") ? CLOCK_PATTERN.exec(cell) : null;
  const seconds = clockMatch && computeSeconds(clockMatch);
  if (clockMatch?.index === 0) return { day: null, seconds };
  const day = parseDate(clockMatch ? cell.slice(0, clockMatch.index) : cell, dateOrder);
  return day === null ? null : { day, seconds };
}
