import { useRef, useState } from "react";
import { View } from "react-native";

import { getChartArea } from "@/canvas/chartArea";
import { ImageCanvas } from "@/canvas/components/ImageCanvas";
import { createDataOverlay } from "@/canvas/dataOverlay";
import type { CanvasCommands, CanvasLayer } from "@/canvas/types";
import { getCurveStroke } from "@/charts/curveStyle";
import { HIT_RADIUS } from "@/charts/hitTest";
import type { ChartCurve } from "@/charts/types";
import { getDistance } from "@/geometry/pixels";
import type { Pixel } from "@/geometry/types";
import { ReadoutBar } from "@/plot/components/ReadoutBar";
import { projectCurve } from "@/plot/curveOverlay";
import { usePlotHeight } from "@/plot/hooks/usePlotHeight";
import { createReadout, describeSelection, type Readout } from "@/plot/readout";
import { usePreferences } from "@/preferences/usePreferences";
import { createPixelReader } from "@/projects/edits/pointEdits";
import { useProject } from "@/projects/hooks/useSession";
import type { ProjectContent, ProjectImage, Series } from "@/projects/types";
import { Card } from "@/ui/Card";
import { IconButton } from "@/ui/IconButton";
import { imageTheme } from "@/ui/theme";

/** Smaller than in Digitize, since the image is smaller and the curves must stay visible. */
const MARK_RADIUS = 4.5;

function createCurveLayers({ calibration }: ProjectContent, curves: readonly ChartCurve[]) {
  if (calibration?.kind !== "cartesian") return [];
  return curves.map((curve): CanvasLayer => {
    const { stroke, strokeOpacity, strokeDasharray } = getCurveStroke(imageTheme, curve);
    return {
      kind: "lines",
      lines: [projectCurve(curve.fit, calibration)],
      color: stroke,
      opacity: strokeOpacity,
      dashPattern: strokeDasharray,
      hasHalo: true,
    };
  });
}

function findNearestPoint(allSeries: readonly Series[], target: Pixel, maxDistance: number) {
  let nearest: { series: Series; pointIndex: number; pixel: Pixel } | null = null;
  for (const series of allSeries) {
    for (const [pointIndex, { pixel }] of series.points.entries()) {
      const limit: number = nearest ? getDistance(nearest.pixel, target) : maxDistance;
      if (pixel && getDistance(pixel, target) < limit) nearest = { series, pointIndex, pixel };
    }
  }
  return nearest;
}

interface ImageCardProps {
  image: ProjectImage;
  series: readonly Series[];
  curves: readonly ChartCurve[];
}

/** "Over image": the data and curves on the original image, through its calibration. */
export function ImageCard({ image, series, curves }: ImageCardProps) {
  const { content } = useProject();
  const { decimals } = usePreferences();
  const height = usePlotHeight();
  const canvasRef = useRef<CanvasCommands>(null);
  const [reading, setReading] = useState<{ pixel: Pixel; readout: Readout } | null>(null);
  const overlay = createDataOverlay(content, series);
  const dataLayers = overlay.layers
    // The marks of a histogram are the corners that Digitize edits.
    .filter(({ kind }) => kind !== "marks" || content.dataKind !== "bins")
    .map((layer) => (layer.kind === "marks" ? { ...layer, radius: MARK_RADIUS } : layer));
  const curveLayers = createCurveLayers(content, curves);
  const isReadable = content.dataKind !== "slices";

  function readPixel(pixel: Pixel, pixelsPerPoint: number) {
    const point = findNearestPoint(series, pixel, HIT_RADIUS * pixelsPerPoint);
    if (point) {
      const readout = describeSelection({ kind: "point", ...point }, content, decimals);
      return setReading({ pixel: point.pixel, readout });
    }
    const { x, y } = createPixelReader(content)(pixel);
    const values: Record<string, number> =
      content.dataKind === "categories" ? { Value: y } : { X: x, Y: y };
    setReading({ pixel, readout: createReadout("Image", values, decimals) });
  }

  const readingLayer: CanvasLayer = {
    kind: "marks",
    pixels: reading ? [reading.pixel] : [],
    color: imageTheme.text,
    radius: 11,
  };
  return (
    <Card>
      <View style={{ height }}>
        <ImageCanvas
          ref={canvasRef}
          image={image}
          initialArea={getChartArea(content.calibration, image)}
          label="The data drawn over the original image"
          layers={[...dataLayers, ...curveLayers, readingLayer]}
          labels={overlay.labels}
          onTap={isReadable ? readPixel : undefined}
        />
      </View>
      <ReadoutBar
        readout={reading?.readout ?? null}
        hint={isReadable ? "Tap to read a value. Pinch to zoom." : "Pinch to zoom."}
        trailing={
          <IconButton
            icon="fitToScreen"
            label="Show whole image"
            color="accent"
            onPress={() => canvasRef.current?.fitImage()}
          />
        }
      />
    </Card>
  );
}
