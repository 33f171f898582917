/** Reads and writes projects. Call these functions inside `Database.runTransaction`. */
import { countPoints } from "@/projects/content";
import { readFits, writeFits } from "@/projects/storage/fitRepository";
import { readPoints, writePoints } from "@/projects/storage/pointRepository";
import { createPreview } from "@/projects/storage/preview";
import type { Project, ProjectSummary, Series } from "@/projects/types";
import type { SqlConnection } from "@/services/sqlite";

type SummaryRow = Omit<ProjectSummary, "preview"> & { previewJson: string };

const SUMMARY_COLUMNS = `id, name, data_kind AS dataKind, point_count AS pointCount,
  updated_at AS updatedAt, revision, image_id AS imageId, image_format AS imageFormat,
  preview_json AS previewJson`;

function convertSummaryRow({ previewJson, ...columns }: SummaryRow): ProjectSummary {
  return { ...columns, preview: JSON.parse(previewJson) };
}

/** Returns every project's summary, the most recently edited first. */
export async function readSummaries(connection: SqlConnection): Promise<ProjectSummary[]> {
  const rows = await connection.getRows<SummaryRow>(
    `SELECT ${SUMMARY_COLUMNS} FROM projects ORDER BY updated_at DESC`,
  );
  return rows.map(convertSummaryRow);
}

export async function readProject(
  connection: SqlConnection,
  projectId: string,
): Promise<Project | null> {
  const [row] = await connection.getRows<{ detailsJson: string }>(
    "SELECT details_json AS detailsJson FROM projects WHERE id = ?",
    [projectId],
  );
  if (!row) return null;
  const details: Project = JSON.parse(row.detailsJson);
  const series: Series[] = [];
  for (const emptySeries of details.content.series) {
    series.push({
      ...emptySeries,
      points: await readPoints(connection, projectId, emptySeries.id),
    });
  }
  const fits = await readFits(connection, projectId);
  return { ...details, content: { ...details.content, series }, fits };
}

/**
 * Writes `project` and increases its revision. `savedProject` is the version that the database
 * holds, whose unchanged points and fits are not written again; with null, everything is written.
 */
export async function writeProject(
  connection: SqlConnection,
  project: Project,
  savedProject: Project | null,
): Promise<ProjectSummary> {
  const { id, content, image } = project;
  const emptySeries = content.series.map((series) => ({ ...series, points: [] }));
  const details: Project = { ...project, content: { ...content, series: emptySeries }, fits: [] };
  const [row] = await connection.getRows<SummaryRow>(
    `INSERT INTO projects VALUES (?, ?, ?, ?, ?, 1, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET name = excluded.name, data_kind = excluded.data_kind,
       point_count = excluded.point_count, updated_at = excluded.updated_at,
       revision = revision + 1, image_id = excluded.image_id, image_format = excluded.image_format,
       preview_json = excluded.preview_json, details_json = excluded.details_json
     RETURNING ${SUMMARY_COLUMNS}`,
    [
      id,
      project.name,
      content.dataKind,
      countPoints(content),
      project.updatedAt,
      image?.id ?? null,
      image?.format ?? null,
      JSON.stringify(image ? [] : createPreview(content)),
      JSON.stringify(details),
    ],
  );
  if (!savedProject) {
    await connection.run("DELETE FROM point_chunks WHERE project_id = ?", [id]);
    await connection.run("DELETE FROM fits WHERE project_id = ?", [id]);
  }
  await writePoints(connection, id, content.series, savedProject?.content.series ?? []);
  await writeFits(connection, id, project.fits, savedProject?.fits ?? []);
  return convertSummaryRow(row);
}

export async function deleteProjectRows(
  connection: SqlConnection,
  projectId: string,
): Promise<void> {
  await connection.run("DELETE FROM projects WHERE id = ?", [projectId]);
}
