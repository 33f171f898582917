import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { G, Path, Text as SvgText } from "react-native-svg";

import { BASELINE_OFFSET_EM } from "@/charts/components/ChartAxes";
import { formatShare } from "@/charts/displayFormat";
import { useChartSize } from "@/charts/hooks/useChartSize";
import { MAX_TAP_DISTANCE } from "@/charts/hooks/useChartZoom";
import {
  createSlicePath,
  findSliceIndex,
  getPiePosition,
  getSliceColorIndex,
  type PieSlice,
} from "@/charts/pieSlices";
import { FONT_FAMILIES, getSeriesColor, useTheme } from "@/ui/theme";

/** Room around the pie for the numbers that tie its slices to the legend. */
const OUTER_MARGIN = 34;
const NUMBER_DISTANCE = 17;
const SELECTION_GROWTH = 6;
const SHARE_RADIUS_FRACTION = 0.66;
/** The shortest arcs, in em, that hold a share and a slice number. */
const MIN_SHARE_ARC_EM = 3.6;
const MIN_NUMBER_ARC_EM = 1.2;

interface PieChartProps {
  /** What a screen reader says. */
  label: string;
  slices: readonly PieSlice[];
  selectedIndex: number | null;
  onSelect: (index: number | null) => void;
}

/** A pie that fills its parent. Its slices are numbered from 1, clockwise from the top. */
export function PieChart({ label, slices, selectedIndex, onSelect }: PieChartProps) {
  const theme = useTheme();
  const { size, fontSize, onLayout } = useChartSize();
  const { width, height } = size ?? { width: 0, height: 0 };
  const centre = { x: width / 2, y: height / 2 };
  const radius = Math.min(width, height) / 2 - OUTER_MARGIN;
  const tap = Gesture.Tap()
    .withTestId("pie-tap")
    .maxDistance(MAX_TAP_DISTANCE)
    .runOnJS(true)
    .onEnd((event) => onSelect(findSliceIndex(slices, centre, radius, event)));

  function renderText(slice: PieSlice, text: string, distance: number, fill: string) {
    const { x, y } = getPiePosition(centre, distance, (slice.startAngle + slice.endAngle) / 2);
    const font = { fontSize, fontFamily: FONT_FAMILIES.semibold, fill };
    return (
      <SvgText {...font} x={x} y={y + fontSize * BASELINE_OFFSET_EM} textAnchor="middle">
        {text}
      </SvgText>
    );
  }

  function renderSlice(slice: PieSlice, index: number) {
    const getArcEm = (distance: number) =>
      ((slice.endAngle - slice.startAngle) * distance) / fontSize;
    const shareDistance = slices.length === 1 ? 0 : radius * SHARE_RADIUS_FRACTION;
    const isSelected = index === selectedIndex;
    return (
      <G key={index}>
        <Path
          d={createSlicePath(slice, centre, radius + (isSelected ? SELECTION_GROWTH : 0))}
          fill={getSeriesColor(
            theme,
            getSliceColorIndex(index, slices.length, theme.seriesColors.length),
          )}
          stroke={theme.card}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
        {getArcEm(radius * SHARE_RADIUS_FRACTION) >= MIN_SHARE_ARC_EM &&
          renderText(slice, formatShare(slice.share), shareDistance, theme.onAccent)}
        {(isSelected || getArcEm(radius) >= MIN_NUMBER_ARC_EM) &&
          renderText(slice, String(index + 1), radius + NUMBER_DISTANCE, theme.secondaryText)}
      </G>
    );
  }

  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View accessible role="img" aria-label={label} onLayout={onLayout} style={styles.container}>
        {radius > 0 && (
          <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
            {slices.map(renderSlice)}
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
