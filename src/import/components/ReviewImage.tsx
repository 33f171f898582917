import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import type { SharedValue } from "react-native-reanimated";

import { CROP_FRAME_PADDING, CropFrame } from "@/import/components/CropFrame";
import type { CropFractions, ImageSize, RenderedImage } from "@/services/imageProcessor";
import { imageTheme } from "@/ui/theme";

interface ReviewImageProps {
  preview: RenderedImage;
  /** Clockwise, in degrees: a multiple of 90. */
  rotation: number;
  /** In fractions of the rotated image. Null hides the crop frame. */
  crop: SharedValue<CropFractions> | null;
}

function fitSize(image: ImageSize, area: ImageSize): ImageSize {
  const padding = 2 * CROP_FRAME_PADDING;
  const scale = Math.min(
    (area.width - padding) / image.width,
    (area.height - padding) / image.height,
  );
  return { width: image.width * scale, height: image.height * scale };
}

function rotateSize({ width, height }: ImageSize, rotation: number): ImageSize {
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

export function ReviewImage({ preview, rotation, crop }: ReviewImageProps) {
  const [area, setArea] = useState<ImageSize | null>(null);
  const size = area && fitSize(rotateSize(preview, rotation), area);
  return (
    <View style={styles.area} onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
      {size && (
        <View style={styles.frame}>
          <View style={[size, styles.imageBox]}>
            <Image
              accessible
              accessibilityLabel="Your picture"
              source={{ uri: preview.uri }}
              contentFit="fill"
              style={[
                rotateSize(size, rotation),
                styles.image,
                { transform: [{ rotate: `${rotation}deg` }] },
              ]}
            />
          </View>
          {crop && <CropFrame crop={crop} size={size} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: "center", justifyContent: "center" },
  frame: { padding: CROP_FRAME_PADDING },
  imageBox: { alignItems: "center", justifyContent: "center" },
  image: { backgroundColor: imageTheme.card },
});
