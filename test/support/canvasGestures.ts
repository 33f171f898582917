/** Drives the gestures of the frontmost `ImageCanvas` in image pixels. */
import { act, screen } from "@testing-library/react-native";
import { PixelRatio } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { getAnimatedStyle } from "react-native-reanimated";

import { convertToScreen, type Viewport } from "@/canvas/viewport";
import type { Pixel } from "@/geometry/types";

type GestureEvents = Parameters<typeof fireGestureHandler>[1];

/** Lets scheduled worklets, animation frames and calls back to React run. */
async function flushFrames(): Promise<void> {
  await act(async () => {
    jest.advanceTimersByTime(50);
  });
}

export async function getCanvasViewport(): Promise<Viewport> {
  await flushFrames();
  const image = screen.getAllByTestId("canvas-image").at(-1);
  const [{ translateX }, { translateY }, { scale }] = getAnimatedStyle(image).transform as Record<
    string,
    number
  >[];
  return { scale: scale / PixelRatio.get(), x: translateX, y: translateY };
}

export async function fireCanvasGesture(
  name: "tap" | "hold" | "drag" | "pinch",
  events: GestureEvents,
): Promise<void> {
  const canvasId = screen.getAllByTestId("canvas").at(-1).props.id;
  await act(async () => fireGestureHandler(getByGestureTestId(`${canvasId}-${name}`), events));
  await flushFrames();
}

export async function tapPixel(pixel: Pixel): Promise<void> {
  const point = convertToScreen(await getCanvasViewport(), pixel);
  await fireCanvasGesture("tap", [
    { state: State.BEGAN, ...point },
    { state: State.ACTIVE, ...point },
    { state: State.END, ...point },
  ]);
}

/** Slides one finger. With `gesture: "hold"` it rests first, which shows the loupe. */
export async function dragPixel(
  from: Pixel,
  to: Pixel,
  {
    gesture = "drag",
    isCancelled = false,
  }: { gesture?: "drag" | "hold"; isCancelled?: boolean } = {},
): Promise<void> {
  const viewport = await getCanvasViewport();
  const start = { ...convertToScreen(viewport, from), translationX: 0, translationY: 0 };
  const { x, y } = convertToScreen(viewport, to);
  const end = { x, y, translationX: x - start.x, translationY: y - start.y };
  await fireCanvasGesture(gesture, [
    { state: State.BEGAN, ...start },
    { state: State.ACTIVE, ...start },
    { state: State.ACTIVE, ...end },
    { state: isCancelled ? State.CANCELLED : State.END, ...end },
  ]);
}
