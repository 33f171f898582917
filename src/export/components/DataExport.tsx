import { useState, type ReactNode } from "react";

import { createCsvFileName } from "@/csv/write/fileName";
import { ExportLayout } from "@/export/components/ExportLayout";
import { createDataset } from "@/projects/datasets";
import { useProject } from "@/projects/hooks/useSession";
import { ListCard } from "@/ui/Card";
import { PickerRow } from "@/ui/PickerRow";

export function DataExport({ header }: { header: ReactNode }) {
  const { name, content } = useProject();
  const [seriesId, setSeriesId] = useState<string | null>(null);
  const filledSeries = content.series.filter(({ points }) => points.length > 0);
  const chosenSeries = filledSeries.find(({ id }) => id === seriesId);
  const file = {
    fileName: createCsvFileName(name, chosenSeries?.name),
    dataset: createDataset(content, chosenSeries ? [chosenSeries] : filledSeries),
  };
  const options = [
    { value: null, label: "All series" },
    ...filledSeries.map((series) => ({ value: series.id, label: series.name })),
  ];
  return (
    <ExportLayout file={file}>
      {header}
      {filledSeries.length > 1 && (
        <ListCard>
          <PickerRow
            title="Series"
            options={options}
            value={chosenSeries?.id ?? null}
            onChange={setSeriesId}
          />
        </ListCard>
      )}
    </ExportLayout>
  );
}
