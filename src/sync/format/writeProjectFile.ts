import type { Project } from "@/projects/types";
import { concatenateBytes } from "@/services/concatenateBytes";
import type { ProjectFile } from "@/sync/format/projectFile";
import {
  FORMAT_NAME,
  FORMAT_VERSION,
  type BodyRecord,
  type PointRecord,
  type ProjectOutline,
} from "@/sync/format/projectSchemas";
import type { Task } from "@/tasks/task";

const POINTS_PER_RECORD = 200;

/** Equals `JSON.stringify` for plain data, except that it keeps the sign of -0. */
function stringifyExactly(value: unknown): string {
  if (typeof value !== "object" || value === null) {
    return Object.is(value, -0) ? "-0" : JSON.stringify(value);
  }
  if (Array.isArray(value)) return `[${value.map(stringifyExactly).join(",")}]`;
  const members = Object.entries(value)
    .filter(([, member]) => member !== undefined)
    .map(([key, member]) => `${JSON.stringify(key)}:${stringifyExactly(member)}`);
  return `{${members.join(",")}}`;
}

/** Leaves out the fields that have their default value. */
function stringifyPoint(point: PointRecord): string {
  const { id, x, y, label, value, pixel, bin, isExcluded, ...unwrittenFields } = point;
  // Fails to compile when the schema gains a field that is not written below.
  unwrittenFields satisfies Record<string, never>;
  let json = `{"id":${id},"x":${stringifyExactly(x)},"y":${stringifyExactly(y)}`;
  if (label !== "") json += `,"label":${JSON.stringify(label)}`;
  if (value !== null) json += `,"value":${stringifyExactly(value)}`;
  if (pixel) json += `,"pixel":${stringifyExactly(pixel)}`;
  if (bin) json += `,"bin":${stringifyExactly(bin)}`;
  if (isExcluded) json += `,"isExcluded":true`;
  return `${json}}`;
}

function createOutline({ id, fits, ...project }: Project): ProjectOutline {
  const series = project.content.series.map(({ points, ...series }) => series);
  return { ...project, content: { ...project.content, series } };
}

function* generateRecords({ projectId, version, project }: ProjectFile): Generator<string> {
  yield JSON.stringify({ format: FORMAT_NAME, formatVersion: FORMAT_VERSION });
  yield stringifyExactly({ projectId, version, project: project && createOutline(project) });
  if (!project) return;
  for (const { id, points } of project.content.series) {
    for (let startIndex = 0; startIndex < points.length; startIndex += POINTS_PER_RECORD) {
      const pointsJson = points
        .slice(startIndex, startIndex + POINTS_PER_RECORD)
        .map(stringifyPoint);
      yield `{"type":"points","seriesId":${JSON.stringify(id)},"points":[${pointsJson.join(",")}]}`;
    }
  }
  for (const fit of project.fits) yield stringifyExactly({ type: "fit", fit } satisfies BodyRecord);
}

export function* writeProjectFile(file: ProjectFile): Task<Uint8Array> {
  const encoder = new TextEncoder();
  const parts: Uint8Array[] = [];
  for (const record of generateRecords(file)) {
    parts.push(encoder.encode((parts.length === 0 ? "[" : ",\n") + record));
    yield;
  }
  parts.push(encoder.encode("]\n"));
  return concatenateBytes(parts);
}
