import { readFileSync } from "node:fs";
import path from "node:path";

import type { CartesianCalibration } from "@/geometry/types";
import { createEmptyContent, createPoint, createSeries } from "@/projects/content";
import { createDatabase } from "@/projects/storage/database";
import { getImagePath, getThumbnailPath } from "@/projects/storage/imageFiles";
import { writeProject } from "@/projects/storage/projectRepository";
import type { Project, ProjectContent, ProjectImage } from "@/projects/types";
import type { Services } from "@/services/services";

import { getSamplePixel, SAMPLE_POINTS, SAMPLE_SIZE } from "../../scripts/images/sampleChart";

export const SAMPLE_IMAGE_PATH = path.resolve("assets/images/sample-chart.png");
export const SAMPLE_IMAGE: ProjectImage = { id: "sample-image", format: "png", ...SAMPLE_SIZE };

export const SAMPLE_CALIBRATION: CartesianCalibration = {
  kind: "cartesian",
  corners: null,
  xAxis: {
    scale: "linear",
    references: [
      { ...getSamplePixel(5, 0), value: 5 },
      { ...getSamplePixel(25, 0), value: 25 },
    ],
  },
  yAxis: {
    scale: "linear",
    references: [
      { ...getSamplePixel(0, 0.5), value: 0.5 },
      { ...getSamplePixel(0, 2), value: 2 },
    ],
  },
};

export function readSampleImage(): Uint8Array {
  return new Uint8Array(readFileSync(SAMPLE_IMAGE_PATH));
}

/** Returns a CSV project with the id "project-1" and one series, "series-1", of `[x, y]` pairs. */
export function buildProject(
  pairs: readonly (readonly number[])[] = [],
  overrides: Partial<Project> = {},
  contentOverrides: Partial<ProjectContent> = {},
): Project {
  const points = pairs.map(([x, y], index) => createPoint({ id: index + 1, x, y }));
  return {
    id: "project-1",
    name: "Pendulum run 3",
    source: "csv",
    image: null,
    csvImport: null,
    createdAt: Date.now(),
    updatedAt: Date.now(),
    content: {
      ...createEmptyContent("points", "series-1"),
      series: [{ ...createSeries("series-1"), points }],
      ...contentOverrides,
    },
    fits: [],
    pendingFitRun: null,
    ...overrides,
  };
}

/** Returns the calibrated sample chart with its first `pointCount` points placed. */
export function buildSampleProject(
  pointCount = SAMPLE_POINTS.length,
  overrides: Partial<Project> = {},
  contentOverrides: Partial<ProjectContent> = {},
): Project {
  const points = SAMPLE_POINTS.slice(0, pointCount).map(({ x, y }, index) =>
    createPoint({ id: index + 1, x, y, pixel: getSamplePixel(x, y) }),
  );
  return buildProject(
    [],
    { name: "Yeast growth, fig. 2", source: "gallery", image: SAMPLE_IMAGE, ...overrides },
    {
      calibration: SAMPLE_CALIBRATION,
      xAxis: { title: "Time (h)", scale: "linear" },
      yAxis: { title: "Optical density", scale: "linear" },
      series: [{ ...createSeries("series-1"), name: "Wild type", points }],
      ...contentOverrides,
    },
  );
}

/** Writes `projects` as an earlier launch did. `imageBytes` defaults to the sample chart's PNG file. */
export async function storeProjects(
  { openDatabase, files }: Services,
  projects: readonly Project[],
  imageBytes?: Uint8Array,
): Promise<void> {
  const database = createDatabase(openDatabase);
  for (const project of projects) {
    await database.runTransaction((connection) => writeProject(connection, project, null));
    if (!project.image) continue;
    const bytes = imageBytes ?? readSampleImage();
    await files.writeFile(getImagePath(project.image), bytes);
    await files.writeFile(getThumbnailPath(project.image), bytes);
  }
}
