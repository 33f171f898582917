import type { FitBlocker } from "@/fit-results/fitBlocker";
import { STALE_DESCRIPTION } from "@/fit-results/staleFits";
import { isProvisional, type FitListEntry } from "@/projects/fits/fitList";
import { Notice } from "@/ui/Notice";

interface FitStatusNoticeProps {
  entry: FitListEntry | undefined;
  blocker: FitBlocker | null;
  isFitting: boolean;
  onRefit: () => unknown;
  onCancel: () => void;
}

/** Says why the fit in Model Detail is not final: it is running, stale, provisional or failed. */
export function FitStatusNotice(props: FitStatusNoticeProps) {
  const { entry, blocker, isFitting, onRefit, onCancel } = props;
  if (isFitting) {
    if (entry?.fit.status !== "converged") return null;
    const message = isProvisional(entry) ? "Refining on all points…" : "Fitting…";
    const action = { title: "Cancel", onPress: onCancel };
    return <Notice tone="info" icon="refresh" message={message} action={action} />;
  }
  if (blocker) return <Notice tone="warning" message={`${blocker.title}. ${blocker.message}`} />;
  const action = { title: "Refit", onPress: onRefit };
  if (entry?.isStale) {
    return <Notice tone="warning" message={`This fit is ${STALE_DESCRIPTION}`} action={action} />;
  }
  if (isProvisional(entry)) {
    const message = "These values are provisional until the fit is refined on all points.";
    return <Notice tone="warning" message={message} action={action} />;
  }
  if (!entry?.fit.message) return null;
  return <Notice tone="error" message={`Couldn’t fit this model: ${entry.fit.message}`} />;
}
