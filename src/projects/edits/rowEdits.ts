/** Edits made in the table. Typed numbers are kept exactly, and the point's pixel moves to match. */
import { getMiddleValue } from "@/geometry/axisMapping";
import { convertDataToPixel, convertPixelToData } from "@/geometry/plotTransform";
import { createPoint, getNextPointId } from "@/projects/content";
import { reshapeBar } from "@/projects/edits/barEdits";
import { getPlotTransform, replacePoint, updatePoints } from "@/projects/edits/pointEdits";
import { deleteSliceBoundary } from "@/projects/edits/sliceEdits";
import { rebalanceSlices } from "@/projects/edits/sliceRowEdits";
import type { DataPoint, ProjectContent } from "@/projects/types";

/** An absent field keeps its value. `low` and `high` are a bar's edges, and a slice's `y` is its share. */
export interface RowChanges {
  readonly x?: number;
  readonly y?: number;
  readonly low?: number;
  readonly high?: number;
  readonly value?: number | null;
  readonly label?: string;
  readonly isExcluded?: boolean;
}

function reshapeRow(content: ProjectContent, bar: DataPoint, low: number, high: number): DataPoint {
  if (content.calibration) return reshapeBar(getPlotTransform(content), bar, [low, high], bar.y);
  return { ...bar, x: getMiddleValue(low, high, "linear"), bin: { low, high, highPixel: null } };
}

function updatePixel(content: ProjectContent, point: DataPoint): DataPoint {
  if (!content.calibration || content.dataKind === "slices") return point;
  const transform = getPlotTransform(content);
  if (content.dataKind === "points")
    return { ...point, pixel: convertDataToPixel(transform, point) };
  // A category bar keeps its position across the axis. One that was typed in has none.
  if (!point.pixel) return point;
  const { x } = convertPixelToData(transform, point.pixel);
  return { ...point, pixel: convertDataToPixel(transform, { x, y: point.y }) };
}

function changesPosition({ x, y, low, high }: RowChanges): boolean {
  return (x ?? y ?? low ?? high) !== undefined;
}

function applyChanges(content: ProjectContent, point: DataPoint, changes: RowChanges): DataPoint {
  const { low = point.bin?.low, high = point.bin?.high, ...fields } = changes;
  const changedPoint = { ...point, ...fields };
  if (!changesPosition(changes)) return changedPoint;
  return low !== undefined && high !== undefined
    ? reshapeRow(content, changedPoint, low, high)
    : updatePixel(content, changedPoint);
}

function updateDependentRows(content: ProjectContent, seriesId: string, changes: RowChanges) {
  const resizesSlice = content.dataKind === "slices" && (changes.y ?? changes.value) !== undefined;
  return resizesSlice ? rebalanceSlices(content, seriesId) : content;
}

export function updateRow(
  content: ProjectContent,
  seriesId: string,
  pointId: number,
  changes: RowChanges,
): ProjectContent {
  if (Object.keys(changes).length === 0) return content;
  const edited = updatePoints(content, seriesId, (points) =>
    replacePoint(points, pointId, (point) => applyChanges(content, point, changes)),
  );
  return edited === content ? content : updateDependentRows(edited, seriesId, changes);
}

/** Appends a row. `fields` has every number that the content's kind requires. */
export function addRow(
  content: ProjectContent,
  seriesId: string,
  fields: RowChanges,
): ProjectContent {
  const edited = updatePoints(content, seriesId, (points) => {
    const point = createPoint({ id: getNextPointId(points), x: 0, y: 0 });
    return points.concat(applyChanges(content, point, fields));
  });
  return edited === content ? content : updateDependentRows(edited, seriesId, fields);
}

/** As on the image, a digitized slice that is deleted joins the slice before it. */
export function deleteRows(
  content: ProjectContent,
  seriesId: string,
  pointIds: ReadonlySet<number>,
): ProjectContent {
  if (content.calibration?.kind === "pie") {
    return [...pointIds].reduce((edited, id) => deleteSliceBoundary(edited, seriesId, id), content);
  }
  const edited = updatePoints(content, seriesId, (points) => {
    const remainingPoints = points.filter(({ id }) => !pointIds.has(id));
    return remainingPoints.length === points.length ? points : remainingPoints;
  });
  return edited !== content && content.dataKind === "slices"
    ? rebalanceSlices(edited, seriesId)
    : edited;
}

export function setRowsExcluded(
  content: ProjectContent,
  seriesId: string,
  pointIds: ReadonlySet<number>,
  isExcluded: boolean,
): ProjectContent {
  const needsChange = (point: DataPoint) =>
    point.isExcluded !== isExcluded && pointIds.has(point.id);
  return updatePoints(content, seriesId, (points) =>
    points.some(needsChange)
      ? points.map((point) => (needsChange(point) ? { ...point, isExcluded } : point))
      : points,
  );
}

/**
 * Reorders the series itself, so that copies and exports have the order of the table. Does nothing
 * if the series no longer holds `originalPoints`, because that would undo the edit made meanwhile.
 */
export function reorderRows(
  content: ProjectContent,
  seriesId: string,
  originalPoints: readonly DataPoint[],
  orderedPoints: readonly DataPoint[],
): ProjectContent {
  return updatePoints(content, seriesId, (points) =>
    points === originalPoints ? orderedPoints : points,
  );
}
