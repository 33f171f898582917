import { getChartName } from "@/projects/descriptions";
import type { ProjectSummary } from "@/projects/types";

function normalizeText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}

/** Keeps the projects whose name or chart type contains every word, ignoring case and accents. */
export function searchProjects(
  summaries: readonly ProjectSummary[],
  query: string,
): readonly ProjectSummary[] {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return summaries;
  return summaries.filter(({ name, dataKind }) => {
    const text = normalizeText(`${name} ${getChartName(dataKind)}`);
    return words.every((word) => text.includes(word));
  });
}
