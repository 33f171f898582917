/**
 * Finds where the slices meet, which under perspective is not the centre of the ellipse. Each edge
 * pixel inside the pie defines a line along its edge. The centre is the point closest to those
 * lines, by least squares that are reweighted to ignore lines that miss it, such as those of text.
 * One pixel's direction is good to about a degree, so a last round fits a line to each boundary.
 */
import { cropImage } from "@/detection/image/rectify";
import { type EdgeLine, fitBoundaries, intersectLines } from "@/detection/pie/edgeLines";
import { getMeanRadius } from "@/detection/pie/ellipseFit";
import { computeGradient, type Gradient } from "@/detection/pie/gradient";
import type { RgbImage } from "@/detection/types";
import { applyHomography, invertHomography } from "@/geometry/homography";
import { createEllipseHomography } from "@/geometry/pieProjection";
import type { Ellipse, Pixel } from "@/geometry/types";
import type { Task } from "@/tasks/task";

const GRADIENT_PIXEL_COUNT = 100_000;
const MIN_EDGE_MAGNITUDE = 12;
/** Stronger edges weigh no more than this, so that black text does not outweigh pale slices. */
const MAX_EDGE_WEIGHT = 50;
const MAX_RADIUS_FRACTION = 0.94;
const MAX_LINE_COUNT = 4000;
/**
 * For each round, the distance beyond which a line is ignored, as a fraction of the radius. The
 * last is well over the width of a separator, so that both of its flanks count.
 */
const CUTOFF_FRACTIONS = [0.4, 0.3, 0.2, 0.15, 0.12, 0.1, 0.1, 0.1];
/** The centre of a pie under any usable perspective is within this fraction of the radius. */
const MAX_OFFSET_FRACTION = 0.35;

function* collectEdgeLines(gradient: Gradient, origin: Pixel, outline: Ellipse): Task<EdgeLine[]> {
  const { magnitude, changesX, changesY, scale } = gradient;
  const toCircle = invertHomography(createEllipseHomography(outline));
  const lines: EdgeLine[] = [];
  for (let row = 0, index = 0; row < magnitude.height; row++) {
    for (let column = 0; column < magnitude.width; column++, index++) {
      if (magnitude.data[index] < MIN_EDGE_MAGNITUDE) continue;
      const pixel = { px: origin.px + (column + 0.5) * scale, py: origin.py + (row + 0.5) * scale };
      const inCircle = applyHomography(toCircle, pixel);
      if (Math.hypot(inCircle.px, inCircle.py) > MAX_RADIUS_FRACTION) continue;
      const length = Math.hypot(changesX[index], changesY[index]);
      const normalX = changesX[index] / length;
      const normalY = changesY[index] / length;
      lines.push({ pixel, normalX, normalY, weight: Math.min(MAX_EDGE_WEIGHT, length) ** 2 });
    }
    yield;
  }
  const stride = Math.ceil(lines.length / MAX_LINE_COUNT);
  return lines.filter((_, index) => index % stride === 0);
}

/** Returns where the slices within `outline` meet, or `guess` if their edges do not tell. */
export function* findPieCentre(image: RgbImage, outline: Ellipse, guess: Pixel): Task<Pixel> {
  const { px, py } = outline.centre;
  const reach = Math.max(outline.radiusX, outline.radiusY);
  const crop = cropImage(
    image,
    { px: px - reach, py: py - reach },
    { px: px + reach, py: py + reach },
  );
  const gradient = yield* computeGradient(crop.image, GRADIENT_PIXEL_COUNT);
  const lines = yield* collectEdgeLines(
    gradient,
    applyHomography(crop.toSource, { px: 0, py: 0 }),
    outline,
  );
  const radius = getMeanRadius(outline);
  let centre = guess;
  for (const fraction of CUTOFF_FRACTIONS) {
    centre = intersectLines(lines, centre, fraction * radius, guess);
    yield;
  }
  const cutoff = CUTOFF_FRACTIONS[CUTOFF_FRACTIONS.length - 1] * radius;
  centre = intersectLines(fitBoundaries(lines, centre, cutoff, radius), centre, cutoff, centre);
  return Math.hypot(centre.px - px, centre.py - py) <= MAX_OFFSET_FRACTION * radius
    ? centre
    : guess;
}
