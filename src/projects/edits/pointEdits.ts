/** Edits of `points` and `categories`, and the edits that every kind of point shares. */
import { convertPixelToData, createPlotTransform } from "@/geometry/plotTransform";
import type { DataValues, Pixel } from "@/geometry/types";
import { createPoint, getNextPointId, updateSeries } from "@/projects/content";
import type { DataPoint, ProjectContent } from "@/projects/types";

export function getPlotTransform({ calibration }: ProjectContent) {
  if (!calibration || calibration.kind === "pie") {
    throw new TypeError(`content.calibration must have axes, received ${calibration?.kind}`);
  }
  return createPlotTransform(calibration);
}

/** Returns the function from a pixel to the `x` and `y` of a point or a category bar there. */
export function createPixelReader(content: ProjectContent): (pixel: Pixel) => DataValues {
  const transform = getPlotTransform(content);
  if (content.dataKind !== "categories") return (pixel) => convertPixelToData(transform, pixel);
  return (pixel) => ({ x: 0, y: convertPixelToData(transform, pixel).y });
}

/** Returns `content` itself when the series does not exist or `update` returns its argument. */
export function updatePoints(
  content: ProjectContent,
  seriesId: string,
  update: (points: readonly DataPoint[]) => readonly DataPoint[],
): ProjectContent {
  const series = content.series.find(({ id }) => id === seriesId);
  if (!series) return content;
  const points = update(series.points);
  if (points === series.points) return content;
  const tracedLineWidth = points.length > 0 ? series.tracedLineWidth : null;
  return updateSeries(content, seriesId, () => ({ points, tracedLineWidth }));
}

/** Returns `points` itself when no point has `pointId` or `update` returns its argument. */
export function replacePoint(
  points: readonly DataPoint[],
  pointId: number,
  update: (point: DataPoint) => DataPoint,
): readonly DataPoint[] {
  const index = points.findIndex(({ id }) => id === pointId);
  if (index < 0) return points;
  const point = update(points[index]);
  return point === points[index] ? points : points.with(index, point);
}

/** Appends a point, or a category bar, at each of `pixels`. */
export function addPoints(content: ProjectContent, seriesId: string, pixels: readonly Pixel[]) {
  if (pixels.length === 0) return content;
  const readPixel = createPixelReader(content);
  return updatePoints(content, seriesId, (points) => {
    const firstId = getNextPointId(points);
    return points.concat(
      pixels.map((pixel, index) =>
        createPoint({ id: firstId + index, ...readPixel(pixel), pixel }),
      ),
    );
  });
}

export function movePoint(
  content: ProjectContent,
  seriesId: string,
  pointId: number,
  pixel: Pixel,
) {
  const values = createPixelReader(content)(pixel);
  return updatePoints(content, seriesId, (points) =>
    replacePoint(points, pointId, (point) => ({ ...point, ...values, pixel })),
  );
}

/** Deletes a point or a bar. A slice is deleted with `deleteSliceBoundary`. */
export function deletePoint(content: ProjectContent, seriesId: string, pointId: number) {
  return updatePoints(content, seriesId, (points) => {
    const remainingPoints = points.filter(({ id }) => id !== pointId);
    return remainingPoints.length === points.length ? points : remainingPoints;
  });
}

export function setPointLabel(
  content: ProjectContent,
  seriesId: string,
  pointId: number,
  label: string,
) {
  return updatePoints(content, seriesId, (points) =>
    replacePoint(points, pointId, (point) => (point.label === label ? point : { ...point, label })),
  );
}
