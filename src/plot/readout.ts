import { typesetSign } from "@/charts/displayFormat";
import type { ChartSelection } from "@/charts/types";
import { formatNumber } from "@/numbers/formatNumber";
import type { ProjectContent } from "@/projects/types";

export interface Readout {
  /** What was tapped. Empty for an unlabelled point of the only series. */
  readonly title: string;
  readonly values: readonly { readonly name: string; readonly text: string }[];
}

export function createReadout(title: string, values: Record<string, number>, decimals: number) {
  const readout: Readout = {
    title,
    values: Object.entries(values).map(([name, value]) => ({
      name,
      text: typesetSign(formatNumber(value, decimals)),
    })),
  };
  return readout;
}

export function describeSelection(
  selection: ChartSelection,
  { dataKind, series: allSeries }: ProjectContent,
  decimals: number,
): Readout {
  if (selection.kind === "curve") {
    const { curve, x, y } = selection;
    return createReadout(
      `${curve.name}${curve.isStale ? " (stale)" : ""}`,
      { X: x, Y: y },
      decimals,
    );
  }
  const { x, y, label, bin } = selection.series.points[selection.pointIndex];
  const title = [allSeries.length > 1 && selection.series.name, label].filter(Boolean).join(" · ");
  if (dataKind === "categories") return createReadout(title, { Value: y }, decimals);
  return createReadout(
    title,
    bin ? { From: bin.low, To: bin.high, Height: y } : { X: x, Y: y },
    decimals,
  );
}
