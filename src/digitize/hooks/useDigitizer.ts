import { useState } from "react";

import { TOUCH_RADIUS } from "@/canvas/hooks/useCanvasGesture";
import { useImageSnap } from "@/canvas/hooks/useImageSnap";
import { createBarEndFinder } from "@/digitize/featureFinder";
import {
  deleteHandle,
  findHandleAt,
  getNextHandleKey,
  type HandleKey,
  listHandles,
  moveHandle,
  type PointHandle,
  resolveHandle,
} from "@/digitize/handles";
import type { DigitizeMode } from "@/digitize/modes";
import { EDGE_SNAP_DISTANCE, placeItem } from "@/digitize/placement";
import type { Pixel } from "@/geometry/types";
import { useActiveSeries, useProject, useSession } from "@/projects/hooks/useSession";
import { editContent, getActiveSeries, selectSeries } from "@/projects/sessionActions";
import type { ProjectImage } from "@/projects/types";
import { useServices } from "@/services/useServices";
import { useShowToast } from "@/ui/Toast";

const NO_HANDLES: readonly PointHandle[] = [];

/** The mode and selection of the Digitize view, and the edits that its gestures make. */
export function useDigitizer(image: ProjectImage) {
  const session = useSession();
  const { haptics } = useServices();
  const showToast = useShowToast();
  const { content } = useProject();
  const series = useActiveSeries();
  const snapToBarEnd = useImageSnap(image, createBarEndFinder(content));
  const [mode, setMode] = useState<DigitizeMode>("add");
  const [selectedKey, setSelectedKey] = useState<HandleKey | null>(null);
  const [tappedCorner, setTappedCorner] = useState<Pixel | null>(null);
  const firstCorner = content.dataKind === "bins" ? tappedCorner : null;
  const selection = selectedKey && resolveHandle(content, selectedKey);
  const draggableHandles = mode === "move" ? listHandles(content, series) : NO_HANDLES;

  function selectHandle(handle: HandleKey | null) {
    setSelectedKey(handle);
    if (handle) selectSeries(session, handle.seriesId);
  }

  function addAt(pixel: Pixel, pixelsPerPoint: number) {
    if (content.dataKind === "bins" && !firstCorner) {
      setTappedCorner(pixel);
      return haptics.playTick();
    }
    // Two quick taps can both arrive before the next render.
    const current = session.state.project.content;
    const currentSeries = getActiveSeries(current, series.id);
    const target = { pixel, pixelsPerPoint, snapToBarEnd };
    const placement = placeItem(current, currentSeries, target, firstCorner);
    if ("refusal" in placement) return showToast(placement.refusal);
    editContent(session, () => placement.content);
    setTappedCorner(null);
    selectHandle(getNextHandleKey(currentSeries));
    haptics.playImpact();
  }

  function handleTap(pixel: Pixel, pixelsPerPoint: number) {
    if (mode === "add") return addAt(pixel, pixelsPerPoint);
    const handles = listHandles(content, series);
    const handle = findHandleAt(content, handles, pixel, TOUCH_RADIUS * pixelsPerPoint);
    if (mode === "move") {
      selectHandle(handle);
      if (handle) haptics.playTick();
    } else if (handle) {
      editContent(session, (current) => deleteHandle(current, handle));
      haptics.playImpact();
    }
  }

  function handleMove(handleIndex: number, pixel: Pixel, pixelsPerPoint: number) {
    const handle = draggableHandles[handleIndex];
    if (!handle) return;
    const snapDistance = EDGE_SNAP_DISTANCE * pixelsPerPoint;
    editContent(session, (current) => moveHandle(current, handle, pixel, snapDistance));
    selectHandle(handle);
    haptics.playImpact();
  }

  function nudgeSelection(deltaX: number, deltaY: number) {
    if (!selection) return;
    const pixel = { px: selection.px + deltaX, py: selection.py + deltaY };
    editContent(session, (current) => moveHandle(current, selection, pixel, 0));
    haptics.playTick();
  }

  function changeMode(newMode: DigitizeMode) {
    setMode(newMode);
    setTappedCorner(null);
    setSelectedKey(null);
    haptics.playTick();
  }

  return {
    mode,
    selection,
    firstCorner,
    draggableHandles,
    changeMode,
    handleTap,
    handleMove,
    nudgeSelection,
    clearSelection: () => setSelectedKey(null),
    cancelCorner: () => setTappedCorner(null),
  };
}

export type Digitizer = ReturnType<typeof useDigitizer>;
