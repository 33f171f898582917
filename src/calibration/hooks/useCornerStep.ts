import { usePreventRemove } from "expo-router/react-navigation";
import { useState } from "react";

import type { AxesDraft } from "@/calibration/axesDraft";

/** Opens the corner step from the reference step. Back then cancels it and keeps the screen. */
export function useCornerStep(
  draft: AxesDraft,
  editDraft: (edit: (draft: AxesDraft) => AxesDraft) => void,
) {
  const [backup, setBackup] = useState<Pick<AxesDraft, "corners"> | null>(null);
  const isCancellable = draft.isEditingCorners && backup !== null;
  usePreventRemove(isCancellable, () =>
    editDraft((current) => ({ ...current, ...backup, isEditingCorners: false })),
  );
  return {
    isCancellable,
    open() {
      setBackup({ corners: draft.corners });
      editDraft((current) => ({ ...current, isEditingCorners: true }));
    },
    /** Call when detection replaces the corners, which cancelling must not undo. */
    discardBackup: () => setBackup(null),
  };
}
