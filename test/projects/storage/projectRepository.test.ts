import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import fc from "fast-check";

import { createPoint, createSeries, updateSeries } from "@/projects/content";
import { createDatabase, NewerDatabaseError } from "@/projects/storage/database";
import {
  deleteProjectRows,
  readProject,
  readSummaries,
  writeProject,
} from "@/projects/storage/projectRepository";

import { openSqliteConnection } from "../../fakes/sqliteConnection";
import { buildProject, buildSampleProject } from "../../support/projects";

function openRepository(connection = openSqliteConnection()) {
  const database = createDatabase(async () => connection);
  return {
    connection,
    database,
    write: (project, savedProject = null) =>
      database.runTransaction((transaction) => writeProject(transaction, project, savedProject)),
    read: () => database.runTransaction((transaction) => readProject(transaction, "project-1")),
  };
}

function replacePoints(project, points) {
  return { ...project, content: updateSeries(project.content, "series-1", () => ({ points })) };
}

const buildLargeProject = () => buildProject(Array.from({ length: 9000 }, (_, x) => [x, x / 7]));

it("restores any finite double bit for bit", async () => {
  const finite = fc.double({ noNaN: true, noDefaultInfinity: true });
  const pixel = fc.option(fc.record({ px: finite, py: finite }));
  const point = fc.record({
    id: fc.nat(),
    x: finite,
    y: finite,
    label: fc.string({ unit: "binary" }),
    value: fc.option(finite),
    pixel,
    bin: fc.option(fc.record({ low: finite, high: finite, highPixel: pixel })),
    isExcluded: fc.boolean(),
  });
  const { write, read } = openRepository();

  await fc.assert(
    fc.asyncProperty(fc.array(point), async (points) => {
      await write(replacePoints(buildProject(), points));
      expect((await read()).content.series[0].points).toEqual(points);
    }),
    { seed: 1, numRuns: 100 },
  );
});

it("restores a project from the database file", async () => {
  const directory = mkdtempSync(path.join(tmpdir(), "unplot-test-"));
  const filePath = path.join(directory, "unplot.db");
  const project = buildSampleProject();
  const writer = openRepository(openSqliteConnection(filePath));
  await writer.write(project);
  writer.connection.close();

  const reader = openRepository(openSqliteConnection(filePath));

  expect(await reader.read()).toEqual(project);
  reader.connection.close();
  rmSync(directory, { recursive: true });
});

it("stores SQL in a name as text", async () => {
  const { write } = openRepository();
  const name = "'); DROP TABLE projects; --";

  expect((await write(buildProject([], { name }))).name).toBe(name);
});

it("rewrites only the chunk that holds an edited point", async () => {
  const { connection, write } = openRepository();
  const project = buildLargeProject();
  await write(project);
  const points = project.content.series[0].points.with(5000, createPoint({ id: 0, x: 1, y: 2 }));
  const runSpy = jest.spyOn(connection, "run");

  await write(replacePoints(project, points), project);

  expect(runSpy.mock.calls.filter(([sql]) => sql.includes("INTO point_chunks"))).toHaveLength(1);
});

it.each([0, 10, 4096, 8192])(
  "drops stale chunks when a series shrinks to %i points",
  async (count) => {
    const { write, read } = openRepository();
    const project = buildLargeProject();
    await write(project);

    await write(replacePoints(project, project.content.series[0].points.slice(0, count)), project);

    expect((await read()).content.series[0].points).toHaveLength(count);
  },
);

it("deletes the points of a removed series", async () => {
  const { connection, write } = openRepository();
  const project = buildProject([[1, 2]]);
  await write(project);

  await write(buildProject([], {}, { series: [createSeries("series-2")] }), project);

  expect(await connection.getRows("SELECT * FROM point_chunks")).toEqual([]);
});

it("deletes the points with their project", async () => {
  const { connection, database, write } = openRepository();
  await write(buildProject([[1, 2]]));

  await database.runTransaction((transaction) => deleteProjectRows(transaction, "project-1"));

  expect(await connection.getRows("SELECT * FROM point_chunks")).toEqual([]);
});

it("keeps the previous version when a save fails midway", async () => {
  const { connection, write, read } = openRepository();
  const project = buildProject([[1, 2]]);
  await write(project);
  jest.spyOn(connection, "run").mockRejectedValueOnce(new Error("database or disk is full"));

  await expect(write(buildProject([[3, 4]], { name: "Changed" }), project)).rejects.toThrow("full");

  expect(await read()).toEqual(project);
});

it("lists the most recently edited project first", async () => {
  const { database, write } = openRepository();
  await write(buildProject([], { id: "older", updatedAt: 1 }));
  await write(buildProject([], { id: "newer", updatedAt: 2 }));

  const summaries = await database.runTransaction(readSummaries);

  expect(summaries.map(({ id }) => id)).toEqual(["newer", "older"]);
});

it("refuses a database from a newer version", async () => {
  const { connection, read } = openRepository();
  await connection.execute("PRAGMA user_version = 99");

  await expect(read()).rejects.toThrow(NewerDatabaseError);
});
