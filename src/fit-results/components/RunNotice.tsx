import { useFitBlocker } from "@/fit-results/hooks/useFitBlocker";
import { useFitRun } from "@/fit-results/hooks/useFitRun";
import { STALE_DESCRIPTION } from "@/fit-results/staleFits";
import { useFitList } from "@/projects/fits/useFitList";
import { useProject } from "@/projects/hooks/useSession";
import type { Series } from "@/projects/types";
import { Notice } from "@/ui/Notice";

/** Says why `series` cannot be fitted, or offers to refit stale fits or resume an interrupted run. */
export function RunNotice({ series }: { series: Series }) {
  const { pendingFitRun } = useProject();
  const { run, hasFailed, refitStale } = useFitRun();
  const blocker = useFitBlocker(series);
  const entries = useFitList(series);
  if (blocker) return <Notice tone="warning" message={`${blocker.title}. ${blocker.message}`} />;
  if (run) return null;

  const staleCount = entries.filter(({ isStale }) => isStale).length;
  const pendingModelIds = pendingFitRun?.seriesId === series.id ? pendingFitRun.modelIds : [];
  const onPress = () => void refitStale(series);

  if (hasFailed && pendingModelIds.length > 0) {
    const message = "Fitting stopped unexpectedly. The finished fits are saved.";
    return <Notice tone="error" message={message} action={{ title: "Resume", onPress }} />;
  }
  if (staleCount > 0) {
    const subject = staleCount === 1 ? "1 fit is" : `${staleCount} fits are`;
    const message = `${subject} ${STALE_DESCRIPTION}`;
    return <Notice tone="warning" message={message} action={{ title: "Refit", onPress }} />;
  }
  if (pendingModelIds.length === 0) return null;
  const finishedCount = entries.filter(({ fit }) => pendingModelIds.includes(fit.modelId)).length;
  const message = `Fitting was interrupted after ${finishedCount} of ${pendingModelIds.length} models.`;
  return <Notice tone="warning" message={message} action={{ title: "Resume", onPress }} />;
}
