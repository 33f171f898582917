import Svg, { Path } from "react-native-svg";

import { getCurveStroke } from "@/charts/curveStyle";
import type { ChartCurve } from "@/charts/types";
import { useTheme } from "@/ui/theme";

export const SWATCH_WIDTH = 28;
const HEIGHT = 16;

/** The sample of a curve's stroke that a legend shows beside its name. */
export function CurveSwatch({ curve }: { curve: ChartCurve }) {
  const theme = useTheme();
  return (
    <Svg aria-hidden width={SWATCH_WIDTH} height={HEIGHT}>
      <Path d={`M2 ${HEIGHT / 2}H${SWATCH_WIDTH - 2}`} {...getCurveStroke(theme, curve)} />
    </Svg>
  );
}
