import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from "react-native-reanimated";

import { FULL_CROP, moveCropCorner, type CropCorner } from "@/import/cropFractions";
import type { CropFractions, ImageSize } from "@/services/imageProcessor";
import { imageTheme, MIN_TARGET_SIZE } from "@/ui/theme";

const CORNERS: readonly CropCorner[] = [
  { horizontalEdge: "left", verticalEdge: "top" },
  { horizontalEdge: "right", verticalEdge: "top" },
  { horizontalEdge: "right", verticalEdge: "bottom" },
  { horizontalEdge: "left", verticalEdge: "bottom" },
];

const ACCESSIBILITY_STEP_FRACTION = 0.05;

interface CropFrameProps {
  crop: SharedValue<CropFractions>;
  /** The displayed size of the image, over which the frame lies. */
  size: ImageSize;
}

export function CropFrame({ crop, size }: CropFrameProps) {
  // The borders of a view that covers the image dim everything outside the crop.
  const dimStyle = useAnimatedStyle(() => ({
    borderLeftWidth: crop.get().left * size.width,
    borderTopWidth: crop.get().top * size.height,
    borderRightWidth: (1 - crop.get().right) * size.width,
    borderBottomWidth: (1 - crop.get().bottom) * size.height,
  }));
  return (
    <>
      <Animated.View style={[styles.dim, size, dimStyle]}>
        <View style={styles.outline} />
      </Animated.View>
      {CORNERS.map((corner, index) => (
        <CropHandle key={index} corner={corner} crop={crop} size={size} />
      ))}
    </>
  );
}

function CropHandle({ corner, crop, size }: CropFrameProps & { corner: CropCorner }) {
  const { horizontalEdge, verticalEdge } = corner;
  const startCrop = useSharedValue(FULL_CROP);
  const pan = Gesture.Pan()
    .minDistance(0)
    .onBegin(() => startCrop.set(crop.get()))
    .onUpdate(({ translationX, translationY }) =>
      crop.set(
        moveCropCorner(
          startCrop.get(),
          corner,
          translationX / size.width,
          translationY / size.height,
        ),
      ),
    );
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: crop.get()[horizontalEdge] * size.width },
      { translateY: crop.get()[verticalEdge] * size.height },
    ],
  }));

  function stepInwards(fraction: number) {
    const deltaX = horizontalEdge === "left" ? fraction : -fraction;
    crop.set(
      moveCropCorner(crop.get(), corner, deltaX, verticalEdge === "top" ? fraction : -fraction),
    );
  }

  return (
    <GestureDetector gesture={pan}>
      <Animated.View
        accessible
        role="slider"
        aria-label={`Crop corner, ${verticalEdge} ${horizontalEdge}`}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) =>
          stepInwards(
            ACCESSIBILITY_STEP_FRACTION * (nativeEvent.actionName === "increment" ? 1 : -1),
          )
        }
        style={[styles.handle, positionStyle]}
      >
        <View style={styles.knob} />
      </Animated.View>
    </GestureDetector>
  );
}

/** The parent pads the image by this much, because Android ignores touches outside a parent. */
export const CROP_FRAME_PADDING = MIN_TARGET_SIZE / 2;

const styles = StyleSheet.create({
  dim: {
    position: "absolute",
    left: CROP_FRAME_PADDING,
    top: CROP_FRAME_PADDING,
    borderColor: imageTheme.scrim,
    pointerEvents: "none",
  },
  outline: { flex: 1, borderWidth: 2, borderColor: imageTheme.accent },
  handle: {
    position: "absolute",
    left: 0,
    top: 0,
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  knob: {
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 3,
    borderColor: imageTheme.card,
    backgroundColor: imageTheme.accent,
    boxShadow: imageTheme.floatingShadow,
  },
});
