/** Edits of histogram bars. Both corners of a bar are stored level, at its height. */
import { getAxisPosition, getMiddleValue } from "@/geometry/axisMapping";
import {
  convertDataToPixel,
  convertPixelToData,
  type PlotTransform,
} from "@/geometry/plotTransform";
import type { Pixel } from "@/geometry/types";
import { createPoint, getNextPointId } from "@/projects/content";
import { getPlotTransform, replacePoint, updatePoints } from "@/projects/edits/pointEdits";
import type { DataPoint, ProjectContent } from "@/projects/types";

const MIN_BAR_WIDTH_PX = 1;
/** An edge never snaps by more than this fraction of its bar's width. */
const MAX_SNAP_FRACTION = 0.25;

export type BarEdge = "low" | "high";

/** Returns `bar` with its edges, in either order, its height, and the corners that show them. */
export function reshapeBar(
  transform: PlotTransform,
  bar: DataPoint,
  edges: readonly [number, number],
  height: number,
): DataPoint {
  const low = Math.min(edges[0], edges[1]);
  const high = Math.max(edges[0], edges[1]);
  return {
    ...bar,
    x: getMiddleValue(low, high, transform.xAxis.scale),
    y: height,
    pixel: convertDataToPixel(transform, { x: low, y: height }),
    bin: { low, high, highPixel: convertDataToPixel(transform, { x: high, y: height }) },
  };
}

function getEdgeDistance({ xAxis }: PlotTransform, first: number, second: number): number {
  return Math.abs(getAxisPosition(xAxis, first) - getAxisPosition(xAxis, second));
}

/** Returns the nearest facing edge of `neighbours` within `snapDistance` pixels, or else `edge`. */
function snapEdge(
  transform: PlotTransform,
  neighbours: readonly DataPoint[],
  [edge, oppositeEdge]: readonly [number, number],
  snapDistance: number,
): number {
  const width = getEdgeDistance(transform, edge, oppositeEdge);
  let nearestDistance = Math.min(snapDistance, MAX_SNAP_FRACTION * width);
  let nearestEdge = edge;
  for (const { bin } of neighbours) {
    if (!bin) continue;
    const facingEdge = edge < oppositeEdge ? bin.high : bin.low;
    const distance = getEdgeDistance(transform, edge, facingEdge);
    if (distance <= nearestDistance) {
      nearestDistance = distance;
      nearestEdge = facingEdge;
    }
  }
  return nearestEdge;
}

/**
 * Adds the bar between two corners, given in either order, at their mean height. An edge within
 * `snapDistance` pixels of a neighbour's takes its value. A bar without width changes nothing.
 */
export function addBar(
  content: ProjectContent,
  seriesId: string,
  corners: readonly [Pixel, Pixel],
  snapDistance: number,
) {
  const transform = getPlotTransform(content);
  const [first, second] = corners.map((corner) => convertPixelToData(transform, corner));
  if (getEdgeDistance(transform, first.x, second.x) < MIN_BAR_WIDTH_PX) return content;
  return updatePoints(content, seriesId, (bars) => {
    const edges = [
      snapEdge(transform, bars, [first.x, second.x], snapDistance),
      snapEdge(transform, bars, [second.x, first.x], snapDistance),
    ] as const;
    const height = getMiddleValue(first.y, second.y, transform.yAxis.scale);
    const bar = createPoint({ id: getNextPointId(bars), x: 0, y: 0 });
    return [...bars, reshapeBar(transform, bar, edges, height)];
  });
}

/** Moves one edge of a bar, and its height, to `pixel`. The opposite edge keeps its value. */
export function moveBarCorner(
  content: ProjectContent,
  seriesId: string,
  corner: { readonly pointId: number; readonly edge: BarEdge },
  pixel: Pixel,
  snapDistance: number,
) {
  const transform = getPlotTransform(content);
  const { x, y } = convertPixelToData(transform, pixel);
  return updatePoints(content, seriesId, (bars) =>
    replacePoint(bars, corner.pointId, (bar) => {
      if (!bar.bin) return bar;
      const oppositeEdge = corner.edge === "low" ? bar.bin.high : bar.bin.low;
      if (getEdgeDistance(transform, x, oppositeEdge) < MIN_BAR_WIDTH_PX) return bar;
      const neighbours = bars.filter((neighbour) => neighbour !== bar);
      const edge = snapEdge(transform, neighbours, [x, oppositeEdge], snapDistance);
      return reshapeBar(transform, bar, [edge, oppositeEdge], y);
    }),
  );
}

/** Reads bars again from their corners. Bars that shared an edge still share it afterwards. */
export function recalibrateBars(transform: PlotTransform, bars: readonly DataPoint[]): DataPoint[] {
  const newEdgesByOldEdge = new Map<number, number>();
  function getNewEdge(oldEdge: number, measuredEdge: number): number {
    const newEdge = newEdgesByOldEdge.get(oldEdge) ?? measuredEdge;
    newEdgesByOldEdge.set(oldEdge, newEdge);
    return newEdge;
  }
  return bars.map((bar) => {
    if (!bar.pixel || !bar.bin?.highPixel) return bar;
    const first = convertPixelToData(transform, bar.pixel);
    const second = convertPixelToData(transform, bar.bin.highPixel);
    const edges = [getNewEdge(bar.bin.low, first.x), getNewEdge(bar.bin.high, second.x)] as const;
    const height = getMiddleValue(first.y, second.y, transform.yAxis.scale);
    return reshapeBar(transform, bar, edges, height);
  });
}
