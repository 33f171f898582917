import type { SavedFit } from "@/projects/types";
import type { SqlConnection } from "@/services/sqlite";

export async function readFits(connection: SqlConnection, projectId: string): Promise<SavedFit[]> {
  const rows = await connection.getRows<{ fitJson: string }>(
    "SELECT fit_json AS fitJson FROM fits WHERE project_id = ? ORDER BY rowid",
    [projectId],
  );
  return rows.map((row) => JSON.parse(row.fitJson));
}

/** Writes the differences between `savedFits`, which the database holds, and `fits`. */
export async function writeFits(
  connection: SqlConnection,
  projectId: string,
  fits: readonly SavedFit[],
  savedFits: readonly SavedFit[],
): Promise<void> {
  const currentFitSet = new Set(fits);
  for (const fit of savedFits) {
    if (currentFitSet.has(fit)) continue;
    await connection.run(
      "DELETE FROM fits WHERE project_id = ? AND series_id = ? AND model_id = ?",
      [projectId, fit.seriesId, fit.result.modelId],
    );
  }
  const savedFitSet = new Set(savedFits);
  for (const fit of fits) {
    if (savedFitSet.has(fit)) continue;
    await connection.run("INSERT OR REPLACE INTO fits VALUES (?, ?, ?, ?)", [
      projectId,
      fit.seriesId,
      fit.result.modelId,
      JSON.stringify(fit),
    ]);
  }
}
