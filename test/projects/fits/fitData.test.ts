import { hasDataHash, isFitStale, loadFitData } from "@/projects/fits/fitDataCache";
import { listFits } from "@/projects/fits/fitList";
import type { FitOptions, Project } from "@/projects/types";
import { runTaskSync } from "@/tasks/task";

import { addFits, changeFirstSeries, removeLastPoint, samplePairs } from "../../support/fits";
import { buildProject } from "../../support/projects";

const project = addFits(buildProject(samplePairs(8, [1, 8], (x) => 2 * x, 0.1)), ["linear"]);
const logProject: Project = {
  ...project,
  content: { ...project.content, yAxis: { title: "", scale: "log" } },
};

function setFitOptions(source: Project, options: Partial<FitOptions>): Project {
  return changeFirstSeries(source, ({ fitOptions }) => ({
    fitOptions: { ...fitOptions, ...options },
  }));
}

function readFitData({ content }: Project, cache = new WeakMap()) {
  return runTaskSync(loadFitData(cache, content, content.series[0]));
}

describe("loadFitData", () => {
  it("keeps the points inside the X range, including its limits", () => {
    expect([...readFitData(setFitOptions(project, { minX: 3, maxX: 5 })).x]).toEqual([3, 4, 5]);
  });

  it("leaves out excluded points", () => {
    const changedProject = changeFirstSeries(project, ({ points }) => ({
      points: points.map((point) => ({ ...point, isExcluded: point.x > 2 })),
    }));

    expect([...readFitData(changedProject).x]).toEqual([1, 2]);
  });

  it("uses relative residuals on a log Y axis", () => {
    expect(readFitData(logProject).weighting).toBe("relative");
  });

  it("lets the user's choice of residuals override the axis", () => {
    expect(readFitData(setFitOptions(logProject, { residuals: "absolute" })).weighting).toBe(
      "absolute",
    );
  });

  it("prepares an unchanged series once", () => {
    const cache = new WeakMap();

    expect(readFitData(project, cache).x).toBe(readFitData(project, cache).x);
  });

  it("does not hash a renamed series again", () => {
    const cache = new WeakMap();
    readFitData(project, cache);

    expect(hasDataHash(cache, { ...project.content.series[0], name: "Control" })).toBe(true);
  });
});

describe("isFitStale", () => {
  const cache = new WeakMap();
  const reversedProject = changeFirstSeries(project, ({ points }) => ({
    points: [...points].reverse(),
  }));

  it.each([
    ["unchanged data", project, false],
    ["sorted rows", reversedProject, false],
    ["a renamed series", changeFirstSeries(project, () => ({ name: "Control" })), false],
    ["a deleted point", removeLastPoint(project), true],
    ["a narrower X range", setFitOptions(project, { minX: 2 }), true],
    ["a Y axis that became log", logProject, true],
    ["a deleted series", changeFirstSeries(project, () => ({ id: "other" })), true],
  ])("with %s", (_, { content }, isExpectedStale) => {
    expect(isFitStale(cache, content, project.fits[0])).toBe(isExpectedStale);
  });
});

describe("listFits", () => {
  const changedProject = addFits(removeLastPoint(project), ["constant", "polynomial-10"]);
  const { dataHash } = readFitData(changedProject);

  it("ranks only current fits, ahead of stale and failed ones", () => {
    const entries = listFits(changedProject.fits, dataHash, "aicc");

    expect(entries.map(({ fit, rank, isStale }) => [fit.modelId, rank, isStale])).toEqual([
      ["constant", 1, false],
      ["linear", null, true],
      ["polynomial-10", null, false],
    ]);
  });

  it("skips the fit of a model that this version lacks", () => {
    const [fit] = project.fits;

    expect(
      listFits([{ ...fit, result: { ...fit.result, modelId: "future" } }], dataHash, "aicc"),
    ).toEqual([]);
  });
});
