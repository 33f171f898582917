import { StyleSheet } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedProps,
  useDerivedValue,
} from "react-native-reanimated";
import Svg, { Path, type PathProps } from "react-native-svg";

import { packLines, packPixels, projectLines, projectMarks } from "@/canvas/overlayPaths";
import type { CanvasLayer, LineLayer, MarkLayer, Size } from "@/canvas/types";
import type { Viewport } from "@/canvas/viewport";
import { getMarkerOutline } from "@/charts/paths";
import { imageTheme } from "@/ui/theme";

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Sizes in points. */
const MARK_RADIUS = 7;
const STROKE_WIDTH = 2;
const HALO_WIDTH = 2.5;

interface LayerProps<Layer> {
  layer: Layer;
  viewport: SharedValue<Viewport>;
  size: Size;
}

interface StrokeProps extends PathProps {
  pathData: Readonly<SharedValue<string>>;
}

function Stroke({ pathData, ...props }: StrokeProps) {
  const animatedProps = useAnimatedProps(() => ({ d: pathData.get() }));
  return (
    <AnimatedPath fill="none" strokeLinejoin="round" {...props} animatedProps={animatedProps} />
  );
}

interface HaloedStrokeProps extends StrokeProps {
  strokeWidth: number;
  hasHalo?: boolean;
}

/** A white halo keeps the stroke visible on any colour. */
function HaloedStroke({ hasHalo, ...props }: HaloedStrokeProps) {
  return (
    <>
      {hasHalo && (
        <Stroke
          pathData={props.pathData}
          stroke={imageTheme.card}
          strokeWidth={props.strokeWidth + HALO_WIDTH}
          strokeOpacity={props.strokeOpacity}
        />
      )}
      <Stroke {...props} />
    </>
  );
}

function Marks({ layer, viewport, size }: LayerProps<MarkLayer>) {
  const { color, shape = "circle", radius = MARK_RADIUS, minSpacing, opacity = 1 } = layer;
  const positions = packPixels(layer.pixels);
  const outline = getMarkerOutline(shape, radius);
  const pathData = useDerivedValue(() =>
    projectMarks(positions, outline, viewport.get(), size, minSpacing),
  );
  return (
    <HaloedStroke
      pathData={pathData}
      hasHalo
      stroke={color}
      strokeWidth={STROKE_WIDTH}
      strokeOpacity={opacity}
    />
  );
}

function Lines({ layer, viewport }: LayerProps<LineLayer>) {
  const { color, width = STROKE_WIDTH, hasHalo, fillOpacity = 0, opacity = 1 } = layer;
  const positions = packLines(layer.lines);
  const pathData = useDerivedValue(() => projectLines(positions, viewport.get()));
  return (
    <HaloedStroke
      pathData={pathData}
      hasHalo={hasHalo}
      stroke={color}
      strokeWidth={width}
      strokeOpacity={opacity}
      strokeDasharray={layer.dashPattern}
      strokeLinecap="round"
      fill={fillOpacity > 0 ? color : "none"}
      fillOpacity={fillOpacity}
    />
  );
}

interface OverlayProps extends Omit<LayerProps<never>, "layer"> {
  layers: readonly CanvasLayer[];
}

/** The `Svg` has the size of the canvas, because it is rasterized at its layout size. */
export function Overlay({ layers, viewport, size }: OverlayProps) {
  return (
    <Svg width={size.width} height={size.height} style={styles.svg}>
      {layers.map((layer, index) =>
        layer.kind === "marks" ? (
          <Marks key={index} layer={layer} viewport={viewport} size={size} />
        ) : (
          <Lines key={index} layer={layer} viewport={viewport} size={size} />
        ),
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({
  svg: { position: "absolute", left: 0, top: 0, pointerEvents: "none" },
});
