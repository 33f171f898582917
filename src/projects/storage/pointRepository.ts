/**
 * Points are stored in chunks. An edit rewrites only the chunks that changed, and a large project
 * is read and written in steps that are short enough not to block input.
 */
import { decodePoints, encodePoints, type EncodedPoints } from "@/projects/storage/pointCodec";
import type { DataPoint, Series } from "@/projects/types";
import type { SqlConnection } from "@/services/sqlite";

const CHUNK_SIZE = 4096;

export async function readPoints(
  connection: SqlConnection,
  projectId: string,
  seriesId: string,
): Promise<DataPoint[]> {
  const chunks: DataPoint[][] = [];
  do {
    const [row] = await connection.getRows<EncodedPoints>(
      `SELECT numbers, labels_json AS labelsJson FROM point_chunks
       WHERE project_id = ? AND series_id = ? AND chunk_index = ?`,
      [projectId, seriesId, chunks.length],
    );
    chunks.push(row ? decodePoints(row) : []);
  } while (chunks[chunks.length - 1].length === CHUNK_SIZE);
  return ([] as DataPoint[]).concat(...chunks);
}

/** Writes the differences between `savedSeries`, which the database holds, and `currentSeries`. */
export async function writePoints(
  connection: SqlConnection,
  projectId: string,
  currentSeries: readonly Series[],
  savedSeries: readonly Series[],
): Promise<void> {
  const seriesIds = new Set([...currentSeries, ...savedSeries].map((series) => series.id));
  for (const seriesId of seriesIds) {
    const points = currentSeries.find((series) => series.id === seriesId)?.points ?? [];
    const savedPoints = savedSeries.find((series) => series.id === seriesId)?.points ?? [];
    if (points === savedPoints) continue;
    const chunkCount = Math.ceil(points.length / CHUNK_SIZE);
    for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex++) {
      const chunk = getChunk(points, chunkIndex);
      if (arePointsIdentical(chunk, getChunk(savedPoints, chunkIndex))) continue;
      const { numbers, labelsJson } = encodePoints(chunk);
      await connection.run("INSERT OR REPLACE INTO point_chunks VALUES (?, ?, ?, ?, ?)", [
        projectId,
        seriesId,
        chunkIndex,
        numbers,
        labelsJson,
      ]);
    }
    await connection.run(
      "DELETE FROM point_chunks WHERE project_id = ? AND series_id = ? AND chunk_index >= ?",
      [projectId, seriesId, chunkCount],
    );
  }
}

function getChunk(points: readonly DataPoint[], chunkIndex: number): readonly DataPoint[] {
  return points.slice(chunkIndex * CHUNK_SIZE, (chunkIndex + 1) * CHUNK_SIZE);
}

function arePointsIdentical(first: readonly DataPoint[], second: readonly DataPoint[]): boolean {
  return first.length === second.length && first.every((point, index) => point === second[index]);
}
