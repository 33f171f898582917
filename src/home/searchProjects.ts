import { getChartName } from "@/projects/descriptions";
import type { ProjectSummary } from "@/projects/types";
import { createWordMatcher } from "@/text/createWordMatcher";

/** Keeps the projects whose name or chart type contains every word, ignoring case and accents. */
export function searchProjects(
  summaries: readonly ProjectSummary[],
  query: string,
): readonly ProjectSummary[] {
  if (query.trim() === "") return summaries;
  const isMatch = createWordMatcher(query);
  return summaries.filter(({ name, dataKind }) => isMatch(`${name} ${getChartName(dataKind)}`));
}
