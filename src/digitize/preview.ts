import type { CanvasCursor } from "@/canvas/types";
import { getNextHandleKey, moveHandle, type PointHandle, resolveHandle } from "@/digitize/handles";
import { EDGE_SNAP_DISTANCE, placeItem } from "@/digitize/placement";
import { type Reading, readHandle, readPixel } from "@/digitize/readings";
import type { Pixel } from "@/geometry/types";
import type { ProjectContent, Series } from "@/projects/types";

/** A finger that is down, and what lifting it would act on. */
export interface PendingEdit {
  readonly cursor: CanvasCursor;
  readonly draggedHandle: PointHandle | undefined;
  readonly isAdding: boolean;
  readonly firstCorner: Pixel | null;
}

/**
 * Returns the bars or slices as lifting the finger would leave them. The cursor alone previews a
 * single point, so a series of thousands is not rebuilt on every move.
 */
export function previewEdit(content: ProjectContent, series: Series, edit: PendingEdit) {
  const { cursor, draggedHandle, isAdding, firstCorner } = edit;
  if (content.dataKind !== "bins" && content.dataKind !== "slices") return content;
  if (draggedHandle) {
    const snapDistance = EDGE_SNAP_DISTANCE * cursor.pixelsPerPoint;
    return moveHandle(content, draggedHandle, cursor.pixel, snapDistance);
  }
  if (!isAdding || (content.dataKind === "bins" && !firstCorner)) return content;
  const placement = placeItem(content, series, cursor, firstCorner);
  return "content" in placement ? placement.content : content;
}

/** Returns the values under the finger; on a pie, those of the slice that starts there. */
export function readPendingEdit(
  previewContent: ProjectContent,
  series: Series,
  { cursor, draggedHandle }: PendingEdit,
  decimals: number,
): Reading[] {
  if (previewContent.dataKind !== "slices")
    return readPixel(previewContent, cursor.pixel, decimals);
  const handle = resolveHandle(previewContent, draggedHandle ?? getNextHandleKey(series));
  return handle ? readHandle(previewContent, handle, decimals) : [];
}
