import { useEffect, useState } from "react";

import { loadImageAnalysis, type AnalysisCache, type ImageAnalysis } from "@/canvas/imageAnalysis";
import type { ProjectImage } from "@/projects/types";
import { createRequiredContext } from "@/services/createRequiredContext";

export const [AnalysisCacheContext, useAnalysisCache] =
  createRequiredContext<AnalysisCache>("AnalysisCacheContext");

/** Returns null until the analysis of `image` has finished, and always for a null `image`. */
export function useImageAnalysis(image: ProjectImage | null): ImageAnalysis | null {
  const cache = useAnalysisCache();
  const [result, setResult] = useState<{ imageId: string; analysis: ImageAnalysis } | null>(null);
  useEffect(() => {
    if (!image) return;
    void loadImageAnalysis(cache, image).then((analysis) =>
      setResult({ imageId: image.id, analysis }),
    );
  }, [cache, image]);
  return result && result.imageId === image?.id ? result.analysis : null;
}
