/** A handle is what the user selects, drags or deletes: a point, a bar's corner or a boundary. */
import { getBarBaseline } from "@/geometry/barOutline";
import { convertPixelToData, createPlotTransform } from "@/geometry/plotTransform";
import { findNearestIndex, getDistance } from "@/geometry/pixels";
import type { CartesianCalibration, Pixel } from "@/geometry/types";
import { getNextPointId } from "@/projects/content";
import { type BarEdge, moveBarCorner } from "@/projects/edits/barEdits";
import { deletePoint, movePoint } from "@/projects/edits/pointEdits";
import {
  deleteSliceBoundary,
  getPieProjection,
  moveSliceBoundary,
  projectToRim,
} from "@/projects/edits/sliceEdits";
import type { DataPoint, ProjectContent, Series } from "@/projects/types";

/** Identifies a handle across edits. Only a histogram bar has a `high` edge. */
export interface HandleKey {
  readonly seriesId: string;
  readonly pointId: number;
  readonly edge: BarEdge;
}

export interface PointHandle extends HandleKey, Pixel {
  readonly point: DataPoint;
}

function createHandle(seriesId: string, point: DataPoint, edge: BarEdge): PointHandle | null {
  const pixel = edge === "low" ? point.pixel : point.bin?.highPixel;
  return pixel ? { seriesId, pointId: point.id, edge, point, px: pixel.px, py: pixel.py } : null;
}

function appendHandles(handles: PointHandle[], { id, points }: Series): void {
  for (const point of points) {
    const lowHandle = createHandle(id, point, "low");
    const highHandle = point.bin && createHandle(id, point, "high");
    if (lowHandle) handles.push(lowHandle);
    if (highHandle) handles.push(highHandle);
  }
}

/** The active series comes last, so that it wins where handles coincide. */
export function listHandles(content: ProjectContent, activeSeries: Series): PointHandle[] {
  const handles: PointHandle[] = [];
  for (const series of content.series) if (series !== activeSeries) appendHandles(handles, series);
  appendHandles(handles, activeSeries);
  return handles;
}

/** Returns the key that the next point added to `series` will have. */
export function getNextHandleKey(series: Series): HandleKey {
  return { seriesId: series.id, pointId: getNextPointId(series.points), edge: "low" };
}

/** Returns null once the point has been deleted. */
export function resolveHandle(content: ProjectContent, key: HandleKey): PointHandle | null {
  const series = content.series.find(({ id }) => id === key.seriesId);
  const point = series?.points.find(({ id }) => id === key.pointId);
  return point ? createHandle(key.seriesId, point, key.edge) : null;
}

function listHandlesOfBarsAt(
  calibration: CartesianCalibration,
  handles: readonly PointHandle[],
  pixel: Pixel,
): PointHandle[] {
  const transform = createPlotTransform(calibration);
  const { x, y } = convertPixelToData(transform, pixel);
  return handles.filter(({ point: { bin, y: height } }) => {
    if (!bin || x < bin.low || x > bin.high) return false;
    const baseline = getBarBaseline(calibration, transform, height);
    return y >= Math.min(baseline, height) && y <= Math.max(baseline, height);
  });
}

/** Returns the handle that a tap means: the nearest one, or that of the bar or boundary under it. */
export function findHandleAt(
  content: ProjectContent,
  handles: readonly PointHandle[],
  pixel: Pixel,
  radius: number,
): PointHandle | null {
  const findNearest = (candidates: readonly PointHandle[], target: Pixel, maxDistance: number) =>
    candidates[findNearestIndex(candidates, target, maxDistance)] ?? null;
  const { calibration, dataKind } = content;
  if (calibration?.kind === "pie") {
    const rimPixel = projectToRim(getPieProjection(content), pixel);
    const rimDistance = getDistance(calibration.centre, rimPixel);
    const tapDistance = getDistance(calibration.centre, pixel);
    if (tapDistance < radius || tapDistance > rimDistance + radius) return null;
    return findNearest(handles, rimPixel, (radius * rimDistance) / tapDistance);
  }
  const isHistogram = calibration?.kind === "cartesian" && dataKind === "bins";
  const barHandles = isHistogram ? listHandlesOfBarsAt(calibration, handles, pixel) : [];
  return findNearest(barHandles, pixel, Infinity) ?? findNearest(handles, pixel, radius);
}

/** A bar's edge snaps to a neighbour's within `snapDistance` pixels. */
export function moveHandle(
  content: ProjectContent,
  handle: HandleKey,
  pixel: Pixel,
  snapDistance: number,
): ProjectContent {
  const { seriesId, pointId } = handle;
  switch (content.dataKind) {
    case "bins":
      return moveBarCorner(content, seriesId, handle, pixel, snapDistance);
    case "slices":
      return moveSliceBoundary(content, seriesId, pointId, pixel);
    default:
      return movePoint(content, seriesId, pointId, pixel);
  }
}

export function deleteHandle(content: ProjectContent, { seriesId, pointId }: HandleKey) {
  const deleteItem = content.dataKind === "slices" ? deleteSliceBoundary : deletePoint;
  return deleteItem(content, seriesId, pointId);
}
