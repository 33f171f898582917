import { findDonutHole, getDonutCentre } from "@/detection/pie/donutHole";
import { getMeanRadius } from "@/detection/pie/ellipseFit";
import { findPieCentre } from "@/detection/pie/pieCentre";
import type { RgbImage } from "@/detection/types";
import type { Ellipse, Pixel } from "@/geometry/types";
import type { Task } from "@/tasks/task";

export interface PieGeometry {
  readonly outline: Ellipse;
  /** Where the slices meet. */
  readonly centre: Pixel;
  /** The radius of a donut's hole over that of its rim; 0 for a full pie. */
  readonly holeFraction: number;
}

/** Finds the true centre within `outline`: from the hole of a donut, or else from the boundaries. */
export function* measurePieGeometry(
  image: RgbImage,
  outline: Ellipse,
  centreGuess: Pixel,
): Task<PieGeometry> {
  const hole = yield* findDonutHole(image, outline, centreGuess);
  if (!hole)
    return { outline, centre: yield* findPieCentre(image, outline, centreGuess), holeFraction: 0 };
  const holeFraction = getMeanRadius(hole) / getMeanRadius(outline);
  return { outline, centre: getDonutCentre(outline, hole), holeFraction };
}
