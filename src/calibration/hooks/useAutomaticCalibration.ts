import { useEffect, useEffectEvent, useState } from "react";

import { useImageAnalysis } from "@/canvas/hooks/useImageAnalysis";
import type { ImageAnalysis } from "@/canvas/imageAnalysis";
import { useSession } from "@/projects/hooks/useSession";
import type { ProjectSession } from "@/projects/session";
import type { ProjectImage } from "@/projects/types";

/** A second project on one image is for another panel or axis, which detection would not choose. */
function isFirstUseOfImage({ state: { project }, store }: ProjectSession): boolean {
  const isShared = store.state.summaries.some(
    ({ id, imageId }) => id !== project.id && imageId === project.image?.id,
  );
  return project.content.calibration === null && !isShared;
}

/** Reads the image of a new project in the background. Returns true while it is running. */
export function useAutomaticCalibration(
  image: ProjectImage,
  onResult: (analysis: ImageAnalysis) => void,
): boolean {
  const session = useSession();
  const [isEnabled] = useState(() => isFirstUseOfImage(session));
  const analysis = useImageAnalysis(isEnabled ? image : null);
  const deliverResult = useEffectEvent(onResult);
  useEffect(() => {
    if (analysis) deliverResult(analysis);
  }, [analysis]);
  return isEnabled && analysis === null;
}
