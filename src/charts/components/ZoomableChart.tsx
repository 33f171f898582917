import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import Svg, { Circle, G, Path } from "react-native-svg";

import { createChartLayout } from "@/charts/chartLayout";
import { ChartAxes } from "@/charts/components/ChartAxes";
import { ChartMarks } from "@/charts/components/ChartMarks";
import { findSelection, getSelectionPosition } from "@/charts/hitTest";
import { useChartSize } from "@/charts/hooks/useChartSize";
import { useChartZoom } from "@/charts/hooks/useChartZoom";
import type {
  ChartCurve,
  ChartData,
  ChartLayout,
  ChartSelection,
  ChartZoom,
  Position,
} from "@/charts/types";
import { useTheme } from "@/ui/theme";

const SELECTION_RADIUS = 8;
/** The marks extend this far beyond the plot area, for a marker or a selection on its edge. */
const MARKS_MARGIN = SELECTION_RADIUS + 1;

interface ZoomableChartProps {
  /** What a screen reader says. */
  label: string;
  data: ChartData;
  curves: readonly ChartCurve[];
  zoom: ChartZoom;
  onZoomChange: (zoom: ChartZoom) => void;
  selection: ChartSelection | null;
  onSelect: (selection: ChartSelection | null) => void;
}

function SelectionMark({ position, layout }: { position: Position; layout: ChartLayout }) {
  const theme = useTheme();
  const { plotArea } = layout;
  const guidePath = `M${plotArea.x} ${position.y}H${position.x}V${plotArea.y + plotArea.height}`;
  return (
    <G fill="none" stroke={theme.text}>
      <Path d={guidePath} strokeOpacity={0.5} strokeDasharray="3 3" />
      <Circle cx={position.x} cy={position.y} r={SELECTION_RADIUS} strokeWidth={2} />
    </G>
  );
}

function MeasuredChart(props: ZoomableChartProps & { layout: ChartLayout }) {
  const { data, curves, zoom, onZoomChange, selection, onSelect, layout } = props;
  const { size, plotArea } = layout;
  const { gesture, marksStyle, axesStyle } = useChartZoom({
    plotArea,
    zoom,
    onZoomChange,
    onTap: (position) => onSelect(findSelection(data.layers, curves, layout, position)),
  });
  const frame = {
    left: plotArea.x - MARKS_MARGIN,
    top: plotArea.y - MARKS_MARGIN,
    width: plotArea.width + 2 * MARKS_MARGIN,
    height: plotArea.height + 2 * MARKS_MARGIN,
  };
  const selectedPosition = selection && getSelectionPosition(selection, data.layers, layout);
  return (
    <GestureDetector gesture={gesture} touchAction={zoom.scale > 1 ? "none" : "pan-y"}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View style={axesStyle}>
          <Svg {...size}>
            <ChartAxes layout={layout} />
          </Svg>
        </Animated.View>
        <View style={[styles.frame, frame]}>
          <Animated.View style={marksStyle}>
            <Svg
              width={frame.width}
              height={frame.height}
              viewBox={`${frame.left} ${frame.top} ${frame.width} ${frame.height}`}
            >
              <ChartMarks layout={layout} layers={data.layers} curves={curves} />
              {selectedPosition && <SelectionMark position={selectedPosition} layout={layout} />}
            </Svg>
          </Animated.View>
        </View>
      </View>
    </GestureDetector>
  );
}

/** A chart that fills its parent. A pinch zooms it, and a tap selects a point, bar or curve. */
export function ZoomableChart(props: ZoomableChartProps) {
  const { label, data, zoom } = props;
  const { size, fontSize, onLayout } = useChartSize();
  const layout = size && createChartLayout(data, { size, fontSize, zoom });
  return (
    <View accessible role="img" aria-label={label} onLayout={onLayout} style={styles.container}>
      {layout && <MeasuredChart {...props} layout={layout} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  frame: { position: "absolute", overflow: "hidden", pointerEvents: "none" },
});
