import Svg, { Path } from "react-native-svg";

import { createMarkerPath } from "@/charts/markerPath";
import type { Series } from "@/projects/types";
import { getSeriesColor, useTheme } from "@/ui/theme";

interface MarkerIconProps {
  series: Pick<Series, "colorIndex" | "markerShape">;
  size?: number;
}

export function MarkerIcon({ series, size = 16 }: MarkerIconProps) {
  const color = getSeriesColor(useTheme(), series.colorIndex);
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 16 16">
      <Path
        d={createMarkerPath(series.markerShape, 8, 8, 5)}
        fill={color}
        stroke={color}
        strokeWidth={2}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
    </Svg>
  );
}
