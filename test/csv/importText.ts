import { importCsv } from "@/csv/read/importCsv";

/** Imports `text` with the automatic choices, and flattens the parts that tests compare. */
export function importText(text: string) {
  const { table, mapping, result } = importCsv(new TextEncoder().encode(text));
  const points = result.dataset?.series.flatMap((series) => series.points) ?? [];
  return {
    ...result,
    table,
    mapping,
    points,
    names: table.columns.map((column) => column.name),
    pairs: points.map(({ x, y }) => [x, y]),
    xValues: points.map(({ x }) => x),
    yValues: points.map(({ y }) => y),
    noticeTexts: result.notices.map((notice) => notice.text),
  };
}
