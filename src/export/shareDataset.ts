import type { Dataset } from "@/csv/types";
import { writeCsv, type CsvFormat } from "@/csv/write/writeCsv";
import type { Sharing } from "@/services/sharing";
import { runTask, type RunTaskOptions } from "@/tasks/runTask";

const BYTE_ORDER_MARK = "\uFEFF";

export interface ExportFile {
  readonly fileName: string;
  readonly dataset: Dataset;
}

/** Writes the file and opens the share sheet. Rejects with `TaskCancelledError` after an abort. */
export async function shareDataset(
  sharing: Sharing,
  { fileName, dataset }: ExportFile,
  format: CsvFormat,
  options: RunTaskOptions<number> = {},
): Promise<void> {
  const csvText = await runTask(writeCsv(dataset, format), options);
  // Without a BOM, Excel reads "µm" as "Âµm". ASCII needs none, which suits stricter readers.
  const text = /[\u0080-\uFFFF]/.test(csvText) ? BYTE_ORDER_MARK + csvText : csvText;
  await sharing.shareTextFile({ fileName, mimeType: "text/csv", text });
}
