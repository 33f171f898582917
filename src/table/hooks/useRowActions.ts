import { writeCsv } from "@/csv/write/writeCsv";
import { describeCount } from "@/numbers/describeCount";
import { usePreferences } from "@/preferences/usePreferences";
import { createDataset } from "@/projects/datasets";
import { deleteRows, setRowsExcluded } from "@/projects/edits/rowEdits";
import { useActiveSeries, useProject, useSession } from "@/projects/hooks/useSession";
import { editContent } from "@/projects/sessionActions";
import type { DataPoint } from "@/projects/types";
import { useServices } from "@/services/useServices";
import { runTask } from "@/tasks/runTask";
import { useShowToast } from "@/ui/Toast";

const COPY_ERROR = "These rows don’t fit on the clipboard. Export them as a file instead.";

function collectIds(points: readonly DataPoint[]): Set<number> {
  return new Set(points.map(({ id }) => id));
}

/** Actions on rows of the active series. Each one confirms itself with a toast. */
export function useRowActions() {
  const services = useServices();
  const session = useSession();
  const { content } = useProject();
  const series = useActiveSeries();
  const { decimals } = usePreferences();
  const showToast = useShowToast();

  /** Tabs and the region's decimal separator are what a spreadsheet expects from the clipboard. */
  async function copyPoints(points: readonly DataPoint[]) {
    const dataset = createDataset(content, [{ ...series, points }]);
    const decimalSeparator = services.getDecimalSeparator();
    const text = await runTask(writeCsv(dataset, { delimiter: "\t", decimalSeparator, decimals }));
    await services.copyText(text).then(
      () => showToast(`Copied ${describeCount(points.length, "row")} for a spreadsheet`),
      () => showToast(COPY_ERROR),
    );
  }

  function deletePoints(points: readonly DataPoint[]) {
    editContent(session, (current) => deleteRows(current, series.id, collectIds(points)));
    const isJoined = content.calibration?.kind === "pie" && points.length < series.points.length;
    const consequence = isJoined ? ". A deleted slice joins the one before it." : "";
    showToast(`Deleted ${describeCount(points.length, "row")}${consequence}`);
  }

  function setPointsExcluded(points: readonly DataPoint[], isExcluded: boolean) {
    editContent(session, (current) =>
      setRowsExcluded(current, series.id, collectIds(points), isExcluded),
    );
    showToast(
      `${describeCount(points.length, "row")} ${isExcluded ? "excluded from" : "included in"} fits`,
    );
  }

  return { copyPoints, deletePoints, setPointsExcluded };
}
