import { mapRowsToValues } from "@/csv/read/columnValues";
import { detectDateOrder } from "@/csv/read/dateOrder";
import {
  getClockPeriod,
  parseTimeCell,
  SECONDS_PER_DAY,
  SECONDS_PER_HOUR,
} from "@/csv/read/timeCells";
import { unwrapClock } from "@/csv/read/unwrapClock";
import type { CsvTable, DateOrder, Row } from "@/csv/types";
import type { Task } from "@/tasks/task";

export interface TimeColumn {
  /** The time elapsed since `origin`, in `unit`, per row; NaN where the cell is not a time. */
  readonly values: Float64Array;
  readonly unit: string;
  /** The text of the first time. */
  readonly origin: string;
  /** Set when nothing in the column tells whether a date such as 01/02/2024 is in January. */
  readonly guess: { readonly cell: string; readonly dateOrder: DateOrder } | null;
}

const UNITS = [
  { name: "days", seconds: SECONDS_PER_DAY },
  { name: "hours", seconds: SECONDS_PER_HOUR },
  { name: "minutes", seconds: 60 },
];
const SECONDS_UNIT = { name: "seconds", seconds: 1 };
/** Elapsed times are rounded to nanoseconds, which removes the residue of the subtraction. */
const TICKS_PER_SECOND = 1e9;

/** Loggers often write the date and the clock time in neighbouring columns, which are joined. */
function createTextReader({ columns, rows }: CsvTable, columnIndex: number): (row: Row) => string {
  const parseFirstCell = (index: number) =>
    columns[index]?.kind === "time" ? parseTimeCell(rows[0][index] ?? "", "dayFirst") : undefined;
  const nextCell = parseFirstCell(columnIndex + 1);
  const isDateBesideClock = nextCell?.day === null && !rows[0][columnIndex]?.includes(":");
  return isDateBesideClock
    ? (row) => `${row[columnIndex]} ${row[columnIndex + 1]}`
    : (row) => row[columnIndex] ?? "";
}

export function* readTimeColumn(
  table: CsvTable,
  columnIndex: number,
  chosenOrder: DateOrder | undefined,
): Task<TimeColumn> {
  const { dateOrder: detectedOrder, ambiguousCell } = yield* detectDateOrder(table, columnIndex);
  const dateOrder = ambiguousCell && chosenOrder ? chosenOrder : detectedOrder;
  const readText = createTextReader(table, columnIndex);

  // Counting from the first day keeps the numbers small enough for fractions of a second.
  let origin: { text: string; day: number | null; seconds: number } | undefined;
  const seconds = yield* mapRowsToValues(table.rows, (row) => {
    const text = readText(row);
    const time = parseTimeCell(text, dateOrder);
    if (!time) return null;
    origin ??= { text, day: time.day, seconds: time.seconds ?? 0 };
    if ((time.day === null) !== (origin.day === null)) return null;
    return ((time.day ?? 0) - (origin.day ?? 0)) * SECONDS_PER_DAY + (time.seconds ?? 0);
  });
  if (origin?.day === null) unwrapClock(seconds, getClockPeriod(origin.text));
  yield;
  const originSeconds = origin?.seconds ?? 0;
  const elapsedSeconds = seconds.map(
    (value) => Math.round((value - originSeconds) * TICKS_PER_SECOND) / TICKS_PER_SECOND,
  );
  yield;

  // The largest unit in which every time is a whole number.
  const unit =
    UNITS.find(
      (candidate) => !elapsedSeconds.some((value) => Math.abs(value % candidate.seconds) > 0),
    ) ?? SECONDS_UNIT;
  return {
    values: elapsedSeconds.map((value) => value / unit.seconds),
    unit: unit.name,
    origin: origin?.text ?? "",
    guess: ambiguousCell ? { cell: ambiguousCell, dateOrder } : null,
  };
}
