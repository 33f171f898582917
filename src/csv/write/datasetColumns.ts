import { formatTitledName, parseExportedName } from "@/csv/exportedNames";
import { classifyCell } from "@/csv/read/cells";
import type { Dataset, DatasetPoint } from "@/csv/types";

export interface OutputColumn {
  readonly name: string;
  /** Returns a number, text, or null for an empty cell. */
  readonly getCell: (point: DatasetPoint, seriesName: string) => number | string | null;
}

/** Returns the title, or "x (title)" where an import would take the title for something else. */
function getAxisName(axis: "x" | "y", title: string): string {
  const exportedName = parseExportedName(title)?.name;
  const isMisleading =
    classifyCell(title) !== "text" ||
    title.startsWith("#") ||
    title.toLowerCase() === (axis === "x" ? "y" : "x") ||
    (exportedName !== undefined && exportedName !== "value" && exportedName !== "height");
  return isMisleading ? formatTitledName(axis, title) : title;
}

function getKindColumns(dataset: Dataset): OutputColumn[] {
  const [xTitle, yTitle] = [dataset.xTitle.trim(), dataset.yTitle.trim()];
  const hasAny = (predicate: (point: DatasetPoint) => boolean) =>
    dataset.series.some(({ points }) => points.some(predicate));
  const getLabel = (point: DatasetPoint) => point.label;
  const getValue = (point: DatasetPoint) => point.value;
  const getY = (point: DatasetPoint) => point.y;
  const hasValues = dataset.kind === "points" && hasAny((point) => point.value !== null);
  const hasLabels = hasValues || hasAny((point) => point.label !== "");
  const optionalColumns = [
    ...(hasLabels ? [{ name: "label", getCell: getLabel }] : []),
    ...(hasValues ? [{ name: "value", getCell: getValue }] : []),
  ];

  switch (dataset.kind) {
    case "points":
      return [
        { name: getAxisName("x", xTitle), getCell: (point) => point.x },
        { name: getAxisName("y", yTitle), getCell: getY },
        ...optionalColumns,
      ];
    case "bins":
      return [
        { name: formatTitledName("binLow", xTitle), getCell: (point) => point.bin?.low ?? null },
        { name: formatTitledName("binHigh", xTitle), getCell: (point) => point.bin?.high ?? null },
        { name: formatTitledName("height", yTitle), getCell: getY },
        ...optionalColumns,
      ];
    case "categories":
      return [
        { name: formatTitledName("barLabel", xTitle), getCell: getLabel },
        { name: formatTitledName("value", yTitle), getCell: getY },
      ];
    case "slices":
      return [
        { name: formatTitledName("label", xTitle), getCell: getLabel },
        { name: formatTitledName("value", yTitle), getCell: getValue },
        { name: "sharePercent", getCell: (point) => point.y * 100 },
      ];
  }
}

/** The series name comes last, so that X is always a spreadsheet's column A. */
export function getDatasetColumns(dataset: Dataset): OutputColumn[] {
  const columns = getKindColumns(dataset);
  if (dataset.series.length < 2) return columns;
  return [...columns, { name: "series", getCell: (_point, seriesName) => seriesName }];
}
