import { useState, type ReactNode } from "react";

import { createCsvFileName } from "@/csv/write/fileName";
import { countRows } from "@/csv/write/writeCsv";
import { ExportLayout } from "@/export/components/ExportLayout";
import { createCurveDataset, getSampleRange, isValidSampleCount } from "@/export/curveDataset";
import type { ExportableFit } from "@/export/hooks/useExportableFits";
import { describeCount } from "@/numbers/describeCount";
import { formatSignificant } from "@/numbers/formatNumber";
import { useProject } from "@/projects/hooks/useSession";
import { ListCard } from "@/ui/Card";
import { Notice } from "@/ui/Notice";
import { NumberField, useNumberParser } from "@/ui/NumberField";
import { PickerRow } from "@/ui/PickerRow";

const DEFAULT_SAMPLE_COUNT = 200;
const SAMPLE_COUNT_ERROR = "Enter a whole number from 100 to 5000.";
const STALE_WARNING =
  "This fit is stale: the data changed after it was made. Refit it for a current curve.";

interface CurveExportProps {
  header: ReactNode;
  /** Not empty. */
  fits: readonly ExportableFit[];
  initialFitKey: string | undefined;
}

export function CurveExport({ header, fits, initialFitKey }: CurveExportProps) {
  const { name, content } = useProject();
  const parseNumber = useNumberParser();
  const [fitKey, setFitKey] = useState(initialFitKey);
  const [sampleCountText, setSampleCountText] = useState(String(DEFAULT_SAMPLE_COUNT));
  const fit = fits.find(({ key }) => key === fitKey) ?? fits[0];
  const { result } = fit.savedFit;

  const sampleCount = parseNumber(sampleCountText);
  const dataset = isValidSampleCount(sampleCount)
    ? createCurveDataset(content, result, sampleCount)
    : null;
  const undefinedCount = dataset ? (sampleCount ?? 0) - countRows(dataset) : 0;
  const fileName = createCsvFileName(name, `${fit.isStale ? "stale " : ""}${fit.name} fit`);
  const { xMin, xMax, spacing } = getSampleRange(content, result);
  const spacingText = spacing === "log" ? "Log-spaced" : "Evenly spaced";

  return (
    <ExportLayout file={dataset && { fileName, dataset }}>
      {header}
      <ListCard>
        <PickerRow
          title="Fit"
          options={fits.map((option) => ({
            value: option.key,
            label: option.isStale ? `${option.name} (stale)` : option.name,
          }))}
          value={fit.key}
          onChange={setFitKey}
        />
      </ListCard>
      {fit.isStale && <Notice tone="warning" message={STALE_WARNING} />}
      <NumberField
        label="Samples"
        value={sampleCountText}
        keyboardType="number-pad"
        error={dataset ? null : SAMPLE_COUNT_ERROR}
        hint={`${spacingText} from x = ${formatSignificant(xMin)} to ${formatSignificant(xMax)}`}
        onChangeText={setSampleCountText}
      />
      {undefinedCount > 0 && (
        <Notice
          tone="warning"
          message={`The curve has no value at ${describeCount(undefinedCount, "sample")}, which the file leaves out.`}
        />
      )}
    </ExportLayout>
  );
}
