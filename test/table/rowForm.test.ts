import { createPoint } from "@/projects/content";
import type { ProjectContent } from "@/projects/types";
import { createRowDraft, readRowDraft, type RowDraft } from "@/table/rowForm";

import { createAxis, createCartesian } from "../geometry/support/calibrations";
import { createCalibratedContent } from "../projects/edits/calibratedContent";
import { buildCsvProject } from "./tableProjects";

const pointsContent = buildCsvProject("x,y\n1,2").content;

function readNewRow(content: ProjectContent, texts: RowDraft["texts"]) {
  const initialDraft = createRowDraft(content, null, ".");
  return readRowDraft(content, { ...initialDraft, texts }, initialDraft, ".");
}

it("offers numbers with the device's decimal separator", () => {
  const point = createPoint({ id: 1, x: 1.234, y: 0.1 + 0.2 });

  expect(createRowDraft(pointsContent, point, ",").texts).toEqual({
    x: "1,234",
    y: "0,3",
    value: "",
  });
});

it("leaves out a number whose text is unchanged", () => {
  const initialDraft = createRowDraft(pointsContent, createPoint({ id: 1, x: Math.PI, y: 2 }), ".");
  const draft = { ...initialDraft, texts: { ...initialDraft.texts, y: "5" } };

  expect(readRowDraft(pointsContent, draft, initialDraft, ".").changes).toEqual({ y: 5 });
});

it("clears an optional value", () => {
  const initialDraft = createRowDraft(
    pointsContent,
    createPoint({ id: 1, x: 1, y: 2, value: 3 }),
    ".",
  );
  const draft = { ...initialDraft, texts: { ...initialDraft.texts, value: "" } };

  expect(readRowDraft(pointsContent, draft, initialDraft, ".").changes).toEqual({ value: null });
});

it.each(["", "5k"])("rejects %p for a required number", (text) => {
  expect(readNewRow(pointsContent, { x: "1", y: text })).toMatchObject({
    changes: null,
    errors: { y: expect.any(String) },
  });
});

it("rejects 0 on a calibrated log axis", () => {
  const yAxis = createAxis([100, 500, 1], [100, 100, 100], "log");
  const content = createCalibratedContent("points", createCartesian({ yAxis }));

  expect(readNewRow(content, { x: "0", y: "0" }).errors).toEqual({
    y: expect.stringContaining("logarithmic"),
  });
});

it("rejects bin edges in the wrong order", () => {
  const { errors } = readNewRow(createCalibratedContent("bins"), { low: "2", high: "1", y: "3" });

  expect(errors.high).toBe("Bin high must be above Bin low.");
});

it("rejects a negative slice", () => {
  const { content } = buildCsvProject("fuel,share\nCoal,1");

  expect(readNewRow(content, { value: "-1" }).errors.value).toBe("A slice can’t be negative.");
});
