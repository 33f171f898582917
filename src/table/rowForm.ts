/** The text of the row editor, its rules, and the changes that it stands for. */
import { formatEditableNumber } from "@/numbers/formatNumber";
import type { DecimalSeparator } from "@/numbers/parseDecimal";
import { INVALID_NUMBER_MESSAGE, parseTypedNumber } from "@/numbers/parseTypedNumber";
import type { RowChanges } from "@/projects/edits/rowEdits";
import type { DataPoint, ProjectContent } from "@/projects/types";
import { getNumberColumns, type FieldName, type NumberColumn } from "@/table/numberColumns";

export interface RowDraft {
  readonly texts: Partial<Record<FieldName, string>>;
  readonly label: string;
  readonly isExcluded: boolean;
}

export type RowErrors = Partial<Record<FieldName, string>>;
type RowNumbers = Partial<Record<FieldName, number | null>>;

/** Fewer digits than a double holds, so that 0.1 + 0.2 is offered as 0.3. */
const EDITABLE_DIGIT_COUNT = 15;
/** A larger slice value could make the total overflow. */
const MAX_SLICE_VALUE = 1e300;

export function getEditableColumns(content: ProjectContent): NumberColumn[] {
  return getNumberColumns(content).filter((column) => column.input !== "derived");
}

/** Returns the draft of `point`, or an empty draft for a new row. */
export function createRowDraft(
  content: ProjectContent,
  point: DataPoint | null,
  separator: DecimalSeparator,
): RowDraft {
  const texts: RowDraft["texts"] = {};
  for (const { field, getValue } of getEditableColumns(content)) {
    const value = point && getValue(point);
    texts[field] =
      value === null
        ? ""
        : formatEditableNumber(Number(value.toPrecision(EDITABLE_DIGIT_COUNT)), separator);
  }
  return { texts, label: point?.label ?? "", isExcluded: point?.isExcluded ?? false };
}

function findRangeError(
  content: ProjectContent,
  field: FieldName,
  value: number,
): string | undefined {
  if (field === "sharePercent") {
    return value > 0 && value <= 100 ? undefined : "Enter a share above 0 and up to 100.";
  }
  if (field === "value") {
    if (content.dataKind !== "slices") return undefined;
    if (value < 0) return "A slice can’t be negative.";
    return value > MAX_SLICE_VALUE ? "This value is too large for a pie." : undefined;
  }
  const { scale } = field === "y" ? content.yAxis : content.xAxis;
  const hasNoPosition = content.calibration !== null && scale === "log" && value <= 0;
  return hasNoPosition ? "This axis is logarithmic. Enter a number above 0." : undefined;
}

function parseDraft(content: ProjectContent, draft: RowDraft, separator: DecimalSeparator) {
  const numbers: RowNumbers = {};
  const errors: RowErrors = {};
  for (const { field, input } of getEditableColumns(content)) {
    const text = draft.texts[field]?.trim() ?? "";
    const value = parseTypedNumber(text, separator)?.value ?? null;
    numbers[field] = value;
    if (value !== null) errors[field] = findRangeError(content, field, value);
    else if (text !== "" || input === "required") errors[field] = INVALID_NUMBER_MESSAGE;
  }
  const { low, high } = numbers;
  if (typeof low === "number" && typeof high === "number" && low >= high) {
    errors.high ??= "Bin high must be above Bin low.";
  }
  return { numbers, errors };
}

/**
 * Returns the fields of `draft` that differ from `initialDraft`, or null with the errors. A number
 * whose text is unchanged is left out, so it keeps every digit.
 */
export function readRowDraft(
  content: ProjectContent,
  draft: RowDraft,
  initialDraft: RowDraft,
  separator: DecimalSeparator,
): { changes: RowChanges | null; errors: RowErrors } {
  const { numbers, errors } = parseDraft(content, draft, separator);
  if (Object.values(errors).some(Boolean)) return { changes: null, errors };

  const changedNumbers: RowNumbers = {};
  for (const { field } of getEditableColumns(content)) {
    if (draft.texts[field] !== initialDraft.texts[field]) changedNumbers[field] = numbers[field];
  }
  const { sharePercent, ...fields } = changedNumbers;
  const changes = {
    ...(fields as RowChanges),
    ...(typeof sharePercent === "number" && { y: sharePercent / 100 }),
    ...(draft.label !== initialDraft.label && { label: draft.label.trim() }),
    ...(draft.isExcluded !== initialDraft.isExcluded && { isExcluded: draft.isExcluded }),
  };
  return { changes, errors };
}
