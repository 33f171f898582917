import fc from "fast-check";

import { createPoint, updateSeries } from "@/projects/content";
import {
  createHistory,
  MAX_HISTORY_DEPTH,
  recordEdit,
  redoContent,
  undoContent,
} from "@/projects/history";

import { buildProject } from "../support/projects";

function splicePoints(content, startIndex, removedCount, xValues) {
  return updateSeries(content, "series-1", ({ points }) => ({
    points: points.toSpliced(
      startIndex,
      removedCount,
      ...xValues.map((x) => createPoint({ id: x, x, y: 0 })),
    ),
  }));
}

function recordSplices(splices) {
  const history = createHistory();
  const versions = [buildProject().content];
  for (const splice of splices) {
    versions.push(splicePoints(versions.at(-1), ...splice));
    recordEdit(history, versions.at(-2), versions.at(-1));
  }
  return { history, versions };
}

it("undoes and redoes any sequence of edits through every version", () => {
  const splice = fc.tuple(fc.nat(10), fc.nat(3), fc.array(fc.nat(), { maxLength: 4 }));

  fc.assert(
    fc.property(fc.array(splice, { maxLength: 20 }), (splices) => {
      const { history, versions } = recordSplices(splices);
      let content = versions.at(-1);
      for (const expectedContent of versions.toReversed().slice(1)) {
        content = undoContent(history, content);
        expect(content).toEqual(expectedContent);
      }
      for (const expectedContent of versions.slice(1)) {
        content = redoContent(history, content);
        expect(content).toEqual(expectedContent);
      }
    }),
    { seed: 1, numRuns: 60 },
  );
});

it("keeps the last 200 edits", () => {
  const { history } = recordSplices(Array.from({ length: 250 }, (_, x) => [0, 0, [x]]));

  expect(history.undoStack).toHaveLength(MAX_HISTORY_DEPTH);
});

it("clears the redo stack on a new edit", () => {
  const { history, versions } = recordSplices([[0, 0, [1]]]);
  const content = undoContent(history, versions[1]);

  recordEdit(history, content, splicePoints(content, 0, 0, [2]));

  expect(history.redoStack).toEqual([]);
});
