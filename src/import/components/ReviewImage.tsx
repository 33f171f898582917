import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import type { SharedValue } from "react-native-reanimated";

import { CROP_FRAME_PADDING, CropFrame } from "@/import/components/CropFrame";
import type { CropFractions, ImageSize, RenderedImage } from "@/services/imageProcessor";
import { imageTheme } from "@/ui/theme";

interface ReviewImageProps {
  preview: RenderedImage;
  /** Null hides the crop frame. */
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

export function ReviewImage({ preview, crop }: ReviewImageProps) {
  const [area, setArea] = useState<ImageSize | null>(null);
  const size = area && fitSize(preview, area);
  return (
    <View style={styles.area} onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
      {size && (
        <View style={styles.frame}>
          <Image
            accessible
            accessibilityLabel="Your picture"
            source={{ uri: preview.uri }}
            contentFit="fill"
            style={[size, styles.image]}
          />
          {crop && <CropFrame crop={crop} size={size} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: "center", justifyContent: "center" },
  frame: { padding: CROP_FRAME_PADDING },
  image: { backgroundColor: imageTheme.card },
});
