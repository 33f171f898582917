import { RunNotice } from "@/fit-results/components/RunNotice";
import { describeRun } from "@/fit-results/fitRunStore";
import { useFitRun } from "@/fit-results/hooks/useFitRun";
import type { Series } from "@/projects/types";
import { Notice } from "@/ui/Notice";

/** Offers to refit the stale curves of `series`, on a screen that has no progress bar of its own. */
export function StaleCurveNotice({ series }: { series: Series }) {
  const { run } = useFitRun();
  if (!run) return <RunNotice series={series} />;
  return <Notice tone="info" icon="refresh" message={`${describeRun(run)}…`} />;
}
