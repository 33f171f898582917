/** Views of a constant screen size that stay on one pixel of the image. */
import { StyleSheet, View } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
} from "react-native-reanimated";

import type { CursorState } from "@/canvas/hooks/useCursor";
import type { CanvasLabel } from "@/canvas/types";
import { type CanvasFrame, convertToScreen, type Viewport } from "@/canvas/viewport";
import type { Pixel } from "@/geometry/types";
import { Text } from "@/ui/Text";
import { imageTheme } from "@/ui/theme";

/** Sizes in points. */
const RING_SIZE = 18;
const CAPSULE_BOX = { width: 132, height: 24 };
const LABEL_OFFSET = { x: 24, y: 20 };

function Capsule({ text, color }: Pick<CanvasLabel, "text" | "color">) {
  return (
    <View style={[styles.capsule, { backgroundColor: color }]}>
      <Text
        variant="caption"
        weight="bold"
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        isTabular
        style={styles.capsuleText}
      >
        {text}
      </Text>
    </View>
  );
}

export function LabelPin({
  label,
  viewport,
}: {
  label: CanvasLabel;
  viewport: SharedValue<Viewport>;
}) {
  const { px, py, offsetY = 0 } = label;
  const placement = useAnimatedStyle(() => {
    const { x, y } = convertToScreen(viewport.get(), { px, py });
    return { transform: [{ translateX: x }, { translateY: y + offsetY }] };
  });
  return (
    <Animated.View style={[styles.capsuleBox, placement]}>
      <Capsule text={label.text} color={label.color} />
    </Animated.View>
  );
}

interface HandlePinProps extends Pixel {
  index: number;
  color: string;
  label?: string;
  viewport: SharedValue<Viewport>;
  cursor: CursorState["cursor"];
  frame: CanvasFrame;
}

/** An open ring that follows the cursor while it is dragged. Its label keeps to the inner side. */
export function HandlePin(props: HandlePinProps) {
  const { index, px, py, color, label, viewport, cursor, frame } = props;
  const position = useDerivedValue(() => {
    const current = cursor.get();
    const pixel = current?.handleIndex === index ? current.pixel : { px, py };
    return convertToScreen(viewport.get(), pixel);
  });
  const ringPlacement = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get().x }, { translateY: position.get().y }],
  }));
  const labelPlacement = useAnimatedStyle(() => {
    const { x, y } = position.get();
    const isNearRight = x > frame.left + frame.width - 2 * LABEL_OFFSET.x;
    const isNearTop = y < frame.top + LABEL_OFFSET.y;
    return {
      transform: [
        { translateX: x + (isNearRight ? -LABEL_OFFSET.x : LABEL_OFFSET.x) },
        { translateY: y + (isNearTop ? LABEL_OFFSET.y : -LABEL_OFFSET.y) },
      ],
    };
  });
  return (
    <>
      <Animated.View style={[styles.handle, ringPlacement]}>
        <View style={styles.halo} />
        <View style={[styles.ring, { borderColor: color }]} />
        <View style={[styles.centreDot, { backgroundColor: color }]} />
      </Animated.View>
      {label !== undefined && (
        <Animated.View style={[styles.capsuleBox, labelPlacement]}>
          <Capsule text={label} color={color} />
        </Animated.View>
      )}
    </>
  );
}

function centreOnOrigin(width: number, height: number) {
  return {
    position: "absolute",
    left: -width / 2,
    top: -height / 2,
    width,
    height,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  } as const;
}

const styles = StyleSheet.create({
  handle: centreOnOrigin(RING_SIZE + 2, RING_SIZE + 2),
  /** Translucent, because it lies on the label of the tick, which the user has to read. */
  halo: {
    ...StyleSheet.absoluteFill,
    opacity: 0.5,
    borderRadius: RING_SIZE,
    borderWidth: 4,
    borderColor: imageTheme.card,
  },
  ring: {
    position: "absolute",
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: RING_SIZE,
    borderWidth: 2,
  },
  centreDot: { width: 3, height: 3, borderRadius: 2 },
  capsuleBox: centreOnOrigin(CAPSULE_BOX.width, CAPSULE_BOX.height),
  capsule: {
    maxWidth: CAPSULE_BOX.width,
    height: CAPSULE_BOX.height,
    borderRadius: CAPSULE_BOX.height / 2,
    borderWidth: 1,
    borderColor: imageTheme.card,
    paddingHorizontal: 8,
    justifyContent: "center",
  },
  capsuleText: { color: imageTheme.onAccent },
});
