import { describeCount } from "@/numbers/describeCount";
import { MAX_NAME_LENGTH, type DataKind } from "@/projects/types";

const DATA_KIND_NAMES: Record<DataKind, { chartName: string; pointNoun: string }> = {
  points: { chartName: "Scatter", pointNoun: "point" },
  bins: { chartName: "Histogram", pointNoun: "bar" },
  categories: { chartName: "Bar chart", pointNoun: "bar" },
  slices: { chartName: "Pie", pointNoun: "slice" },
};

export function getChartName(dataKind: DataKind): string {
  return DATA_KIND_NAMES[dataKind].chartName;
}

/** Returns text such as "1 point" or "12 bars". */
export function describePointCount(pointCount: number, dataKind: DataKind): string {
  return describeCount(pointCount, DATA_KIND_NAMES[dataKind].pointNoun);
}

/** Returns `name` followed by `suffix`, shortening `name` to keep within `MAX_NAME_LENGTH`. */
export function limitProjectName(name: string, suffix = ""): string {
  const shortenedName = name.trim().slice(0, MAX_NAME_LENGTH - suffix.length);
  // A cut can separate the two halves of a surrogate pair.
  return shortenedName.replace(/[\uD800-\uDBFF]$/, "").trimEnd() + suffix;
}
