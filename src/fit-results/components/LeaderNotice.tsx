import { openModelDetail } from "@/fit-results/navigation";
import { getModel } from "@/fitting/catalog";
import type { FitResult } from "@/fitting/types";
import { Notice } from "@/ui/Notice";

interface LeaderNoticeProps {
  projectId: string;
  isTraced: boolean;
  tiedCount: number;
  /** Null when no fit of a traced series stays within its line, and undefined when unknown. */
  simplestFit: FitResult | null | undefined;
}

/** Points out the simplest of the models that the data cannot tell apart. */
export function LeaderNotice({ projectId, isTraced, tiedCount, simplestFit }: LeaderNoticeProps) {
  if (simplestFit === undefined) return null;
  if (simplestFit === null) {
    const message = "This curve was traced. No model fitted so far stays within the line’s width.";
    return <Notice tone="info" message={message} />;
  }
  const { id, name } = getModel(simplestFit.modelId);
  const message = isTraced
    ? `This curve was traced. ${name} is the simplest model that stays within the line’s width.`
    : `${tiedCount} models are statistically tied. ${name} is the simplest of them.`;
  const action = { title: "Open", onPress: () => openModelDetail(projectId, id) };
  return <Notice tone="info" message={message} action={action} />;
}
