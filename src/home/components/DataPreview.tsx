import Svg, { Circle, Path } from "react-native-svg";

import { createMarkerPath } from "@/charts/markerPath";
import type { DataKind } from "@/projects/types";
import { getSeriesColor, useTheme } from "@/ui/theme";

/** The drawing is 100 units square, and the data fills its middle. */
const MARGIN = 14;
const EXTENT = 100 - 2 * MARGIN;
/** A circle stroked with twice its radius is a disc, and each dash of that stroke is a slice. */
const PIE_STROKE_RADIUS = 19;

interface DataPreviewProps {
  dataKind: DataKind;
  /** `ProjectSummary.preview`. */
  preview: readonly number[];
}

/** The thumbnail of a project that has no image. */
export function DataPreview({ dataKind, preview }: DataPreviewProps) {
  const { accent } = useTheme();
  const yValues = preview.filter((_, index) => index % 2 === 1);
  const getTop = (y: number) => MARGIN + (1 - y) * EXTENT;
  const barPitch = EXTENT / yValues.length;
  const shapes = yValues.map((y, index) =>
    dataKind === "points"
      ? createMarkerPath("circle", MARGIN + preview[2 * index] * EXTENT, getTop(y), 2.4)
      : `M${MARGIN + (index + 0.1) * barPitch} ${getTop(0) + 1}V${getTop(y)}h${0.8 * barPitch}V${getTop(0) + 1}z`,
  );
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 100">
      {dataKind === "slices" ? (
        <PieSlices weights={yValues} />
      ) : (
        <Path d={shapes.join("")} fill={accent} />
      )}
    </Svg>
  );
}

function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function PieSlices({ weights }: { weights: readonly number[] }) {
  const theme = useTheme();
  const circumference = 2 * Math.PI * PIE_STROKE_RADIUS;
  const lengthPerWeight = circumference / (sumValues(weights) || 1);
  return weights.map((weight, index) => (
    <Circle
      key={index}
      cx={50}
      cy={50}
      r={PIE_STROKE_RADIUS}
      fill="none"
      stroke={getSeriesColor(theme, index)}
      strokeWidth={2 * PIE_STROKE_RADIUS}
      strokeDasharray={[weight * lengthPerWeight, circumference]}
      strokeDashoffset={-sumValues(weights.slice(0, index)) * lengthPerWeight}
      transform="rotate(-90 50 50)"
    />
  ));
}
