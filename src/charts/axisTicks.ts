import { convertToCoordinate, convertToValue } from "@/charts/axis";
import { formatTickLabels } from "@/charts/tickLabels";
import type { ChartAxis } from "@/charts/types";
import { getTicks } from "@/geometry/ticks";

/** A log axis with up to this many decades has a grid line at each of 2 to 9 times a decade. */
const MAX_MINOR_TICK_DECADES = 4;

export interface CoordinateTick {
  readonly coordinate: number;
  /** Empty for a minor tick. */
  readonly label: string;
}

function getTickValues({ scale, start, end }: ChartAxis, maxCount: number): number[] {
  const [min, max] = [convertToValue(start, scale), convertToValue(end, scale)];
  // `getTicks` treats the count as a target, and can exceed it.
  for (let targetCount = maxCount; targetCount > 1; targetCount--) {
    const values = getTicks(scale, min, max, targetCount);
    if (values.length <= maxCount) return values;
  }
  const values = getTicks(scale, min, max, 2);
  return values.filter((_, index) => index % Math.ceil(values.length / maxCount) === 0);
}

function createMinorTicks({ scale, start, end }: ChartAxis): CoordinateTick[] {
  const ticks: CoordinateTick[] = [];
  if (scale !== "log" || end - start < 1 || end - start > MAX_MINOR_TICK_DECADES) return ticks;
  for (let decade = Math.floor(start); decade < end; decade++) {
    for (let mantissa = 2; mantissa <= 9; mantissa++) {
      const coordinate = decade + Math.log10(mantissa);
      if (coordinate > start && coordinate < end) ticks.push({ coordinate, label: "" });
    }
  }
  return ticks;
}

function createCategoryTicks(axis: ChartAxis, categories: readonly string[], maxCount: number) {
  const firstIndex = Math.max(Math.ceil(Math.min(axis.start, axis.end)), 0);
  const lastIndex = Math.min(Math.floor(Math.max(axis.start, axis.end)), categories.length - 1);
  const step = Math.max(Math.ceil((lastIndex - firstIndex + 1) / maxCount), 1);
  const ticks: CoordinateTick[] = [];
  for (let index = firstIndex; index <= lastIndex; index += step) {
    ticks.push({ coordinate: index, label: categories[index] || String(index + 1) });
  }
  return ticks;
}

/** Returns round ticks inside `axis`, of which at most `maxCount` have a label. */
export function createAxisTicks(axis: ChartAxis, maxCount: number): CoordinateTick[] {
  if (axis.categories) return createCategoryTicks(axis, axis.categories, maxCount);
  const values = getTickValues(axis, maxCount);
  const labels = formatTickLabels(values, axis.scale === "log");
  const ticks = values.map((value, index) => ({
    coordinate: convertToCoordinate(value, axis.scale),
    label: labels[index],
  }));
  return [...ticks, ...createMinorTicks(axis)];
}
