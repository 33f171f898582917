/**
 * Decides when a slide overrides the snap. A finger that keeps moving slowly after the cursor has
 * snapped is aiming beside the feature; one that then moves away quickly wants the snap back.
 */
import { clamp, type ScreenPoint } from "@/canvas/viewport";

/** In points per millisecond. */
const MAX_SLOW_SPEED = 0.06;
/** A finger at rest sends no events, so a longer interval says nothing about its speed. */
const MAX_EVENT_INTERVAL_MS = 100;
/** A busy thread can receive the events of two frames almost at once. */
const MIN_EVENT_INTERVAL_MS = 16;
/** Distances in points. */
const OVERRIDE_DISTANCE = 6;
const RESUME_DISTANCE = 24;

export interface SlideState {
  readonly position: ScreenPoint;
  readonly timeMs: number;
  /** Where the slow, snapped part of the slide began. */
  readonly anchor: ScreenPoint;
  readonly isSnapOverridden: boolean;
}

export function startSlide(position: ScreenPoint, timeMs: number): SlideState {
  return { position, timeMs, anchor: position, isSnapOverridden: false };
}

export function advanceSlide(
  slide: SlideState,
  position: ScreenPoint,
  timeMs: number,
  wasSnapped: boolean,
): SlideState {
  const measureFrom = ({ x, y }: ScreenPoint) => Math.hypot(position.x - x, position.y - y);
  const intervalMs = clamp(timeMs - slide.timeMs, MIN_EVENT_INTERVAL_MS, MAX_EVENT_INTERVAL_MS);
  const isSlow = measureFrom(slide.position) <= MAX_SLOW_SPEED * intervalMs;
  const anchorDistance = measureFrom(slide.anchor);
  const isDeliberate = slide.isSnapOverridden
    ? isSlow || anchorDistance < RESUME_DISTANCE
    : isSlow && wasSnapped;
  if (!isDeliberate) return startSlide(position, timeMs);
  const isSnapOverridden = slide.isSnapOverridden || anchorDistance >= OVERRIDE_DISTANCE;
  return { position, timeMs, anchor: slide.anchor, isSnapOverridden };
}
