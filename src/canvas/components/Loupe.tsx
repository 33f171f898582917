import { StyleSheet, View } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
} from "react-native-reanimated";

import { PlacedImage } from "@/canvas/components/PlacedImage";
import type { CursorState } from "@/canvas/hooks/useCursor";
import type { Size } from "@/canvas/types";
import { type CanvasFrame, clamp, convertToScreen, type Viewport } from "@/canvas/viewport";
import { imageTheme } from "@/ui/theme";

/** Sizes in points. */
const LOUPE_SIZE = 128;
const LOUPE_MARGIN = 8;
const FINGER_CLEARANCE = 56;
const CROSSHAIR = { length: 48, gap: 5, width: 1.5 };
const MAGNIFICATION = 3;
/** Points per image pixel. */
const MIN_SCALE = 1;
const MAX_SCALE = 24;

interface LoupeProps {
  uri: string | null;
  imageSize: Size;
  frame: CanvasFrame;
  viewport: SharedValue<Viewport>;
  cursor: CursorState["cursor"];
  color: string;
}

/** Guide lines through the cursor, and its magnified surroundings in a corner away from the finger. */
export function Loupe({ uri, imageSize, frame, viewport, cursor, color }: LoupeProps) {
  const visibility = useAnimatedStyle(() => ({ opacity: cursor.get() ? 1 : 0 }));
  const position = useDerivedValue(() => {
    const current = cursor.get();
    return current ? convertToScreen(viewport.get(), current.pixel) : { x: 0, y: 0 };
  });
  const verticalGuide = useAnimatedStyle(() => ({ transform: [{ translateX: position.get().x }] }));
  const horizontalGuide = useAnimatedStyle(() => ({
    transform: [{ translateY: position.get().y }],
  }));
  const loupeViewport = useDerivedValue(() => {
    const current = cursor.get();
    if (!current) return { scale: MIN_SCALE, x: 0, y: 0 };
    const scale = clamp(MAGNIFICATION / current.pixelsPerPoint, MIN_SCALE, MAX_SCALE);
    const { px, py } = current.pixel;
    return { scale, x: LOUPE_SIZE / 2 - px * scale, y: LOUPE_SIZE / 2 - py * scale };
  });
  const placement = useAnimatedStyle(() => {
    const finger = cursor.get()?.finger;
    const top = frame.top + LOUPE_MARGIN;
    const isFingerAtLeftCorner =
      finger !== undefined &&
      finger.x < frame.left + frame.width / 2 &&
      finger.y < top + LOUPE_SIZE + FINGER_CLEARANCE;
    const offset = isFingerAtLeftCorner ? frame.width - LOUPE_SIZE - LOUPE_MARGIN : LOUPE_MARGIN;
    return { transform: [{ translateX: frame.left + offset }, { translateY: top }] };
  });

  const fill = { backgroundColor: color };
  return (
    <Animated.View testID="canvas-loupe" style={[styles.container, visibility]}>
      <Animated.View style={[styles.guide, styles.verticalGuide, fill, verticalGuide]} />
      <Animated.View style={[styles.guide, styles.horizontalGuide, fill, horizontalGuide]} />
      <Animated.View style={[styles.loupe, placement]}>
        <View style={styles.lens}>
          <PlacedImage uri={uri} size={imageSize} viewport={loupeViewport} />
          {["0deg", "90deg", "180deg", "270deg"].map((rotate) => (
            <View key={rotate} style={[styles.crosshairBox, { transform: [{ rotate }] }]}>
              <View style={[styles.crosshair, fill]} />
            </View>
          ))}
          <View style={styles.rim} />
        </View>
      </Animated.View>
    </Animated.View>
  );
}

const circle = { width: LOUPE_SIZE, height: LOUPE_SIZE, borderRadius: LOUPE_SIZE / 2 };

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
  guide: { position: "absolute", opacity: 0.6 },
  verticalGuide: { left: -0.5, top: 0, bottom: 0, width: 1 },
  horizontalGuide: { top: -0.5, left: 0, right: 0, height: 1 },
  loupe: { ...circle, position: "absolute", left: 0, top: 0, boxShadow: imageTheme.floatingShadow },
  lens: { ...circle, overflow: "hidden", backgroundColor: imageTheme.canvasBackground },
  rim: { ...circle, position: "absolute", borderWidth: 1, borderColor: imageTheme.disabledText },
  crosshairBox: { ...StyleSheet.absoluteFill, alignItems: "center" },
  crosshair: {
    marginTop: LOUPE_SIZE / 2 - CROSSHAIR.gap - CROSSHAIR.length,
    width: CROSSHAIR.width,
    height: CROSSHAIR.length,
  },
});
