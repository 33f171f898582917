/** What must hold, beyond two readings, for a calibration to need no correction by the user. */
import type { LocatedPlot } from "@/detection/axes/locatePlot";
import { getAxisLength } from "@/detection/axes/plotView";
import type { AxisReading, Tick } from "@/detection/axes/readAxis";
import { estimateForeshorteningError, predictFraction } from "@/detection/axes/scale/fitScale";
import { MAX_MISPLACED_RESIDUAL } from "@/detection/axes/scale/verifyScale";

/** Two ticks fit any scale, so nothing checks their positions. */
const MIN_TICK_COUNT = 3;
/** Fractions of the axis. */
const MAX_RMS_RESIDUAL = 0.002;
const MIN_TICK_SPAN = 0.4;
/**
 * Ticks alone give the perspective if there are more than the three that any perspective fits, and
 * if its standard error, which is also that of the far corner, is this fraction of the axis.
 */
const MIN_PERSPECTIVE_TICK_COUNT = 4;
const MAX_FORESHORTENING_ERROR = 0.002;
/**
 * Programs offset labels from their ticks by a few pixels, each in its own way. Without marks, an
 * end label this close to a side, as a fraction of the axis, shows that the offset is negligible.
 */
const MAX_SIDE_DISTANCE = 0.003;
/** In pixels. */
const MIN_TEXT_HEIGHT = 7;
const MIN_AXIS_LENGTH = 150;
/** An inferred side is about a pixel off, which must be a small part of the axis. */
const MIN_OPEN_AXIS_LENGTH = 280;

/** In tick intervals. A longer end without labels may be another panel. */
const MAX_UNLABELLED_LENGTH = 2;

function hasUnlabelledEnd(ticks: readonly Tick[]): boolean {
  const fractions = ticks.map(({ fraction }) => fraction).sort((first, second) => first - second);
  const maxInterval = fractions
    .slice(1)
    .reduce((maximum, fraction, index) => Math.max(maximum, fraction - fractions[index]), 0);
  const endLength = Math.max(fractions[0], 1 - fractions[fractions.length - 1]);
  return endLength > MAX_UNLABELLED_LENGTH * maxInterval;
}

/** Returns whether the positions of the ticks are precise enough for the whole plot area. */
export function isGeometryCertain(plot: LocatedPlot, { row, ticks, chosen }: AxisReading): boolean {
  if (!chosen) return false;
  const { fit, values } = chosen;
  const { name } = row.axis;
  const fractions = fit.inlierIndices.map((index) => predictFraction(fit, values[index] ?? NaN));
  const squaredError = fit.inlierIndices.reduce(
    (sum, index, order) => sum + (ticks[index].fraction - fractions[order]) ** 2,
    0,
  );
  const ends = [fractions[0], fractions[fractions.length - 1]];
  const hasMarks = ticks.some(({ isMarked }) => isMarked);
  const isAnchored = ends.some((end) => Math.abs(end - Math.round(end)) < MAX_SIDE_DISTANCE);
  const inliers = fit.inlierIndices.map((index) => ticks[index]);
  const isPerspectiveCertain =
    plot.perspective[name] === "measured" ||
    (plot.perspective[name] === "estimated" && fit.foreshortening === 0) ||
    (inliers.length >= MIN_PERSPECTIVE_TICK_COUNT &&
      estimateForeshorteningError(inliers) < MAX_FORESHORTENING_ERROR);
  // A tick just off the scale shows a curled page, or that some of the marks are not ticks.
  const hasMisplacedTick = ticks.some(({ fraction, tolerance, isMarked }, index) => {
    const residual = Math.abs(predictFraction(fit, values[index] ?? NaN) - fraction);
    return (
      isMarked &&
      !fit.inlierIndices.includes(index) &&
      residual < MAX_MISPLACED_RESIDUAL * tolerance
    );
  });
  return (
    inliers.length >= MIN_TICK_COUNT &&
    !hasMisplacedTick &&
    !hasUnlabelledEnd(ticks) &&
    Math.sqrt(squaredError / fractions.length) < MAX_RMS_RESIDUAL &&
    Math.abs(ends[1] - ends[0]) >= MIN_TICK_SPAN &&
    (hasMarks || isAnchored) &&
    isPerspectiveCertain &&
    row.textHeight >= MIN_TEXT_HEIGHT &&
    getAxisLength(plot.view, name) >=
      (plot.perspective[name] === "measured" ? MIN_AXIS_LENGTH : MIN_OPEN_AXIS_LENGTH)
  );
}
