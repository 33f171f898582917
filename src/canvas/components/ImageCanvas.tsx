import { type Ref, useId, useMemo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { Loupe } from "@/canvas/components/Loupe";
import { Overlay } from "@/canvas/components/Overlay";
import { HandlePin, LabelPin } from "@/canvas/components/Pins";
import { PlacedImage } from "@/canvas/components/PlacedImage";
import { useCanvasGesture } from "@/canvas/hooks/useCanvasGesture";
import { useCursor } from "@/canvas/hooks/useCursor";
import { useViewport } from "@/canvas/hooks/useViewport";
import { packPixels } from "@/canvas/overlayPaths";
import type {
  CanvasCallbacks,
  CanvasCommands,
  CanvasHandle,
  CanvasInsets,
  CanvasLabel,
  CanvasLayer,
  Size,
} from "@/canvas/types";
import type { CanvasFrame } from "@/canvas/viewport";
import type { PixelRectangle } from "@/detection/types";
import { getImagePath } from "@/projects/storage/imageFiles";
import type { ProjectImage } from "@/projects/types";
import { useServices } from "@/services/useServices";
import { Notice } from "@/ui/Notice";
import { imageTheme, useTheme } from "@/ui/theme";

/** Sizes in points. */
const FRAME_PADDING = 8;
const MIN_FRAME_SIZE = 64;
const NO_ITEMS: readonly never[] = [];

interface ImageCanvasProps extends CanvasCallbacks {
  image: ProjectImage;
  insets?: Partial<CanvasInsets>;
  /** The part of the image to show first. The default is all of it. */
  initialArea?: PixelRectangle;
  layers?: readonly CanvasLayer[];
  labels?: readonly CanvasLabel[];
  handles?: readonly CanvasHandle[];
  /** The colour of the guide lines and of the loupe's crosshair. */
  cursorColor?: string;
  /** What a screen reader says. */
  label?: string;
  ref?: Ref<CanvasCommands>;
}

/** A zoomable chart image that fills its parent. Every position is in image pixels. */
export function ImageCanvas({
  image,
  insets,
  initialArea,
  layers = NO_ITEMS,
  labels = NO_ITEMS,
  handles = NO_ITEMS,
  cursorColor = imageTheme.accent,
  label = "Chart image",
  ref,
  ...callbacks
}: ImageCanvasProps) {
  const theme = useTheme();
  const { files } = useServices();
  const windowSize = useWindowDimensions();
  const [layoutSize, setLayoutSize] = useState<Size | null>(null);
  const [isUnreadable, setIsUnreadable] = useState(false);
  const path = getImagePath(image);
  const uri = !isUnreadable && files.hasFile(path) ? files.getUri(path) : null;
  const size = layoutSize ?? windowSize;
  const frame = useFrame(size, image, insets);
  const { viewport, isFitted } = useViewport(frame, initialArea, ref);
  const cursorState = useCursor(callbacks);
  const canPlace = callbacks.onTap !== undefined;
  const handlePositions = packPixels(handles);
  const canvasId = useId();
  const gesture = useCanvasGesture({
    canvasId,
    viewport,
    isFitted,
    frame,
    cursorState,
    handlePositions,
    canPlace,
  });
  const { cursor } = cursorState;

  return (
    <View style={[styles.canvas, { backgroundColor: theme.canvasBackground }]}>
      <GestureDetector gesture={gesture}>
        <View
          id={canvasId}
          testID="canvas"
          accessible
          role="img"
          aria-label={label}
          collapsable={false}
          onLayout={({ nativeEvent: { layout } }) =>
            setLayoutSize({ width: layout.width, height: layout.height })
          }
          style={StyleSheet.absoluteFill}
        >
          <PlacedImage
            testID="canvas-image"
            uri={uri}
            size={image}
            viewport={viewport}
            onError={() => setIsUnreadable(true)}
          />
          <Overlay layers={layers} viewport={viewport} size={size} />
          {labels.map((pinLabel, index) => (
            <LabelPin key={index} label={pinLabel} viewport={viewport} />
          ))}
          {handles.map(
            ({ color, ...handle }, index) =>
              color && (
                <HandlePin key={index} {...handle} {...{ index, color, viewport, cursor, frame }} />
              ),
          )}
          {(canPlace || handles.length > 0) && (
            <Loupe {...{ uri, frame, viewport, cursor }} imageSize={image} color={cursorColor} />
          )}
        </View>
      </GestureDetector>
      {uri === null && (
        <Notice
          tone="warning"
          message="This chart’s image can’t be opened. Your data is safe in the table. To digitize more, import the image as a new project."
          style={[
            styles.notice,
            {
              top: frame.top,
              left: frame.left + FRAME_PADDING,
              width: frame.width - 2 * FRAME_PADDING,
            },
          ]}
        />
      )}
    </View>
  );
}

/** The result keeps its identity while the numbers do, whatever objects carry them. */
function useFrame(size: Size, image: Size, insets?: Partial<CanvasInsets>): CanvasFrame {
  const left = (insets?.left ?? 0) + FRAME_PADDING;
  const top = (insets?.top ?? 0) + FRAME_PADDING;
  const width = Math.max(MIN_FRAME_SIZE, size.width - left - (insets?.right ?? 0) - FRAME_PADDING);
  const height = Math.max(
    MIN_FRAME_SIZE,
    size.height - top - (insets?.bottom ?? 0) - FRAME_PADDING,
  );
  const { width: imageWidth, height: imageHeight } = image;
  return useMemo(
    () => ({ left, top, width, height, imageWidth, imageHeight }),
    [left, top, width, height, imageWidth, imageHeight],
  );
}

const styles = StyleSheet.create({
  canvas: { ...StyleSheet.absoluteFill, overflow: "hidden" },
  notice: { position: "absolute", pointerEvents: "none" },
});
