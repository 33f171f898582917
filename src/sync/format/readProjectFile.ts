import type { z } from "zod";

import type { SavedFit } from "@/projects/types";
import { ProjectFileError, type ProjectFile } from "@/sync/format/projectFile";
import {
  bodyRecordSchema,
  FORMAT_VERSION,
  headerSchema,
  preambleSchema,
  type PointRecord,
} from "@/sync/format/projectSchemas";
import type { Task } from "@/tasks/task";

/**
 * Parsing drops every field that a schema lacks. With this return type, a new field of `Project`,
 * even an optional one, fails to compile until the schema has it.
 */
type DeepRequired<Value> = { [Key in keyof Value]-?: DeepRequired<Value[Key]> };

const LINE_FEED = 0x0a;
/** Bounds the memory of `JSON.parse`. A record of 200 points has about 30 KiB without labels. */
const MAX_RECORD_BYTE_COUNT = 4 * 1024 * 1024;

function createCorruptError(reason: string): ProjectFileError {
  return new ProjectFileError("corrupt", `The project file is invalid: ${reason}`);
}

function createRecordReader(bytes: Uint8Array) {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  let offset = 0;

  function readRecordText(): string {
    const lineEnd = bytes.indexOf(LINE_FEED, offset);
    if (lineEnd === -1) throw new SyntaxError("The line has no end");
    if (lineEnd - offset > MAX_RECORD_BYTE_COUNT) {
      throw new RangeError(`The line exceeds ${MAX_RECORD_BYTE_COUNT} bytes`);
    }
    const line = decoder.decode(bytes.subarray(offset, lineEnd));
    const prefix = offset === 0 ? "[" : "";
    offset = lineEnd + 1;
    // A file that was cut between two lines ends with a comma.
    const suffix = offset === bytes.length ? "]" : ",";
    if (!line.startsWith(prefix) || !line.endsWith(suffix)) {
      throw new SyntaxError(`The line must start with "${prefix}" and end with "${suffix}"`);
    }
    return line.slice(prefix.length, -1);
  }

  return {
    hasRecord: () => offset < bytes.length,
    readRecord<Record>(schema: z.ZodType<Record>): Record {
      const recordOffset = offset;
      try {
        return schema.parse(JSON.parse(readRecordText()));
      } catch {
        throw createCorruptError(`the record at byte ${recordOffset} does not match the format`);
      }
    },
  };
}

function appendPoints(pointsById: Map<number, PointRecord>, points: readonly PointRecord[]): void {
  for (const point of points) {
    if (pointsById.has(point.id)) throw createCorruptError(`point id ${point.id} is repeated`);
    pointsById.set(point.id, point);
  }
}

/** Throws `ProjectFileError`, and no other error, for any bytes that are not a valid file. */
export function* readProjectFile(bytes: Uint8Array): Task<DeepRequired<ProjectFile>> {
  const reader = createRecordReader(bytes);
  const { formatVersion } = reader.readRecord(preambleSchema);
  if (formatVersion !== FORMAT_VERSION) {
    throw new ProjectFileError(
      formatVersion > FORMAT_VERSION ? "newerFormat" : "corrupt",
      `formatVersion is ${formatVersion}, expected ${FORMAT_VERSION}`,
    );
  }
  const { projectId, version, project: outline } = reader.readRecord(headerSchema);
  if (!outline) {
    if (reader.hasRecord()) throw createCorruptError("a deletion has content");
    return { projectId, version, project: null };
  }

  const seriesList = outline.content.series.map((series) => ({
    series,
    pointsById: new Map<number, PointRecord>(),
  }));
  const fits: DeepRequired<SavedFit>[] = [];
  while (reader.hasRecord()) {
    const record = reader.readRecord(bodyRecordSchema);
    if (record.type === "fit") {
      fits.push(record.fit);
    } else {
      const target = seriesList.find(({ series }) => series.id === record.seriesId);
      if (!target) throw createCorruptError("points refer to an unknown series");
      appendPoints(target.pointsById, record.points);
    }
    yield;
  }

  const series = seriesList.map(({ series, pointsById }) => ({
    ...series,
    points: Array.from(pointsById.values()),
  }));
  const content = { ...outline.content, series };
  return { projectId, version, project: { ...outline, id: projectId, content, fits } };
}
