import { type Ref, useImperativeHandle, useLayoutEffect, useRef } from "react";
import { type SharedValue, useSharedValue, withTiming } from "react-native-reanimated";

import type { CanvasCommands } from "@/canvas/types";
import {
  type CanvasFrame,
  fitViewport,
  getFrameCentre,
  panViewport,
  revealInViewport,
  type Viewport,
  zoomViewport,
} from "@/canvas/viewport";
import type { PixelRectangle } from "@/detection/types";
import type { Pixel } from "@/geometry/types";

const TRANSITION = { duration: 200 };

export interface ViewportState {
  readonly viewport: SharedValue<Viewport>;
  /** True until the user pans or zooms. Meanwhile, the image is fitted to every new frame. */
  readonly isFitted: SharedValue<boolean>;
}

/** Shows `initialArea`, if given, until the user asks for the whole image. */
export function useViewport(
  frame: CanvasFrame,
  initialArea?: PixelRectangle,
  ref?: Ref<CanvasCommands>,
): ViewportState {
  const viewport = useSharedValue(fitViewport(frame, initialArea));
  const fittedAreaRef = useRef(initialArea);
  const isFitted = useSharedValue(true);
  const revealedPixelRef = useRef<Pixel | null>(null);

  function animateTo(target: Viewport) {
    viewport.set(withTiming(target, TRANSITION));
  }

  useLayoutEffect(() => {
    if (isFitted.get()) return viewport.set(fitViewport(frame, fittedAreaRef.current));
    const target = panViewport(viewport.get(), frame, 0, 0);
    const pixel = revealedPixelRef.current;
    revealedPixelRef.current = null;
    viewport.set(withTiming(pixel ? revealInViewport(target, frame, pixel) : target, TRANSITION));
  }, [frame, isFitted, viewport]);

  useImperativeHandle(ref, () => ({
    zoomBy(factor) {
      isFitted.set(false);
      animateTo(zoomViewport(viewport.get(), frame, factor, getFrameCentre(frame)));
    },
    fitImage() {
      isFitted.set(true);
      fittedAreaRef.current = undefined;
      animateTo(fitViewport(frame));
    },
    revealPixel(pixel) {
      if (isFitted.get()) return;
      revealedPixelRef.current = pixel;
      animateTo(revealInViewport(viewport.get(), frame, pixel));
    },
  }));

  return { viewport, isFitted };
}
