import type { Ref } from "react";

import { getChartArea } from "@/canvas/chartArea";
import { ImageCanvas } from "@/canvas/components/ImageCanvas";
import { createDataOverlay } from "@/canvas/dataOverlay";
import { useImageSnap } from "@/canvas/hooks/useImageSnap";
import type { CanvasCommands, CanvasCursor, CanvasInsets, CanvasLayer } from "@/canvas/types";
import { createFeatureFinder } from "@/digitize/featureFinder";
import { resolveHandle } from "@/digitize/handles";
import type { Digitizer } from "@/digitize/hooks/useDigitizer";
import { describePointCount } from "@/projects/descriptions";
import { useActiveSeries } from "@/projects/hooks/useSession";
import type { ProjectContent, ProjectImage } from "@/projects/types";
import { getSeriesColor, imageTheme } from "@/ui/theme";

const SELECTION_RADIUS = 14;

interface DigitizeCanvasProps {
  image: ProjectImage;
  /** The content to draw, which previews the edit under the finger. */
  content: ProjectContent;
  digitizer: Digitizer;
  insets: CanvasInsets;
  onCursorChange: (cursor: CanvasCursor | null) => void;
  ref: Ref<CanvasCommands>;
}

export function DigitizeCanvas({ content, digitizer, ...canvasProps }: DigitizeCanvasProps) {
  const { mode, selection, firstCorner } = digitizer;
  const series = useActiveSeries();
  const color = getSeriesColor(imageTheme, series.colorIndex);
  const snap = useImageSnap(canvasProps.image, createFeatureFinder(content, canvasProps.image));
  const { layers, labels } = createDataOverlay(content, content.series, series.id);
  const highlight = mode === "move" ? selection && resolveHandle(content, selection) : firstCorner;
  const highlightLayer: CanvasLayer = {
    kind: "marks",
    pixels: highlight ? [highlight] : [],
    color: mode === "move" ? imageTheme.text : color,
    radius: mode === "move" ? SELECTION_RADIUS : undefined,
  };
  return (
    <ImageCanvas
      {...canvasProps}
      label={`Chart image, ${describePointCount(series.points.length, content.dataKind)} marked. Use the table to edit without gestures.`}
      initialArea={getChartArea(content.calibration, canvasProps.image)}
      layers={[...layers, highlightLayer]}
      labels={labels}
      handles={digitizer.draggableHandles}
      cursorColor={color}
      snap={(pixel, searchRadius, handleIndex) =>
        mode === "add" || handleIndex !== null ? snap(pixel, searchRadius, handleIndex) : null
      }
      onTap={digitizer.handleTap}
      onHandleMove={digitizer.handleMove}
    />
  );
}
