import { useEffect, useRef, useState } from "react";

import type { CsvFormat } from "@/csv/write/writeCsv";
import { shareDataset, type ExportFile } from "@/export/shareDataset";
import { useServices } from "@/services/useServices";

/** Progress is rounded to this many steps, which bounds the number of renders. */
const PROGRESS_STEP_COUNT = 20;

/** Shares a file, and cancels when the sheet closes. `progress` is null unless the file is large. */
export function useShareFile() {
  const { sharing } = useServices();
  const [status, setStatus] = useState<"idle" | "sharing" | "failed">("idle");
  const [progress, setProgress] = useState<number | null>(null);
  const abortControllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function shareFile(file: ExportFile, format: CsvFormat) {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const onProgress = (fraction: number) =>
      setProgress(Math.ceil(fraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT);
    setStatus("sharing");
    await shareDataset(sharing, file, format, { signal, onProgress }).then(
      () => setStatus("idle"),
      () => setStatus("failed"),
    );
    setProgress(null);
  }

  return { shareFile, status, progress };
}
