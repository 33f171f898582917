import { getPosition } from "@/charts/axis";
import { roundPosition } from "@/charts/paths";
import type { BarLayer, ChartLayout } from "@/charts/types";
import { isPointFitted } from "@/projects/fits/fitSelection";

/** Narrower bars are merged, column by column, into one that spans all their values. */
const MIN_BAR_WIDTH = 1;
/** Bars at least this wide are drawn with a gap between them. */
const MIN_SEPARATED_WIDTH = 5;
const BAR_INSET = 0.5;

/** Returns the axis along which the bars stand side by side, and the axis of their values. */
export function getBarAxes({ isHorizontal }: BarLayer, { xAxis, yAxis }: ChartLayout) {
  return isHorizontal ? { binAxis: yAxis, valueAxis: xAxis } : { binAxis: xAxis, valueAxis: yAxis };
}

function formatBar(isHorizontal: boolean, edges: number[]): string {
  const [low, high, base, end] = edges.map(roundPosition);
  return isHorizontal
    ? `M${base} ${low}H${end}V${high}H${base}z`
    : `M${low} ${base}V${end}H${high}V${base}z`;
}

/** Returns the outlines of the bars that fits use, and of those that they leave out. */
export function createBarPaths(layer: BarLayer, layout: ChartLayout) {
  const { binAxis, valueAxis } = getBarAxes(layer, layout);
  const { points, fitOptions } = layer.series;
  const base = getPosition(valueAxis, valueAxis.scale === "log" ? valueAxis.start : 0);
  const columnCount = Math.ceil(layer.isHorizontal ? layout.size.height : layout.size.width);
  const columnStarts = new Float64Array(columnCount).fill(base);
  const columnEnds = new Float64Array(columnCount).fill(base);
  const fitted: string[] = [];
  const omitted: string[] = [];

  for (let index = 0; index < points.length; index++) {
    const low = getPosition(binAxis, layer.low[index]);
    const high = getPosition(binAxis, layer.high[index]);
    if (!(high >= 0 && low < columnCount)) continue;
    const end = getPosition(valueAxis, layer.value[index]);
    if (high - low >= MIN_BAR_WIDTH) {
      const inset = high - low >= MIN_SEPARATED_WIDTH ? BAR_INSET : 0;
      const bar = formatBar(layer.isHorizontal, [low + inset, high - inset, base, end]);
      (isPointFitted(points[index], fitOptions) ? fitted : omitted).push(bar);
    } else {
      const column = low | 0;
      if (end < columnStarts[column]) columnStarts[column] = end;
      if (end > columnEnds[column]) columnEnds[column] = end;
    }
  }
  columnStarts.forEach((start, column) => {
    if (start === columnEnds[column]) return;
    fitted.push(formatBar(layer.isHorizontal, [column, column + 1, start, columnEnds[column]]));
  });
  return { fitted: fitted.join(""), omitted: omitted.join("") };
}
