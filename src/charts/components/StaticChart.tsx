import { View } from "react-native";
import Svg, { G, Path, Text as SvgText } from "react-native-svg";

import { createChartLayout, LABEL_GAP } from "@/charts/chartLayout";
import { BASELINE_OFFSET_EM, ChartAxes } from "@/charts/components/ChartAxes";
import { ChartMarks } from "@/charts/components/ChartMarks";
import { createResidualPath } from "@/charts/curvePaths";
import { useChartSize } from "@/charts/hooks/useChartSize";
import type { ChartCurve, ChartData, ChartLayout } from "@/charts/types";
import type { CurveSamples } from "@/fitting/types";
import { FONT_FAMILIES, getSeriesColor, useTheme } from "@/ui/theme";

const RESIDUAL_PLOT_HEIGHT = 48;
const RESIDUAL_PADDING = 6;
const RESIDUAL_LABEL = "res.";
const MAX_THICK_STEM_COUNT = 60;

function ResidualPlot(props: { residuals: CurveSamples; layout: ChartLayout; colorIndex: number }) {
  const { residuals, layout } = props;
  const theme = useTheme();
  const { plotArea, fontSize } = layout;
  const halfHeight = RESIDUAL_PLOT_HEIGHT / 2 - RESIDUAL_PADDING;
  const centreY = layout.size.height + halfHeight;
  return (
    <G>
      <SvgText
        x={plotArea.x - LABEL_GAP}
        y={centreY + fontSize * BASELINE_OFFSET_EM}
        textAnchor="end"
        fontSize={fontSize}
        fontFamily={FONT_FAMILIES.regular}
        fill={theme.secondaryText}
      >
        {RESIDUAL_LABEL}
      </SvgText>
      <Path d={`M${plotArea.x} ${centreY}h${plotArea.width}`} stroke={theme.divider} />
      <Path
        d={createResidualPath(residuals, layout, centreY, halfHeight)}
        stroke={getSeriesColor(theme, props.colorIndex)}
        strokeWidth={residuals.x.length > MAX_THICK_STEM_COUNT ? 1.2 : 3}
        strokeLinecap="round"
      />
    </G>
  );
}

interface StaticChartProps {
  /** What a screen reader says. */
  label: string;
  data: ChartData;
  curves: readonly ChartCurve[];
  height: number;
  /** The residuals of the first layer, drawn under the chart on the same X axis. */
  residuals?: CurveSamples | null;
}

export function StaticChart({ label, data, curves, height, residuals }: StaticChartProps) {
  const { size, fontSize, onLayout } = useChartSize();
  const totalHeight = height + (residuals ? RESIDUAL_PLOT_HEIGHT : 0);
  const extraLabel = residuals ? RESIDUAL_LABEL : "";
  const layout =
    size && createChartLayout(data, { size: { width: size.width, height }, fontSize, extraLabel });
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={onLayout}
      style={{ height: totalHeight }}
    >
      {layout && (
        <Svg width={layout.size.width} height={totalHeight}>
          <ChartAxes layout={layout} />
          <ChartMarks layout={layout} layers={data.layers} curves={curves} />
          {residuals && (
            <ResidualPlot
              residuals={residuals}
              layout={layout}
              colorIndex={data.layers[0].series.colorIndex}
            />
          )}
        </Svg>
      )}
    </View>
  );
}
