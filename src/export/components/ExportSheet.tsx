import { useLocalSearchParams } from "expo-router";
import { useState } from "react";

import { CurveExport } from "@/export/components/CurveExport";
import { DataExport } from "@/export/components/DataExport";
import { useExportableFits } from "@/export/hooks/useExportableFits";
import { countPoints } from "@/projects/content";
import { useIsHashing } from "@/projects/fits/useIsHashing";
import { useActiveSeries, useProject } from "@/projects/hooks/useSession";
import { Button } from "@/ui/Button";
import { EmptyState, LoadingState } from "@/ui/EmptyState";
import { navigateBack } from "@/ui/navigation";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { SheetScreen } from "@/ui/SheetScreen";

const SOURCE_OPTIONS = [
  { value: "data", label: "Data points" },
  { value: "curve", label: "Fitted curve" },
] as const;

export function ExportSheet() {
  const isHashing = useIsHashing();
  if (!isHashing) return <ExportChoices />;
  return (
    <SheetScreen title="Export CSV" isScrollable={false}>
      <LoadingState message="Preparing the data…" />
    </SheetScreen>
  );
}

/** The route parameters `seriesId` and `modelId` preselect a fitted curve. */
function ExportChoices() {
  const { seriesId, modelId } = useLocalSearchParams<{ seriesId?: string; modelId?: string }>();
  const { content, image } = useProject();
  const activeSeries = useActiveSeries();
  const fits = useExportableFits();
  const requestedFit = fits.find(
    ({ savedFit }) =>
      savedFit.seriesId === (seriesId ?? activeSeries.id) && savedFit.result.modelId === modelId,
  );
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
