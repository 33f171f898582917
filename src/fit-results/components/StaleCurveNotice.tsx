import { RunNotice } from "@/fit-results/components/RunNotice";
import { useFitRun } from "@/fit-results/hooks/useFitRun";
import type { Series } from "@/projects/types";
import { Notice } from "@/ui/Notice";

/** Offers to refit the stale curves of `series`, on a screen that has no progress bar of its own. */
export function StaleCurveNotice({ series }: { series: Series }) {
  const { run } = useFitRun();
  if (!run) return <RunNotice series={series} />;
  const message = `Fitting ${run.completedCount} of ${run.totalCount}…`;
  return <Notice tone="info" icon="refresh" message={message} />;
}
