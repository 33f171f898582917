/** Turns the points of a project into the layers and labels that show them on its image. */
import type { CanvasLabel, CanvasLayer } from "@/canvas/types";
import { formatShare } from "@/charts/displayFormat";
import { getBarBaseline, getBarOutline } from "@/geometry/barOutline";
import { createPieProjection, FULL_TURN, getPieAngle, getPiePixel } from "@/geometry/pieProjection";
import { createPlotTransform } from "@/geometry/plotTransform";
import type { CartesianCalibration, PieCalibration, Pixel } from "@/geometry/types";
import { findOverlappingBarIds } from "@/projects/dataWarnings";
import type { DataPoint, ProjectContent, Series } from "@/projects/types";
import { getSeriesColor, imageTheme } from "@/ui/theme";

const INACTIVE_OPACITY = 0.55;
const SMALL_MARK_RADIUS = 4;
const TRACED_MARK_SPACING = 12;
const RIM_SEGMENT_COUNT = 120;
/** Each label is a native view, so a long series shows only its first ones. */
const MAX_LABEL_COUNT = 60;
const BAR_LABEL_OFFSET = -24;
const MAX_SLICE_NAME_LENGTH = 9;
/** Fractions of the radius. Thin slices alternate, so that neighbouring labels do not collide. */
const SLICE_LABEL_RADII = [0.62, 0.92];
const MAX_THIN_SHARE = 0.11;

export interface DataOverlay {
  readonly layers: CanvasLayer[];
  readonly labels: CanvasLabel[];
}

interface SeriesStyle {
  readonly color: string;
  readonly opacity: number;
}

function listPixels(points: readonly DataPoint[]): Pixel[] {
  const pixels: Pixel[] = [];
  for (const { pixel, bin } of points) {
    if (pixel) pixels.push(pixel);
    if (bin?.highPixel) pixels.push(bin.highPixel);
  }
  return pixels;
}

function createBarLayers(calibration: CartesianCalibration, series: Series, style: SeriesStyle) {
  const transform = createPlotTransform(calibration);
  const listOutlines = (bars: readonly DataPoint[]) =>
    bars.map(({ bin, y }) =>
      bin ? getBarOutline(transform, bin, y, getBarBaseline(calibration, transform, y)) : [],
    );
  const overlappingIds = findOverlappingBarIds(series.points);
  const overlappingBars = series.points.filter(({ id }) => overlappingIds.has(id));
  const layers: CanvasLayer[] = [
    {
      kind: "lines",
      lines: listOutlines(series.points),
      ...style,
      hasHalo: true,
      fillOpacity: 0.1,
    },
    {
      kind: "lines",
      lines: listOutlines(overlappingBars),
      color: imageTheme.warning,
      width: 4,
      fillOpacity: 0.35,
    },
  ];
  return layers;
}

function describeSlice({ label, y }: DataPoint): string {
  const characters = [...label];
  const isLong = characters.length > MAX_SLICE_NAME_LENGTH;
  const name = isLong ? `${characters.slice(0, MAX_SLICE_NAME_LENGTH - 1).join("")}…` : label;
  return `${name} ${formatShare(y)}`.trim();
}

function createPieOverlay(calibration: PieCalibration, series: Series, { color }: SeriesStyle) {
  const projection = createPieProjection(calibration);
  const rim = Array.from({ length: RIM_SEGMENT_COUNT + 1 }, (_, index) =>
    getPiePixel(projection, (index / RIM_SEGMENT_COUNT) * FULL_TURN),
  );
  const radii = listPixels(series.points).map((pixel) => [calibration.centre, pixel]);
  const overlay: DataOverlay = {
    layers: [{ kind: "lines", lines: [rim, ...radii], color, width: 1.5, hasHalo: true }],
    labels: series.points.flatMap((slice, index) => {
      if (!slice.pixel) return [];
      const angle = getPieAngle(projection, slice.pixel) + (slice.y * FULL_TURN) / 2;
      const radius = SLICE_LABEL_RADII[slice.y < MAX_THIN_SHARE ? index % 2 : 0];
      const pixel = getPiePixel(projection, angle, radius);
      return { ...pixel, text: describeSlice(slice), color: imageTheme.text };
    }),
  };
  return overlay;
}

function createSeriesOverlay(
  { calibration, dataKind }: ProjectContent,
  series: Series,
  style: SeriesStyle,
): DataOverlay {
  const isTraced = series.tracedLineWidth !== null;
  const marks: CanvasLayer = {
    kind: "marks",
    pixels: listPixels(series.points),
    shape: series.markerShape,
    radius: isTraced || dataKind === "bins" ? SMALL_MARK_RADIUS : undefined,
    minSpacing: isTraced ? TRACED_MARK_SPACING : 0,
    ...style,
  };
  if (calibration?.kind === "pie") {
    const { layers, labels } = createPieOverlay(calibration, series, style);
    return { layers: [...layers, marks], labels };
  }
  if (calibration?.kind === "category") {
    const labels = series.points.flatMap(({ pixel, label }) =>
      pixel && label
        ? { ...pixel, text: label, color: style.color, offsetY: BAR_LABEL_OFFSET }
        : [],
    );
    return { layers: [marks], labels };
  }
  const hasBars = calibration && dataKind === "bins";
  return {
    layers: hasBars ? [...createBarLayers(calibration, series, style), marks] : [marks],
    labels: [],
  };
}

/** With `activeSeriesId`, the other series are drawn fainter. */
export function createDataOverlay(
  content: ProjectContent,
  seriesList: readonly Series[] = content.series,
  activeSeriesId?: string,
): DataOverlay {
  const overlays = seriesList.map((series) =>
    createSeriesOverlay(content, series, {
      color: getSeriesColor(imageTheme, series.colorIndex),
      opacity: (activeSeriesId ?? series.id) === series.id ? 1 : INACTIVE_OPACITY,
    }),
  );
  return {
    layers: overlays.flatMap(({ layers }) => layers),
    labels: overlays.flatMap(({ labels }) => labels).slice(0, MAX_LABEL_COUNT),
  };
}
