import fc from "fast-check";

import { createVersion } from "@/projects/sync/versions";
import type { Project } from "@/projects/types";
import { ProjectFileError, type ProjectFile } from "@/sync/format/projectFile";
import { readProjectFile } from "@/sync/format/readProjectFile";
import { writeProjectFile } from "@/sync/format/writeProjectFile";
import { runTaskSync } from "@/tasks/task";

import { buildProject, buildSampleProject } from "../support/projects";
import { projectArbitrary } from "./support/projectArbitrary";

const SEED = 20_270_110;

function buildFile(project: Project | null): ProjectFile {
  const edit = { writerId: "writer", counter: 1 };
  const version = createVersion(undefined, edit, project?.updatedAt ?? null);
  return { projectId: project?.id ?? "project-1", version, project };
}

const encodeFile = (project: Project | null) => runTaskSync(writeProjectFile(buildFile(project)));
const decodeFile = (bytes: Uint8Array) => runTaskSync(readProjectFile(bytes));
const decodeText = (text: string) => decodeFile(new TextEncoder().encode(text));

const sampleBytes = encodeFile(buildSampleProject(3, { createdAt: 1, updatedAt: 2 }));
const sampleText = new TextDecoder().decode(sampleBytes);

/** A file that the reader accepts must survive another round trip. */
function expectRejectedOrValid(bytes: Uint8Array): void {
  let file: ProjectFile;
  try {
    file = decodeFile(bytes);
  } catch (error) {
    return expect(error).toBeInstanceOf(ProjectFileError);
  }
  expect(decodeFile(runTaskSync(writeProjectFile(file)))).toEqual(file);
}

it("round-trips every field of any project exactly", () => {
  fc.assert(
    fc.property(projectArbitrary, (project) => {
      expect(decodeFile(encodeFile(project))).toEqual(buildFile(project));
    }),
    { seed: SEED, numRuns: 150 },
  );
});

it("round-trips a deletion", () => {
  expect(decodeFile(encodeFile(null))).toEqual(buildFile(null));
});

it("keeps the sign of zero and the extreme doubles", () => {
  const project = buildProject([
    [-0, 5e-324],
    [Number.MAX_VALUE, 0.1 + 0.2],
  ]);

  expect(decodeFile(encodeFile(project)).project).toEqual(project);
});

it("writes plain JSON", () => {
  expect(JSON.parse(sampleText)[0]).toEqual({ format: "unplot-project", formatVersion: 1 });
});

it("reads 100,000 points in steps of at most 200", () => {
  const project = buildProject(Array.from({ length: 100_000 }, (_, index) => [index, index / 7]));
  const task = readProjectFile(encodeFile(project));
  let stepCount = 0;
  let step = task.next();
  for (; !step.done; step = task.next()) stepCount++;

  expect(stepCount).toBeGreaterThanOrEqual(500);
  expect(JSON.stringify(step.value.project.content) === JSON.stringify(project.content)).toBe(true);
});

it("rejects a file cut at any byte", () => {
  for (let byteCount = 0; byteCount < sampleBytes.length; byteCount++) {
    expect(() => decodeFile(sampleBytes.subarray(0, byteCount))).toThrow(ProjectFileError);
  }
});

it.each([
  ["an image id with a path", '"id":"sample-image"', '"id":"../SQLite/unplot"'],
  ["an image format with a path", '"format":"png"', '"format":"png/../../x"'],
  ["a project id with a path", '"projectId":"project-1"', '"projectId":"../settings"'],
  ["a writer id with a path", '"writerId":"writer"', '"writerId":"a/b"'],
  ["a repeated point id", '{"id":2,', '{"id":1,'],
  ["points of an unknown series", '"seriesId":"series-1"', '"seriesId":"other"'],
  ["a number beyond the double range", '{"id":1,"x":', '{"id":1,"value":1e999,"x":'],
  ["a record above 4 MiB", '{"id":1,"x":', `{"id":1,"label":"${"a".repeat(2 ** 22)}","x":`],
  ["a name above 80 characters", "Yeast growth", "x".repeat(80)],
])("rejects %s", (_description, validText, invalidText) => {
  expect(() => decodeText(sampleText.replace(validText, invalidText))).toThrow(ProjectFileError);
});

it("tells a newer format from a corrupt file", () => {
  expect(() => decodeText(sampleText.replace('"formatVersion":1', '"formatVersion":2'))).toThrow(
    expect.objectContaining({ kind: "newerFormat" }),
  );
});

describe("fuzzing", () => {
  it("handles overwritten bytes", () => {
    const mutation = fc.tuple(fc.nat(sampleBytes.length - 1), fc.nat(255));
    fc.assert(
      fc.property(fc.array(mutation, { minLength: 1, maxLength: 3 }), (mutations) => {
        const bytes = sampleBytes.slice();
        for (const [index, value] of mutations) bytes[index] = value;
        expectRejectedOrValid(bytes);
      }),
      { seed: SEED, numRuns: 1500 },
    );
  });

  it("handles any JSON in place of a value", () => {
    const values = [...sampleText.matchAll(/(?<=:)("[^"]*"|[\w.-]+)/g)];
    fc.assert(
      fc.property(fc.constantFrom(...values), fc.json({ maxDepth: 2 }), (match, json) => {
        const text =
          sampleText.slice(0, match.index) + json + sampleText.slice(match.index + match[0].length);
        expectRejectedOrValid(new TextEncoder().encode(text));
      }),
      { seed: SEED, numRuns: 1500 },
    );
  });

  it("rejects nesting that is deeper than the stack", () => {
    const nestedText = "[".repeat(200_000) + "]".repeat(200_000);

    expect(() => decodeText(sampleText.replace('"gallery"', nestedText))).toThrow(ProjectFileError);
  });
});
