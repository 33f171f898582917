import type { RefObject } from "react";

import type { CanvasCommands } from "@/canvas/types";
import { FloatingSurface } from "@/ui/FloatingSurface";
import { IconButton } from "@/ui/IconButton";

const ZOOM_STEP = 2;

interface ZoomControlsProps {
  canvasRef: RefObject<CanvasCommands | null>;
  isHorizontal?: boolean;
}

export function ZoomControls({ canvasRef, isHorizontal }: ZoomControlsProps) {
  return (
    <FloatingSurface style={{ flexDirection: isHorizontal ? "row" : "column" }}>
      <IconButton icon="add" label="Zoom in" onPress={() => canvasRef.current?.zoomBy(ZOOM_STEP)} />
      <IconButton
        icon="remove"
        label="Zoom out"
        onPress={() => canvasRef.current?.zoomBy(1 / ZOOM_STEP)}
      />
      <IconButton
        icon="fitToScreen"
        label="Show whole image"
        onPress={() => canvasRef.current?.fitImage()}
      />
    </FloatingSurface>
  );
}
