import { useState } from "react";

import type { AxisScale } from "@/geometry/types";
import { useProject, useSession } from "@/projects/hooks/useSession";
import { editContent } from "@/projects/sessionActions";

export type AxisKey = "xAxis" | "yAxis";

/**
 * Returns the axes as the plot shows them. The scales of a project with an image belong to its
 * calibration, so changing one only changes this view. A CSV project has no other place to set its
 * scales, so there the change is saved, and fits and exports follow it.
 */
export function useAxisSettings() {
  const session = useSession();
  const { content } = useProject();
  const [viewScales, setViewScales] = useState<Partial<Record<AxisKey, AxisScale>>>({});
  const axes = {
    xAxis: { title: content.xAxis.title, scale: viewScales.xAxis ?? content.xAxis.scale },
    yAxis: { title: content.yAxis.title, scale: viewScales.yAxis ?? content.yAxis.scale },
  };

  function toggleScale(key: AxisKey) {
    const scale = axes[key].scale === "log" ? "linear" : "log";
    if (content.calibration) setViewScales({ ...viewScales, [key]: scale });
    else editContent(session, (current) => ({ ...current, [key]: { ...current[key], scale } }));
  }

  return { ...axes, toggleScale };
}
