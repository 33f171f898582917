import { useEffect } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { ChartZoom, Position, Rectangle } from "@/charts/types";
import { panZoom, scaleZoom } from "@/charts/zoom";

export const MAX_TAP_DISTANCE = 10;
/** The ticks belong to the drawn zoom, so they fade while a gesture shows another. */
const MOVING_AXES_OPACITY = 0.25;

interface ChartZoomOptions {
  plotArea: Rectangle;
  /** The zoom at which the chart is drawn. */
  zoom: ChartZoom;
  onZoomChange: (zoom: ChartZoom) => void;
  onTap: (position: Position) => void;
}

/**
 * During a pinch or a pan, the UI thread transforms the marks as they are drawn. When the gesture
 * ends, `onZoomChange` has them drawn again. `marksStyle` is for a view that is centred on the plot
 * area.
 */
export function useChartZoom({ plotArea, zoom, onZoomChange, onTap }: ChartZoomOptions) {
  const liveZoom = useSharedValue(zoom);
  const focus = useSharedValue({ x: 0.5, y: 0.5 });
  const activeGestureCount = useSharedValue(0);
  useEffect(() => {
    if (activeGestureCount.get() === 0) liveZoom.set(zoom);
  }, [activeGestureCount, liveZoom, zoom]);

  const { x, y, width, height } = plotArea;
  const startGesture = () => {
    "worklet";
    activeGestureCount.set(activeGestureCount.get() + 1);
  };
  const endGesture = () => {
    "worklet";
    activeGestureCount.set(activeGestureCount.get() - 1);
    scheduleOnRN(onZoomChange, liveZoom.get());
  };
  const pinch = Gesture.Pinch()
    .withTestId("chart-pinch")
    // Touches are relative to the view on every platform, which the event's focal point is not.
    .onTouchesMove(({ allTouches: [first, second] }) => {
      "worklet";
      if (!first || !second) return;
      focus.set({
        x: ((first.x + second.x) / 2 - x) / width,
        y: ((first.y + second.y) / 2 - y) / height,
      });
    })
    .onStart(startGesture)
    .onChange(({ scaleChange }) => {
      "worklet";
      liveZoom.set(scaleZoom(liveZoom.get(), scaleChange, focus.get().x, focus.get().y));
    })
    .onEnd(endGesture);
  // Until the chart is zoomed in, one finger scrolls the screen around it.
  const pan = Gesture.Pan()
    .enabled(zoom.scale > 1)
    .averageTouches(true)
    .onStart(startGesture)
    .onChange(({ changeX, changeY }) => {
      "worklet";
      liveZoom.set(panZoom(liveZoom.get(), changeX / width, changeY / height));
    })
    .onEnd(endGesture);
  const tap = Gesture.Tap()
    .withTestId("chart-tap")
    .maxDistance(MAX_TAP_DISTANCE)
    .onEnd((event, isSuccess) => {
      "worklet";
      if (isSuccess) scheduleOnRN(onTap, { x: event.x, y: event.y });
    });

  const marksStyle = useAnimatedStyle(() => {
    const { scale, left, top } = liveZoom.get();
    const ratio = scale / zoom.scale;
    const centreShift = (ratio - 1) / 2;
    return {
      transform: [
        { translateX: ((zoom.left - left) * scale + centreShift) * width },
        { translateY: ((zoom.top - top) * scale + centreShift) * height },
        { scale: ratio },
      ],
    };
  });
  const axesStyle = useAnimatedStyle(() => {
    const { scale, left, top } = liveZoom.get();
    const isSettled = scale === zoom.scale && left === zoom.left && top === zoom.top;
    return { opacity: isSettled ? 1 : MOVING_AXES_OPACITY };
  });

  return { gesture: Gesture.Race(Gesture.Simultaneous(pinch, pan), tap), marksStyle, axesStyle };
}
