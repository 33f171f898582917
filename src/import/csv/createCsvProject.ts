import type { CsvImportStore } from "@/import/csv/csvImportStore";
import { createContent } from "@/projects/datasets";
import { createProject } from "@/projects/projectActions";
import type { ProjectStore } from "@/projects/projectStore";
import { runTask } from "@/tasks/runTask";

/** Saves the finished import as a project named after its file, and returns the project's id. */
export async function createCsvProject(
  projectStore: ProjectStore,
  { document, state }: CsvImportStore,
): Promise<string> {
  const { table, mapping, result, isReading } = state;
  if (isReading || !table || !mapping || !result?.dataset) {
    throw new Error(`The import of ${document.fileName} has no current dataset`);
  }
  return createProject(projectStore, {
    name: document.fileName.replace(/\.(csv|tsv|txt|dat)$/i, ""),
    source: "csv",
    content: await runTask(createContent(result.dataset, projectStore.services.generateId)),
    csvImport: {
      delimiter: table.delimiter,
      hasHeader: table.hasHeader,
      columns: table.columns.map(({ name }, index) => ({
        index,
        name,
        role: mapping.roles[index],
      })),
    },
  });
}
