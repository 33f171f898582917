/** Divides a chart into its plot area and the margins that its tick labels and titles need. */
import { createAxisTicks, type CoordinateTick } from "@/charts/axisTicks";
import { estimateTextWidth, truncateText } from "@/charts/textWidth";
import type { AxisLayout, ChartAxis, ChartLayout, ChartZoom, Size } from "@/charts/types";

export const NO_ZOOM: ChartZoom = { scale: 1, left: 0, top: 0 };
/** Between a tick label and the plot area. It clears a marker on the edge. */
export const LABEL_GAP = 9;
export const EDGE_PADDING = 10;

const TITLE_HEIGHT_EM = 1.5;
const VALUE_SPACING_EM = 2.4;
const CATEGORY_SPACING_EM = 1.25;
const MAX_VALUE_TICK_COUNT = 8;
const MIN_TICK_COUNT = 2;
/** The part of the chart's width that category labels can take. */
const MAX_CATEGORY_LABEL_FRACTION = 0.38;
const MIN_PLOT_SIDE = 20;

function measureLabels(ticks: readonly CoordinateTick[], fontSize: number): number {
  return ticks.reduce((width, { label }) => Math.max(width, estimateTextWidth(label, fontSize)), 0);
}

function zoomAxis(axis: ChartAxis, startFraction: number, scale: number): ChartAxis {
  if (scale === 1) return axis;
  const span = axis.end - axis.start;
  const start = axis.start + startFraction * span;
  return { ...axis, start, end: start + span / scale };
}

function layOutAxis(
  axis: ChartAxis,
  ticks: readonly CoordinateTick[],
  origin: number,
  length: number,
): AxisLayout {
  const slope = length / (axis.end - axis.start);
  const positionedTicks = ticks.map(({ coordinate, label }) => ({
    position: origin + (coordinate - axis.start) * slope,
    label,
  }));
  return { ...axis, origin, slope, ticks: positionedTicks };
}

function createYTicks(axis: ChartAxis, { width, height }: Size, fontSize: number) {
  const maxCount = axis.categories
    ? Math.floor(height / (CATEGORY_SPACING_EM * fontSize))
    : Math.min(Math.floor(height / (VALUE_SPACING_EM * fontSize)) + 2, MAX_VALUE_TICK_COUNT);
  const ticks = createAxisTicks(axis, Math.max(maxCount, MIN_TICK_COUNT));
  if (!axis.categories) return ticks;
  const maxWidth = MAX_CATEGORY_LABEL_FRACTION * width;
  return ticks.map((tick) => ({ ...tick, label: truncateText(tick.label, maxWidth, fontSize) }));
}

/** Returns the most ticks whose labels fit side by side in `width`. */
function createXTicks(axis: ChartAxis, width: number, fontSize: number): CoordinateTick[] {
  if (axis.categories) {
    const maxWidth = width / Math.abs(axis.end - axis.start);
    return createAxisTicks(axis, axis.categories.length).map((tick) => ({
      ...tick,
      label: truncateText(tick.label, maxWidth, fontSize),
    }));
  }
  for (let maxCount = MAX_VALUE_TICK_COUNT; maxCount > MIN_TICK_COUNT; maxCount--) {
    const ticks = createAxisTicks(axis, maxCount);
    const labelledTicks = ticks.filter((tick) => tick.label !== "");
    const minGap = ((measureLabels(ticks, fontSize) + fontSize) / width) * (axis.end - axis.start);
    const hasRoom = labelledTicks.every(
      (tick, index) =>
        index === 0 || tick.coordinate - labelledTicks[index - 1].coordinate >= minGap,
    );
    if (hasRoom) return ticks;
  }
  return createAxisTicks(axis, MIN_TICK_COUNT);
}

interface ChartLayoutOptions {
  readonly size: Size;
  readonly fontSize: number;
  readonly zoom?: ChartZoom;
  /** A label that another plot under this one draws in the left margin. */
  readonly extraLabel?: string;
}

export function createChartLayout(
  axes: { readonly xAxis: ChartAxis; readonly yAxis: ChartAxis },
  { size, fontSize, zoom = NO_ZOOM, extraLabel = "" }: ChartLayoutOptions,
): ChartLayout {
  const xAxis = zoomAxis(axes.xAxis, zoom.left, zoom.scale);
  const yAxis = zoomAxis(axes.yAxis, 1 - zoom.top - 1 / zoom.scale, zoom.scale);
  const getTitleHeight = ({ title }: ChartAxis) => (title === "" ? 0 : TITLE_HEIGHT_EM * fontSize);

  const top = EDGE_PADDING + fontSize / 2;
  const bottomMargin = LABEL_GAP + fontSize + getTitleHeight(xAxis) + EDGE_PADDING;
  const height = Math.max(size.height - top - bottomMargin, MIN_PLOT_SIDE);
  const yTicks = createYTicks(yAxis, { width: size.width, height }, fontSize);

  const labelWidth = Math.max(
    measureLabels(yTicks, fontSize),
    estimateTextWidth(extraLabel, fontSize),
  );
  const left = EDGE_PADDING + getTitleHeight(yAxis) + labelWidth + LABEL_GAP;
  const availableWidth = size.width - left - EDGE_PADDING;
  // The last label is centred on the right edge at worst.
  const overhang = measureLabels(createXTicks(xAxis, availableWidth, fontSize), fontSize) / 2;
  const rightMargin = xAxis.categories ? LABEL_GAP : Math.max(overhang - 4, LABEL_GAP);
  const width = Math.max(availableWidth - rightMargin, MIN_PLOT_SIDE);

  return {
    size,
    fontSize,
    plotArea: { x: left, y: top, width, height },
    xAxis: layOutAxis(xAxis, createXTicks(xAxis, width, fontSize), left, width),
    yAxis: layOutAxis(yAxis, yTicks, top + height, -height),
  };
}
