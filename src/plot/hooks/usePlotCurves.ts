import { useState } from "react";

import { listPlotCurves } from "@/plot/plotCurves";
import { getFitKey, setFitShown } from "@/projects/fits/savedFits";
import { useFitStaleness } from "@/projects/fits/useFitStaleness";
import { useProject, useSession } from "@/projects/hooks/useSession";
import type { SavedFit } from "@/projects/types";

/** A curve that the user hides stays in the legend until the view closes, to be shown again. */
export function usePlotCurves() {
  const session = useSession();
  const { content, fits } = useProject();
  const isFitStale = useFitStaleness();
  const [listedKeys, setListedKeys] = useState<readonly string[]>([]);
  const curves = listPlotCurves(content.series, fits, listedKeys, isFitStale);

  function toggleFit(fit: SavedFit) {
    setListedKeys([...curves.map(({ key }) => key), getFitKey(fit)]);
    setFitShown(session, fit, !fit.isShownOnGraph);
  }

  return { curves, toggleFit };
}
