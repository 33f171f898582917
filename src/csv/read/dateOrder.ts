/** Decides in which order a column of dates such as 01/02/24 has the day, the month and the year. */
import { voteOnNotation } from "@/csv/read/columnValues";
import { SAMPLE_ROW_COUNT } from "@/csv/read/sample";
import { parseTimeCell } from "@/csv/read/timeCells";
import type { CsvTable, DateOrder } from "@/csv/types";
import type { Task } from "@/tasks/task";

export interface DateOrderChoice {
  readonly dateOrder: DateOrder;
  /** A date that another order reads too. Null when the column proves `dateOrder`. */
  readonly ambiguousCell: string | null;
}

/** One order wins when the steps of the other are this many times as uneven. */
const DECISIVE_UNEVENNESS_RATIO = 3;
const DAYS_PER_YEAR = 365;
const TWO_DIGIT_PARTS_PATTERN = /^\d\d([-/])\d\d\1\d\d(?!\d)/;
/** Yearly data is dated on the first or the last day of the year. */
const YEAR_BOUNDARY_PATTERN = /^(?:01.01|31.12|12.31)/;

/** The days between consecutive dates that differ, from the shortest step to the longest. */
function getSortedSteps(cells: readonly string[], dateOrder: DateOrder): number[] {
  const days = cells.flatMap((cell) => parseTimeCell(cell, dateOrder)?.day ?? []);
  const steps = days.slice(1).map((day, index) => Math.abs(day - days[index]));
  return steps.filter((step) => step > 0).sort((first, second) => first - second);
}

/** Read with the year last, the days 24-03-01, 24-03-02 and 24-03-03 are a year apart. */
function isYearFirst(cells: readonly string[]): boolean {
  const fitsOrder = (cell: string) =>
    TWO_DIGIT_PARTS_PATTERN.test(cell) && parseTimeCell(cell, "yearFirst") !== null;
  if (!cells.every(fitsOrder) || cells.every((cell) => YEAR_BOUNDARY_PATTERN.test(cell)))
    return false;
  const steps = getSortedSteps(cells, "dayFirst");
  return steps[Math.floor(steps.length / 2)] >= DAYS_PER_YEAR;
}

/** Read in the wrong order, monthly dates are twelve days of each January, so even steps win. */
function findEvenOrder(cells: readonly string[]): DateOrder | null {
  const [dayFirstUnevenness, monthFirstUnevenness] = (["dayFirst", "monthFirst"] as const)
    .map((dateOrder) => getSortedSteps(cells, dateOrder))
    .map((steps) => steps[steps.length - 1] / steps[0]);
  if (monthFirstUnevenness > DECISIVE_UNEVENNESS_RATIO * dayFirstUnevenness) return "dayFirst";
  return dayFirstUnevenness > DECISIVE_UNEVENNESS_RATIO * monthFirstUnevenness
    ? "monthFirst"
    : null;
}

export function* detectDateOrder(
  { rows, delimiter }: CsvTable,
  columnIndex: number,
): Task<DateOrderChoice> {
  const cells = rows
    .slice(0, SAMPLE_ROW_COUNT)
    .map((row) => row[columnIndex] ?? "")
    .filter((cell) => /^\d/.test(cell));
  if (isYearFirst(cells)) return { dateOrder: "yearFirst", ambiguousCell: cells[0] };
  const { winner, ambiguousCell } = yield* voteOnNotation<DateOrder>(
    rows,
    columnIndex,
    ["dayFirst", "monthFirst"],
    (cell, dateOrder) => parseTimeCell(cell, dateOrder)?.day ?? null,
    /^\d\d?[-/]/,
  );
  if (winner || !ambiguousCell) return { dateOrder: winner ?? "dayFirst", ambiguousCell: null };
  const regionalOrder = delimiter === "," ? "monthFirst" : "dayFirst";
  return { dateOrder: findEvenOrder(cells) ?? regionalOrder, ambiguousCell };
}
