import {
  Gesture,
  type GestureStateManager,
  type GestureTouchEvent,
} from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { CursorState, Touch } from "@/canvas/hooks/useCursor";
import type { ViewportState } from "@/canvas/hooks/useViewport";
import { findNearestPosition } from "@/canvas/overlayPaths";
import {
  type CanvasFrame,
  clamp,
  convertToPixel,
  panViewport,
  type ScreenPoint,
  zoomViewport,
} from "@/canvas/viewport";
import type { Pixel } from "@/geometry/types";

const HOLD_DELAY_MS = 280;
/** Distances in points. */
const MIN_DRAG_DISTANCE = 8;
export const TOUCH_RADIUS = 24;

interface CanvasGestureOptions extends ViewportState {
  /** Prefixes the test id of each gesture, since several canvases can be mounted. */
  readonly canvasId: string;
  readonly frame: CanvasFrame;
  readonly cursorState: CursorState;
  readonly handlePositions: Float32Array;
  /** Whether a hold away from every handle shows the cursor. */
  readonly canPlace: boolean;
}

interface SlideEvent extends ScreenPoint {
  readonly changeX: number;
  readonly changeY: number;
}

function isOnImage({ px, py }: Pixel, frame: CanvasFrame): boolean {
  "worklet";
  return px >= 0 && px <= frame.imageWidth && py >= 0 && py <= frame.imageHeight;
}

function failOnSecondFinger(event: GestureTouchEvent, stateManager: GestureStateManager): void {
  "worklet";
  if (event.numberOfTouches > 1) stateManager.fail();
}

/** Keeps the cursor on the image, without a jump for a handle that starts outside it. */
function moveTouch(start: Touch, finger: ScreenPoint, frame: CanvasFrame): Touch {
  "worklet";
  const { px, py } = start.pixel;
  const movedPx = px + (finger.x - start.finger.x) * start.pixelsPerPoint;
  const movedPy = py + (finger.y - start.finger.y) * start.pixelsPerPoint;
  const pixel = {
    px: clamp(movedPx, Math.min(px, 0), Math.max(px, frame.imageWidth)),
    py: clamp(movedPy, Math.min(py, 0), Math.max(py, frame.imageHeight)),
  };
  return { ...start, finger, pixel };
}

/** Tap, hold-and-slide, drag, pan and pinch. All run on the UI thread. A second finger cancels an edit. */
export function useCanvasGesture(options: CanvasGestureOptions) {
  const { canvasId, viewport, isFitted, frame, handlePositions, canPlace } = options;
  const { touch, isReportPending, reportMove, reportEnd, reportTap } = options.cursorState;
  const touchDownPoint = useSharedValue<ScreenPoint>({ x: 0, y: 0 });
  const startTouch = useSharedValue<Touch | null>(null);

  const moveCursor = (finger: ScreenPoint) => {
    "worklet";
    const start = startTouch.get();
    if (!start) return;
    touch.set(moveTouch(start, finger, frame));
    if (isReportPending.get()) return;
    isReportPending.set(true);
    scheduleOnRN(reportMove);
  };

  /** Picks up the handle at `grabPoint`, or else points at the finger if `canStartAnywhere`. */
  const startCursor = (grabPoint: ScreenPoint, finger: ScreenPoint, canStartAnywhere: boolean) => {
    "worklet";
    const pixelsPerPoint = 1 / viewport.get().scale;
    let pixel = convertToPixel(viewport.get(), grabPoint);
    const handleIndex = findNearestPosition(handlePositions, pixel, TOUCH_RADIUS * pixelsPerPoint);
    if (handleIndex !== null) {
      pixel = { px: handlePositions[2 * handleIndex], py: handlePositions[2 * handleIndex + 1] };
    } else if (!canStartAnywhere || !isOnImage(pixel, frame)) {
      return;
    }
    startTouch.set({ pixel, handleIndex, pixelsPerPoint, finger });
    moveCursor(finger);
  };

  const endCursor = (isCommitted: boolean) => {
    "worklet";
    const start = startTouch.get();
    const end = touch.get();
    if (!start || !end) return;
    const isUnmovedHandle =
      end.handleIndex !== null &&
      end.finger.x === start.finger.x &&
      end.finger.y === start.finger.y;
    startTouch.set(null);
    touch.set(null);
    scheduleOnRN(reportEnd, isCommitted && !isUnmovedHandle ? end : null);
  };

  /** Moves the cursor if there is one, and pans otherwise. */
  const handleSlide = ({ x, y, changeX, changeY }: SlideEvent) => {
    "worklet";
    if (startTouch.get()) return moveCursor({ x, y });
    isFitted.set(false);
    viewport.set(panViewport(viewport.get(), frame, changeX, changeY));
  };

  const endSlide = (_: unknown, isSuccessful: boolean) => {
    "worklet";
    endCursor(isSuccessful);
  };

  const tap = Gesture.Tap()
    .withTestId(`${canvasId}-tap`)
    .maxDistance(MIN_DRAG_DISTANCE)
    .onTouchesDown(failOnSecondFinger)
    .onEnd(({ x, y }, isSuccessful) => {
      "worklet";
      const pixel = convertToPixel(viewport.get(), { x, y });
      if (!isSuccessful || !isOnImage(pixel, frame)) return;
      scheduleOnRN(reportTap, pixel, 1 / viewport.get().scale);
    });

  const hold = Gesture.Pan()
    .withTestId(`${canvasId}-hold`)
    .activateAfterLongPress(HOLD_DELAY_MS)
    .onTouchesDown((event, stateManager) => {
      "worklet";
      if (event.numberOfTouches > 1) endCursor(false);
      failOnSecondFinger(event, stateManager);
    })
    .onStart(({ x, y, numberOfPointers }) => {
      "worklet";
      if (numberOfPointers === 1) startCursor({ x, y }, { x, y }, canPlace);
    })
    .onChange(handleSlide)
    .onEnd(endSlide);

  const drag = Gesture.Pan()
    .withTestId(`${canvasId}-drag`)
    .minDistance(MIN_DRAG_DISTANCE)
    .averageTouches(true)
    .onTouchesDown(({ numberOfTouches }) => {
      "worklet";
      if (numberOfTouches > 1) endCursor(false);
    })
    .onBegin(({ x, y }) => {
      "worklet";
      touchDownPoint.set({ x, y });
    })
    .onStart(({ x, y, numberOfPointers }) => {
      "worklet";
      if (numberOfPointers === 1) startCursor(touchDownPoint.get(), { x, y }, false);
    })
    .onChange(handleSlide)
    .onEnd(endSlide);

  const pinch = Gesture.Pinch()
    .withTestId(`${canvasId}-pinch`)
    .onChange(({ scaleChange, focalX, focalY }) => {
      "worklet";
      isFitted.set(false);
      viewport.set(zoomViewport(viewport.get(), frame, scaleChange, { x: focalX, y: focalY }));
    });

  return Gesture.Simultaneous(pinch, Gesture.Race(hold, drag, tap));
}
