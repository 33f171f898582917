/** Reads one row of labels: their ticks, their texts, and the scale that they agree on. */
import { hasRoomForPoint, hasStrokeBefore, isClipped } from "@/detection/axes/labels/faintMarks";
import type { LabelRow } from "@/detection/axes/labels/findLabels";
import { cropWord } from "@/detection/axes/labels/words";
import { convertToFraction, getAxisLength, type PlotView } from "@/detection/axes/plotView";
import { chooseScale, type ChosenScale } from "@/detection/axes/scale/chooseScale";
import { findTickMarks } from "@/detection/axes/scale/tickMarks";
import { findRejectionReason, type LabelEvidence } from "@/detection/axes/scale/verifyScale";
import { type GlyphReader, readText } from "@/detection/glyphs/readText";
import { getMedian } from "@/detection/image/statistics";
import type { Task } from "@/tasks/task";

/** How far a mark may lie from the scale: in pixels, and as a fraction of the axis. */
const MIN_MARK_TOLERANCE = 1.5;
const MARK_TOLERANCE = 0.003;
/** How far the centre of a label without a mark may lie from it, in text heights. */
const CENTRE_TOLERANCE = 0.3;
/** A longer row is not a row of numbers, and would be slow to read. */
export const MAX_LABEL_COUNT = 40;

export interface Tick extends LabelEvidence {
  /** True if `fraction` is that of a drawn mark, false if it comes from the label's centre. */
  readonly isMarked: boolean;
}

export interface AxisReading {
  readonly row: LabelRow;
  /** One for each label of `row`. */
  readonly ticks: readonly Tick[];
  /** Null unless the labels leave no doubt. */
  readonly chosen: ChosenScale | null;
}

export function* readAxis(
  reader: GlyphReader,
  view: PlotView,
  row: LabelRow,
  isPerspectiveKnown: boolean,
): Task<AxisReading> {
  const { axis, labels, textHeight } = row;
  if (labels.length > MAX_LABEL_COUNT) return { row, ticks: [], chosen: null };
  const axisLength = getAxisLength(view, axis.name);
  const marks = yield* findTickMarks(view, row);
  const offsets = marks.flatMap((mark, index) =>
    mark === null ? [] : [mark - labels[index].position],
  );
  const usualOffset = offsets.length > 0 ? getMedian(offsets) : 0;
  const markTolerance = Math.max(MIN_MARK_TOLERANCE / axisLength, MARK_TOLERANCE);
  const centreTolerance = Math.max(markTolerance, (CENTRE_TOLERANCE * textHeight) / axisLength);
  const ticks: Tick[] = [];
  for (const [index, { word, position }] of labels.entries()) {
    const mark = marks[index];
    ticks.push({
      ...(yield* readText(reader, cropWord(word))),
      fraction: convertToFraction(view, axis.name, mark ?? position + usualOffset),
      tolerance: mark === null ? centreTolerance : markTolerance,
      isMarked: mark !== null,
      isAtTick: mark !== null || offsets.length === 0,
      isClipped: isClipped(word),
      hasStrokeBefore: hasStrokeBefore(word),
      hasRoomForPoint: hasRoomForPoint(word),
    });
  }
  const chosen = yield* chooseScale(ticks, isPerspectiveKnown);
  return { row, ticks, chosen: chosen && !findRejectionReason(ticks, chosen) ? chosen : null };
}
