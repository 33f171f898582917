import type { Project } from "@/projects/types";

import { addFits } from "../support/fits";
import { buildProject, buildSampleProject } from "../support/projects";
import { renderApp } from "../support/renderApp";

/** Fake time that is enough for any fit run on these projects. */
export const FIT_DURATION_MS = 2000;
export const LINE_PROJECT = buildProject([
  [1, 2],
  [2, 4],
  [3, 6],
  [4, 8],
]);
export const GROWTH_PROJECT = addFits(buildSampleProject(), [
  "linear",
  "logistic",
  "richards",
  "beta",
]);

export function renderRoute(project: Project, path = "?view=fit") {
  return renderApp({ url: `/project/project-1${path}`, projects: [project] });
}
