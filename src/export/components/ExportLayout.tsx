import type { ReactNode } from "react";

import { FilePreview } from "@/export/components/FilePreview";
import { FormatControls } from "@/export/components/FormatControls";
import { getCsvFormat } from "@/export/exportFormat";
import { useShareFile } from "@/export/hooks/useShareFile";
import type { ExportFile } from "@/export/shareDataset";
import { usePreferences } from "@/preferences/usePreferences";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { ProgressBar } from "@/ui/ProgressBar";
import { SheetScreen } from "@/ui/SheetScreen";

const SHARE_ERROR = "The file couldn’t be shared. Free up some storage and try again.";

interface ExportLayoutProps {
  /** Null while `children` show why there is nothing to export. */
  file: ExportFile | null;
  /** The controls that choose what is exported. */
  children: ReactNode;
}

export function ExportLayout({ file, children }: ExportLayoutProps) {
  const format = getCsvFormat(usePreferences());
  const { shareFile, status, progress } = useShareFile();
  const footer = (
    <>
      {status === "failed" && <Notice tone="error" message={SHARE_ERROR} />}
      {progress !== null && <ProgressBar label="Writing the file" fraction={progress} />}
      <Button
        title="Export"
        icon="share"
        disabled={!file}
        isBusy={status === "sharing"}
        onPress={() => file && shareFile(file, format)}
      />
    </>
  );
  return (
    <SheetScreen title="Export CSV" footer={footer}>
      {children}
      <FormatControls format={format} />
      {file && <FilePreview file={file} format={format} />}
    </SheetScreen>
  );
}
