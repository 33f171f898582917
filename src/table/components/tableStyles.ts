/** Shared by the header and the rows, so that both divide the spare width alike. */
import { COLUMN_GAP, LABEL_INDENT, ROW_PADDING, type TableColumn } from "@/table/tableLayout";
import { MIN_TARGET_SIZE } from "@/ui/theme";

export const HEADER_HEIGHT = MIN_TARGET_SIZE;

export const rowStyle = {
  flexDirection: "row",
  alignItems: "center",
  paddingHorizontal: ROW_PADDING,
} as const;

export function getCellStyle({ field, width }: TableColumn) {
  const style = { width, flexGrow: 1, marginLeft: COLUMN_GAP };
  return field === "label"
    ? ({ ...style, paddingLeft: LABEL_INDENT } as const)
    : ({ ...style, textAlign: "right" } as const);
}
