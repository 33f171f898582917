import { useLocalSearchParams } from "expo-router";
import { useState } from "react";

import { CurveExport } from "@/export/components/CurveExport";
import { DataExport } from "@/export/components/DataExport";
import { getFitKey, useExportableFits } from "@/export/hooks/useExportableFits";
import { countPoints } from "@/projects/content";
import { useActiveSeries, useProject } from "@/projects/hooks/useSession";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { navigateBack } from "@/ui/navigation";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { SheetScreen } from "@/ui/SheetScreen";

const SOURCE_OPTIONS = [
  { value: "data", label: "Data points" },
  { value: "curve", label: "Fitted curve" },
] as const;

/** The route parameters `seriesId` and `modelId` preselect a fitted curve. */
export function ExportSheet() {
  const { seriesId, modelId } = useLocalSearchParams<{ seriesId?: string; modelId?: string }>();
  const { content, image } = useProject();
  const activeSeries = useActiveSeries();
  const fits = useExportableFits();
  const requestedKey = modelId && getFitKey(seriesId ?? activeSeries.id, modelId);
  const requestedFit = fits.find(({ key }) => key === requestedKey);
  const [source, setSource] = useState<"data" | "curve">(requestedFit ? "curve" : "data");

  if (countPoints(content) === 0) {
    const message = image
      ? "Mark the chart or add rows to the table, then export them here."
      : "Add rows to the table, then export them here.";
    return (
      <SheetScreen title="Export CSV" isScrollable={false}>
        <EmptyState icon="share" title="Nothing to export yet" message={message}>
          <Button title="Back to the project" variant="secondary" onPress={navigateBack} />
        </EmptyState>
      </SheetScreen>
    );
  }
  if (fits.length === 0) return <DataExport header={null} />;

  const header = (
    <SegmentedControl
      label="What to export"
      options={SOURCE_OPTIONS}
      value={source}
      onChange={setSource}
    />
  );
  if (source === "data") return <DataExport header={header} />;
  const initialFit =
    requestedFit ?? fits.find(({ savedFit }) => savedFit.seriesId === activeSeries.id);
  return <CurveExport header={header} fits={fits} initialFitKey={initialFit?.key} />;
}
