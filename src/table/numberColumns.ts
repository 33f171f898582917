import { getSliceValue } from "@/projects/datasets";
import type { DataPoint, ProjectContent } from "@/projects/types";
import type { ColorToken } from "@/ui/theme";

export type FieldName = "x" | "y" | "low" | "high" | "value" | "sharePercent";

export interface NumberColumn {
  readonly field: FieldName;
  readonly title: string;
  readonly color: ColorToken;
  /** An optional number can be left empty; a derived one follows from the others. */
  readonly input: "required" | "optional" | "derived";
  readonly getValue: (point: DataPoint) => number | null;
}

function createColumn(
  field: FieldName,
  title: string,
  getValue: NumberColumn["getValue"],
  input: NumberColumn["input"] = "required",
): NumberColumn {
  const isHorizontal = field === "x" || field === "low" || field === "high";
  const axisColor = isHorizontal ? "xAxis" : "yAxis";
  return {
    field,
    title,
    getValue,
    input,
    color: input === "required" ? axisColor : "secondaryText",
  };
}

function getSliceColumns({ calibration, pieTotal }: ProjectContent): NumberColumn[] {
  const getValue = (slice: DataPoint) => getSliceValue(slice, pieTotal);
  const getPercent = (slice: DataPoint) => slice.y * 100;
  return [
    createColumn("value", "Value", getValue, calibration ? "derived" : "required"),
    createColumn("sharePercent", "Share %", getPercent, calibration ? "required" : "derived"),
  ];
}

/** The numbers of a row, for the table and for its editor. */
export function getNumberColumns(content: ProjectContent): NumberColumn[] {
  switch (content.dataKind) {
    case "points":
      return [
        createColumn("x", "X", (point) => point.x),
        createColumn("y", "Y", (point) => point.y),
        createColumn("value", "Value", (point) => point.value, "optional"),
      ];
    case "bins":
      return [
        createColumn("low", "Bin low", (bar) => bar.bin?.low ?? null),
        createColumn("high", "Bin high", (bar) => bar.bin?.high ?? null),
        createColumn("y", "Height", (bar) => bar.y),
      ];
    case "categories":
      return [createColumn("y", "Value", (bar) => bar.y)];
    case "slices":
      return getSliceColumns(content);
  }
}
