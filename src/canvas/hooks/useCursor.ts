/**
 * The cursor of a hold or a drag. The finger moves it on the UI thread, and the JavaScript thread
 * follows as fast as it can, to snap it and to report it.
 */
import { useRef } from "react";
import { type SharedValue, useDerivedValue, useSharedValue } from "react-native-reanimated";

import { advanceSlide, type SlideState, startSlide } from "@/canvas/snapOverride";
import type { CanvasCallbacks, CanvasCursor } from "@/canvas/types";
import type { ScreenPoint } from "@/canvas/viewport";
import type { Pixel } from "@/geometry/types";
import { useServices } from "@/services/useServices";

/** In points. */
const SNAP_RADIUS = 14;

export interface Touch extends CanvasCursor {
  readonly finger: ScreenPoint;
}

export interface CursorState {
  /** Where the finger points, before snapping; null between gestures. */
  readonly touch: SharedValue<Touch | null>;
  /** `touch`, moved to the feature that it has snapped to. */
  readonly cursor: Readonly<SharedValue<Touch | null>>;
  /** True from the scheduling of `reportMove` until it runs, so calls never queue up. */
  readonly isReportPending: SharedValue<boolean>;
  reportMove(): void;
  /** Commits `finalTouch`, or rolls the gesture back if it is null. */
  reportEnd(finalTouch: Touch | null): void;
  reportTap(pixel: Pixel, pixelsPerPoint: number): void;
}

export function useCursor({
  onTap,
  onHandleMove,
  onCursorChange,
  snap,
}: CanvasCallbacks): CursorState {
  const { haptics } = useServices();
  const touch = useSharedValue<Touch | null>(null);
  const snappedPixel = useSharedValue<Pixel | null>(null);
  const isReportPending = useSharedValue(false);
  const slideRef = useRef<{ state: SlideState; isSnapped: boolean } | null>(null);
  const cursor = useDerivedValue(() => {
    const current = touch.get();
    const pixel = snappedPixel.get();
    return current && pixel ? { ...current, pixel } : current;
  });

  function findSnap({ pixel, pixelsPerPoint, handleIndex }: CanvasCursor): Pixel | null {
    if (!snap || slideRef.current?.state.isSnapOverridden) return null;
    return snap(pixel, SNAP_RADIUS * pixelsPerPoint, handleIndex);
  }

  function reportMove() {
    isReportPending.set(false);
    const current = touch.get();
    if (!current) return;
    const previous = slideRef.current;
    const state = previous
      ? advanceSlide(previous.state, current.finger, performance.now(), previous.isSnapped)
      : startSlide(current.finger, performance.now());
    slideRef.current = { state, isSnapped: false };
    const target = findSnap(current);
    slideRef.current = { state, isSnapped: target !== null };
    if (!previous || (target && !previous.isSnapped)) haptics.playTick();
    snappedPixel.set(target);
    onCursorChange?.({ ...current, pixel: target ?? current.pixel });
  }

  function reportEnd(finalTouch: Touch | null) {
    if (finalTouch) {
      const { handleIndex, pixelsPerPoint } = finalTouch;
      const pixel = findSnap(finalTouch) ?? finalTouch.pixel;
      if (handleIndex === null) onTap?.(pixel, pixelsPerPoint);
      else onHandleMove?.(handleIndex, pixel, pixelsPerPoint);
    }
    slideRef.current = null;
    snappedPixel.set(null);
    onCursorChange?.(null);
  }

  function reportTap(pixel: Pixel, pixelsPerPoint: number) {
    onTap?.(findSnap({ pixel, pixelsPerPoint, handleIndex: null }) ?? pixel, pixelsPerPoint);
  }

  return { touch, cursor, isReportPending, reportMove, reportEnd, reportTap };
}
