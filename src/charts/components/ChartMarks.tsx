import { useId } from "react";
import { ClipPath, Defs, G, Path, Rect } from "react-native-svg";

import { createBarPaths } from "@/charts/barPaths";
import { createBandPath, createCurvePath } from "@/charts/curvePaths";
import { getCurveStroke } from "@/charts/curveStyle";
import { createDotPath, createMarkersPath } from "@/charts/paths";
import { reducePoints } from "@/charts/reducePoints";
import type { BarLayer, ChartCurve, ChartLayer, ChartLayout, PointLayer } from "@/charts/types";
import { getSeriesColor, useTheme } from "@/ui/theme";

/** A series with more visible points is drawn as dots, and under the curves. */
const MAX_MARKER_COUNT = 400;
const MAX_LARGE_MARKER_COUNT = 80;
const LARGE_MARKER_RADIUS = 4.2;
const SMALL_MARKER_RADIUS = 2.8;
const MIN_DOT_DIAMETER = 3.6;
/** Dots this many cells wide leave no holes in a dense region. */
const DOT_DIAMETER_IN_CELLS = 2.2;
const BAND_OPACITY = 0.2;
const HALO_WIDTH = 4.5;
/** Keeps the stroke of a curve that runs along an edge of the plot area. */
const CLIP_MARGIN = 2;

function PointMarks({ layer, layout }: { layer: PointLayer; layout: ChartLayout }) {
  const theme = useTheme();
  const { colorIndex, markerShape } = layer.series;
  const color = getSeriesColor(theme, colorIndex);
  const { fitted, omitted, cellSize } = reducePoints(layer, layout);
  const count = (fitted.length + omitted.length) / 2;
  if (count > MAX_MARKER_COUNT) {
    const diameter = Math.max(cellSize * DOT_DIAMETER_IN_CELLS, MIN_DOT_DIAMETER);
    return (
      <G strokeWidth={diameter} strokeLinecap="round" fill="none">
        <Path d={createDotPath(omitted)} stroke={theme.disabledText} strokeOpacity={0.5} />
        <Path d={createDotPath(fitted)} stroke={color} strokeOpacity={0.85} />
      </G>
    );
  }
  const radius = count > MAX_LARGE_MARKER_COUNT ? SMALL_MARKER_RADIUS : LARGE_MARKER_RADIUS;
  const markerPath = createMarkersPath(fitted, markerShape, radius);
  return (
    <G>
      <Path
        d={createMarkersPath(omitted, markerShape, radius - 0.6)}
        fill={theme.card}
        stroke={theme.secondaryText}
        strokeWidth={1.2}
      />
      <Path d={markerPath} fill="none" stroke={theme.card} strokeWidth={1.4} />
      <Path d={markerPath} fill={color} />
    </G>
  );
}

function BarMarks(props: { layer: BarLayer; layout: ChartLayout; opacity: number }) {
  const theme = useTheme();
  const { fitted, omitted } = createBarPaths(props.layer, props.layout);
  const color = getSeriesColor(theme, props.layer.series.colorIndex);
  return (
    <G>
      <Path d={omitted} fill="none" stroke={theme.secondaryText} strokeDasharray="3 3" />
      <Path d={fitted} fill={color} fillOpacity={props.opacity} />
    </G>
  );
}

interface CurveMarksProps {
  curve: ChartCurve;
  layout: ChartLayout;
  /** Keeps the curve visible over dense points or bars of its own colour. */
  hasHalo: boolean;
}

function CurveMarks({ curve, layout, hasHalo }: CurveMarksProps) {
  const theme = useTheme();
  const stroke = getCurveStroke(theme, curve);
  const { fit, hasBand } = curve;
  const path = createCurvePath(fit, layout);
  return (
    <G>
      {hasBand && (
        <Path d={createBandPath(fit, layout)} fill={stroke.stroke} fillOpacity={BAND_OPACITY} />
      )}
      {hasHalo && <Path d={path} {...stroke} stroke={theme.card} strokeWidth={HALO_WIDTH} />}
      <Path d={path} {...stroke} />
    </G>
  );
}

interface ChartMarksProps {
  layout: ChartLayout;
  layers: readonly ChartLayer[];
  curves: readonly ChartCurve[];
}

/** The bars, curves and points of a chart. Markers are not clipped, so those on an edge are whole. */
export function ChartMarks({ layout, layers, curves }: ChartMarksProps) {
  const clipId = `plot${useId().replace(/\W/g, "")}`;
  const { x, y, width, height } = layout.plotArea;
  const pointLayers = layers.filter((layer) => layer.kind === "points");
  const isDense = (layer: PointLayer) => layer.x.length > MAX_MARKER_COUNT;
  const renderPoints = (layer: PointLayer) => (
    <PointMarks key={layer.series.id} layer={layer} layout={layout} />
  );
  const hasHalos = layers.some((layer) => layer.kind === "bars" || isDense(layer));
  const isCategoryChart = Boolean(layout.xAxis.categories ?? layout.yAxis.categories);
  const canBarsOverlap = !isCategoryChart && (layers.length > 1 || curves.length > 0);
  return (
    <G>
      <Defs>
        <ClipPath id={clipId}>
          <Rect x={x} y={y - CLIP_MARGIN} width={width} height={height + 2 * CLIP_MARGIN} />
        </ClipPath>
      </Defs>
      {pointLayers.filter(isDense).map(renderPoints)}
      <G clipPath={`url(#${clipId})`}>
        {layers.map(
          (layer) =>
            layer.kind === "bars" && (
              <BarMarks
                key={layer.series.id}
                layer={layer}
                layout={layout}
                opacity={canBarsOverlap ? 0.55 : 0.9}
              />
            ),
        )}
        {curves.map((curve) => (
          <CurveMarks key={curve.key} curve={curve} layout={layout} hasHalo={hasHalos} />
        ))}
      </G>
      {pointLayers.filter((layer) => !isDense(layer)).map(renderPoints)}
    </G>
  );
}
