import { Image } from "expo-image";
import { PixelRatio, StyleSheet } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import type { Size } from "@/canvas/types";
import type { Viewport } from "@/canvas/viewport";
import { imageTheme } from "@/ui/theme";

interface PlacedImageProps {
  /** Null draws only the white backing. */
  uri: string | null;
  size: Size;
  viewport: Readonly<SharedValue<Viewport>>;
  onError?: () => void;
  testID?: string;
}

/** Laid out at one device pixel per image pixel and then transformed, so that zoom stays sharp. */
export function PlacedImage({ uri, size, viewport, onError, testID }: PlacedImageProps) {
  const pixelRatio = PixelRatio.get();
  const placement = useAnimatedStyle(() => {
    const { scale, x, y } = viewport.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale * pixelRatio }] };
  });
  const layoutSize = { width: size.width / pixelRatio, height: size.height / pixelRatio };
  return (
    <Animated.View testID={testID} style={[styles.backing, layoutSize, placement]}>
      {uri !== null && (
        <Image
          source={{ uri }}
          alt=""
          contentFit="fill"
          allowDownscaling={false}
          cachePolicy="memory"
          accessibilityIgnoresInvertColors
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backing: {
    position: "absolute",
    left: 0,
    top: 0,
    transformOrigin: "left top",
    backgroundColor: imageTheme.card,
    pointerEvents: "none",
  },
});
