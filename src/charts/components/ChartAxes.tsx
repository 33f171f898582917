import { G, Path, Text as SvgText } from "react-native-svg";

import { EDGE_PADDING, LABEL_GAP } from "@/charts/chartLayout";
import { roundPosition } from "@/charts/paths";
import { truncateText } from "@/charts/textWidth";
import type { AxisLayout, ChartLayout } from "@/charts/types";
import { FONT_FAMILIES, useTheme } from "@/ui/theme";

/** From the middle of a line of digits down to its baseline. */
export const BASELINE_OFFSET_EM = 0.36;
const TICK_LENGTH = 4;

function getTickPositions(axis: AxisLayout, hasLabel: boolean): number[] {
  if (axis.categories) return [];
  return axis.ticks
    .filter((tick) => (tick.label !== "") === hasLabel)
    .map((tick) => roundPosition(tick.position));
}

function createGridPath({ plotArea, xAxis, yAxis }: ChartLayout, isMajor: boolean): string {
  return [
    ...getTickPositions(xAxis, isMajor).map((x) => `M${x} ${plotArea.y}v${plotArea.height}`),
    ...getTickPositions(yAxis, isMajor).map((y) => `M${plotArea.x} ${y}h${plotArea.width}`),
  ].join("");
}

/** The grid, the axis lines, and their tick labels and titles. */
export function ChartAxes({ layout }: { layout: ChartLayout }) {
  const theme = useTheme();
  const { plotArea, xAxis, yAxis, fontSize, size } = layout;
  const bottom = plotArea.y + plotArea.height;
  const axisPath = [
    `M${plotArea.x} ${plotArea.y}V${bottom}h${plotArea.width}`,
    ...getTickPositions(xAxis, true).map((x) => `M${x} ${bottom}v${TICK_LENGTH}`),
    ...getTickPositions(yAxis, true).map((y) => `M${plotArea.x} ${y}h${-TICK_LENGTH}`),
  ].join("");
  const labelStyle = { fontSize, fontFamily: FONT_FAMILIES.regular, fill: theme.secondaryText };
  const titleStyle = { fontSize, fontFamily: FONT_FAMILIES.medium, fill: theme.text };
  const yTitleX = EDGE_PADDING + fontSize * (0.5 + BASELINE_OFFSET_EM);
  return (
    <G>
      <Path d={createGridPath(layout, false)} stroke={theme.divider} strokeOpacity={0.4} />
      <Path d={createGridPath(layout, true)} stroke={theme.divider} />
      <Path d={axisPath} stroke={theme.disabledText} fill="none" />
      {xAxis.ticks.map(
        ({ position, label }, index) =>
          label !== "" && (
            <SvgText
              key={index}
              {...labelStyle}
              x={position}
              y={bottom + LABEL_GAP + fontSize * (0.5 + BASELINE_OFFSET_EM)}
              textAnchor="middle"
            >
              {label}
            </SvgText>
          ),
      )}
      {yAxis.ticks.map(
        ({ position, label }, index) =>
          label !== "" && (
            <SvgText
              key={index}
              {...labelStyle}
              x={plotArea.x - LABEL_GAP}
              y={position + fontSize * BASELINE_OFFSET_EM}
              textAnchor="end"
            >
              {label}
            </SvgText>
          ),
      )}
      {xAxis.title !== "" && (
        <SvgText
          {...titleStyle}
          x={plotArea.x + plotArea.width / 2}
          y={size.height - EDGE_PADDING - 2}
          textAnchor="middle"
        >
          {truncateText(xAxis.title, plotArea.width, fontSize)}
        </SvgText>
      )}
      {yAxis.title !== "" && (
        <G transform={`translate(${yTitleX} ${plotArea.y + plotArea.height / 2}) rotate(-90)`}>
          <SvgText {...titleStyle} textAnchor="middle">
            {truncateText(yAxis.title, plotArea.height + 2 * fontSize, fontSize)}
          </SvgText>
        </G>
      )}
    </G>
  );
}
