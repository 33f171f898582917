import { formatShare } from "@/charts/displayFormat";
import type { PointHandle } from "@/digitize/handles";
import type { DataValues, Pixel } from "@/geometry/types";
import { formatNumber } from "@/numbers/formatNumber";
import { createPixelReader } from "@/projects/edits/pointEdits";
import type { ProjectContent } from "@/projects/types";
import type { ColorToken } from "@/ui/theme";

const SHARE_DECIMALS = 2;

export interface Reading {
  readonly label: string;
  readonly text: string;
  readonly color: ColorToken;
}

function listReadings(content: ProjectContent, { x, y }: DataValues, decimals: number): Reading[] {
  const createReading = (label: string, value: number, color: ColorToken) => ({
    label,
    text: formatNumber(value, decimals),
    color,
  });
  if (content.dataKind === "categories") return [createReading("Value", y, "yAxis")];
  if (content.dataKind !== "slices") {
    return [createReading("X", x, "xAxis"), createReading("Y", y, "yAxis")];
  }
  const share: Reading = { label: "Share", text: formatShare(y, SHARE_DECIMALS), color: "xAxis" };
  if (content.pieTotal === null) return [share];
  return [share, createReading("Value", y * content.pieTotal, "yAxis")];
}

/** Returns the stored values of a point or slice, or the edge and height at a bar's corner. */
export function readHandle(content: ProjectContent, handle: PointHandle, decimals: number) {
  const { point, edge } = handle;
  return listReadings(content, { x: point.bin?.[edge] ?? point.x, y: point.y }, decimals);
}

/** `content` must have axes. */
export function readPixel(content: ProjectContent, pixel: Pixel, decimals: number) {
  return listReadings(content, createPixelReader(content)(pixel), decimals);
}
