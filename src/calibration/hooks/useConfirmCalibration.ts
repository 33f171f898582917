import { router } from "expo-router";
import { useEffect, useState } from "react";

import { saveSession } from "@/projects/autosave";
import { useSession } from "@/projects/hooks/useSession";
import { editContent } from "@/projects/sessionActions";
import type { ProjectContent } from "@/projects/types";
import { navigateBack } from "@/ui/navigation";

type Destination = "previous" | "digitize" | "detect";

/**
 * Returns the action of "Done". It navigates after the next render, in which `isConfirmed` has
 * already lifted the guard against leaving with unsaved changes.
 */
export function useConfirmCalibration() {
  const session = useSession();
  const [destination, setDestination] = useState<Destination | null>(null);

  useEffect(() => {
    if (destination === null) return;
    if (destination === "previous") return navigateBack();
    const params = { id: session.state.project.id };
    router.replace({ pathname: "/project/[id]", params });
    if (destination === "detect") router.push({ pathname: "/project/[id]/detect", params });
  }, [destination, session]);

  function confirmCalibration(
    edit: (content: ProjectContent) => ProjectContent,
    isDetected: boolean,
  ) {
    if (destination !== null) return;
    const isRecalibration = session.state.project.content.calibration !== null;
    editContent(session, edit);
    void saveSession(session);
    const firstDestination = isDetected ? "detect" : "digitize";
    setDestination(isRecalibration ? "previous" : firstDestination);
  }

  return { confirmCalibration, isConfirmed: destination !== null };
}
