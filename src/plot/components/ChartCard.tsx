import { useState } from "react";
import { View } from "react-native";

import { NO_ZOOM } from "@/charts/chartLayout";
import { ZoomableChart } from "@/charts/components/ZoomableChart";
import { describeHiddenMarks } from "@/charts/displayFormat";
import { useChartData } from "@/charts/hooks/useChartData";
import type { ChartCurve, ChartSelection } from "@/charts/types";
import { ReadoutBar } from "@/plot/components/ReadoutBar";
import { usePlotHeight } from "@/plot/hooks/usePlotHeight";
import { describeSelection } from "@/plot/readout";
import { usePreferences } from "@/preferences/usePreferences";
import { describePointCount, getChartName } from "@/projects/descriptions";
import { useProject } from "@/projects/hooks/useSession";
import type { AxisSettings, Series } from "@/projects/types";
import { Card } from "@/ui/Card";
import { EmptyState } from "@/ui/EmptyState";
import { IconButton } from "@/ui/IconButton";
import { Notice } from "@/ui/Notice";

interface ChartCardProps {
  series: readonly Series[];
  curves: readonly ChartCurve[];
  xAxis: AxisSettings;
  yAxis: AxisSettings;
}

/** The zoomable chart with its readout, and the reason for any data that it cannot show. */
export function ChartCard({ series, curves, xAxis, yAxis }: ChartCardProps) {
  const { content } = useProject();
  const { dataKind } = content;
  const { decimals } = usePreferences();
  const height = usePlotHeight();
  const [zoom, setZoom] = useState(NO_ZOOM);
  const [lastSelection, setSelection] = useState<ChartSelection | null>(null);
  const data = useChartData(dataKind, series, xAxis, yAxis);
  const { drawableCount, hiddenCount } = data;

  if (drawableCount === 0 && hiddenCount > 0) {
    return (
      <Card style={{ height }}>
        <EmptyState
          icon="hidden"
          title="Nothing to show on a log axis"
          message="A log axis has no zero or negative values, and this data has only those. Turn the log axis off below."
        />
      </Card>
    );
  }

  const isSelectionVisible =
    lastSelection?.kind === "curve"
      ? curves.some(({ fit }) => fit === lastSelection.curve.fit)
      : series.some((visibleSeries) => visibleSeries === lastSelection?.series);
  const selection = isSelectionVisible ? lastSelection : null;
  const curveNames = curves.map(({ name }) => `, ${name} curve`).join("");
  return (
    <>
      <Card>
        <View style={{ height }}>
          <ZoomableChart
            label={`${getChartName(dataKind)} of ${describePointCount(drawableCount, dataKind)}${curveNames}`}
            data={data}
            curves={curves}
            zoom={zoom}
            onZoomChange={setZoom}
            selection={selection}
            onSelect={setSelection}
          />
        </View>
        <ReadoutBar
          readout={selection && describeSelection(selection, content, decimals)}
          hint="Tap to read a value. Pinch to zoom."
          trailing={
            zoom.scale > 1 && (
              <IconButton
                icon="fitToScreen"
                label="Reset zoom"
                color="accent"
                onPress={() => setZoom(NO_ZOOM)}
              />
            )
          }
        />
      </Card>
      {hiddenCount > 0 && (
        <Notice tone="warning" message={describeHiddenMarks(hiddenCount, dataKind)} />
      )}
    </>
  );
}
