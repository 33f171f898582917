import { getFitPoints, type FitDataCache } from "@/projects/fits/fitDataCache";
import type { ProjectContent, Series } from "@/projects/types";

const MIN_POINT_COUNT = 3;

/** Why a series cannot be fitted, and the next step, in the user's words. */
export interface FitBlocker {
  readonly title: string;
  readonly message: string;
  /** True when a change of the X range or the residuals can remove it. */
  readonly involvesOptions: boolean;
}

export function getFitBlocker(
  cache: FitDataCache,
  content: ProjectContent,
  series: Series,
): FitBlocker | null {
  const { dataKind } = content;
  if (dataKind === "slices" || dataKind === "categories") {
    const [chartName, markName] =
      dataKind === "slices" ? ["Pie charts", "Slices"] : ["Category bars", "Categories"];
    return {
      title: `${chartName} can’t be fitted`,
      message: `${markName} have no numeric X axis for a curve to follow. You can still plot and export their values.`,
      involvesOptions: false,
    };
  }
  const noun = dataKind === "bins" ? "bars" : "points";
  const pointCount = series.points.length;
  if (pointCount < MIN_POINT_COUNT) {
    return {
      title: `Not enough ${noun} to fit`,
      message: `A fit needs at least ${MIN_POINT_COUNT} ${noun}, and this series has ${pointCount}. Add more, then come back.`,
      involvesOptions: false,
    };
  }
  const fitPoints = getFitPoints(cache, content, series);
  if (fitPoints.y.length < MIN_POINT_COUNT) {
    return {
      title: `Too many ${noun} are left out`,
      message: `A fit needs at least ${MIN_POINT_COUNT} ${noun}. Widen the X range, or include more ${noun} in the table.`,
      involvesOptions: true,
    };
  }
  if (fitPoints.weighting === "relative" && fitPoints.y.includes(0)) {
    return {
      title: "Relative residuals can’t use y = 0",
      message: `Relative residuals divide by y, which is 0 here. Switch to absolute residuals, or exclude those ${noun} in the table.`,
      involvesOptions: true,
    };
  }
  return null;
}
