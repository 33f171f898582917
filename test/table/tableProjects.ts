import { runTaskSync } from "@/tasks/task";
import { importCsv } from "@/csv/read/importCsv";
import { createContent } from "@/projects/datasets";
import type { Project } from "@/projects/types";

import { buildProject } from "../support/projects";

/** Returns the project that importing `text` creates, with the series ids "series-1" and so on. */
export function buildCsvProject(text: string, overrides: Partial<Project> = {}): Project {
  const { dataset } = importCsv(new TextEncoder().encode(text)).result;
  let seriesCount = 0;
  const content = runTaskSync(createContent(dataset, () => `series-${++seriesCount}`));
  return buildProject([], overrides, content);
}
