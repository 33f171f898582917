import { useEffect } from "react";
import { subscribeKey } from "valtio/vanilla/utils";

import { useSync } from "@/sync/hooks/useSync";
import { describeReplacement } from "@/sync/syncMessages";
import { useShowToast } from "@/ui/Toast";

/** Tells the user when a download replaces the open project, and where their own version went. */
export function useReplacementToast(): void {
  const { state } = useSync().journal;
  const showToast = useShowToast();
  useEffect(
    () =>
      subscribeKey(state, "lastReplacement", (replacement) => {
        if (replacement) showToast(describeReplacement(replacement));
      }),
    [state, showToast],
  );
}
