import { addProposals } from "@/digitize/detection/addProposals";
import { createDetectionInput } from "@/digitize/detection/detectionInput";
import { listProposals, reviewGroups } from "@/digitize/detection/review";
import { findProposalAt, toggleProposal } from "@/digitize/detection/toggleProposal";
import type { DetectionSettings, ProposalGroup } from "@/digitize/detection/types";
import { refreshGroups, restyleGroup } from "@/digitize/detection/updateGroups";
import type { Pixel } from "@/geometry/types";
import { findOverlappingBarIds } from "@/projects/dataWarnings";
import { addPoints } from "@/projects/edits/pointEdits";
import type { ProjectContent } from "@/projects/types";
import { runTaskSync } from "@/tasks/task";

import { createAxis, createCartesian } from "../geometry/support/calibrations";
import {
  BAR_HEIGHTS,
  drawBarChart,
  type DrawnChart,
  drawPieChart,
  drawScatterChart,
  locateValues,
  MARKER_VALUES,
} from "./support/charts";

const SETTINGS: DetectionSettings = { sensitivity: 0.5, ignoredArea: null, seeds: [] };

function detectChart({ pixels, project: { content, image } }: DrawnChart, overrides = {}) {
  const { calibration, dataKind } = content;
  const source = { pixels, imageSize: image, calibration, dataKind, ...overrides };
  const input = runTaskSync(createDetectionInput(source));
  return { content, input, groups: runTaskSync(refreshGroups(input, SETTINGS, [])) };
}

function createReviews(
  content: ProjectContent,
  groups: readonly ProposalGroup[],
  curvePointCount = 50,
) {
  return reviewGroups(content, groups, { activeSeries: content.series[0], curvePointCount });
}

function addGroups(content: ProjectContent, groups: readonly ProposalGroup[], pointCount?: number) {
  return addProposals(content, createReviews(content, groups, pointCount), ({ name }) => name);
}

function toggleAt(content: ProjectContent, groups: readonly ProposalGroup[], pixel: Pixel) {
  const reviews = createReviews(content, groups);
  const { groupIndex, proposal } = findProposalAt(content, reviews, pixel, 10);
  return groups.with(groupIndex, toggleProposal(reviews[groupIndex], proposal));
}

function listCounts(content: ProjectContent): number[] {
  return content.series.map(({ points }) => points.length);
}

describe("markers and curves", () => {
  const { content, input, groups } = detectChart(drawScatterChart({ hasCurve: true }));
  const markerPixels = MARKER_VALUES.map(({ x, y }) => locateValues(x, y));

  it("adds the values of the markers", () => {
    expect(addGroups(content, groups).series[0].points).toMatchObject(
      MARKER_VALUES.map(({ x, y }) => ({ x: expect.closeTo(x, 1), y: expect.closeTo(y, 0) })),
    );
  });

  it("marks only the curve as traced, with its line width", () => {
    const widths = addGroups(content, groups).series.map((series) => series.tracedLineWidth);

    expect(widths).toEqual([null, expect.closeTo(2.5, 0)]);
  });

  it("samples a curve with the chosen number of points", () => {
    expect(listCounts(addGroups(content, groups, 20))).toEqual([8, 20]);
  });

  it("completes a series that was begun by hand, without duplicates", () => {
    const tappedPixels = markerPixels.slice(0, 3).map(({ px, py }) => ({ px: px + 3, py: py - 2 }));

    const completed = addGroups(addPoints(content, "series-1", tappedPixels), groups);

    expect(listCounts(completed)).toEqual([8, 50]);
  });

  it("adds nothing the second time, even with another number of points per curve", () => {
    const added = addGroups(content, groups);

    expect(addGroups(added, groups, 200)).toBe(added);
  });

  it("leaves no empty series behind when the first group is left out", () => {
    const onlyCurve = groups.with(0, { ...groups[0], isIncluded: false });

    expect(listCounts(addGroups(content, onlyCurve))).toEqual([50]);
  });

  it("takes a proposal back on a second tap", () => {
    const omitted = toggleAt(content, groups, markerPixels[2]);

    const restored = toggleAt(content, omitted, markerPixels[2]);

    expect(listProposals(createReviews(content, restored), "omitted")).toEqual([]);
  });

  it("keeps a proposal left out after a run with other settings", () => {
    const omitted = toggleAt(content, groups, markerPixels[2]);

    const refreshed = runTaskSync(
      refreshGroups(input, { ...SETTINGS, sensitivity: 0.75 }, omitted),
    );

    expect(listCounts(addGroups(content, refreshed))).toEqual([7, 50]);
  });

  it("proposes nothing inside the ignored area", () => {
    const ignoredArea = [locateValues(2.5, 0), locateValues(0.5, 30)] as const;

    const refreshed = runTaskSync(refreshGroups(input, { ...SETTINGS, ignoredArea }, groups));

    expect(refreshed[0].proposals).toHaveLength(6);
  });

  it("searches beyond the plot area around a seed there", () => {
    const searchCorners = [
      [0, 0],
      [6.5, 0],
      [6.5, 100],
      [0, 100],
    ].map(([x, y]) => locateValues(x, y));
    const settings = { ...SETTINGS, seeds: [markerPixels[6]] };

    const refreshed = runTaskSync(refreshGroups({ ...input, searchCorners }, settings, []));

    expect(refreshed[0].proposals).toHaveLength(8);
  });

  it("returns image coordinates for an image larger than the working size", () => {
    const calibration = createCartesian({
      xAxis: createAxis([150, 960, 0], [750, 960, 5]),
      yAxis: createAxis([150, 960, 0], [150, 60, 100]),
    });
    const imageSize = { width: 1440, height: 1080 };

    const [{ proposals }] = detectChart(drawScatterChart(), { imageSize, calibration }).groups;

    expect(proposals[0].px).toBeCloseTo(3 * markerPixels[0].px, 0);
  });
});

describe("the choice between markers and a curve", () => {
  const { input, groups } = detectChart(drawScatterChart({ hasJoiningLine: true }));
  const restyled = runTaskSync(restyleGroup(input, SETTINGS, groups, 0, "curve"));

  it("reads joined markers as a curve on request", () => {
    expect([groups[0].style, restyled[0].style]).toEqual(["markers", "curve"]);
  });

  it("keeps the chosen style in a later run", () => {
    const refreshed = runTaskSync(refreshGroups(input, SETTINGS, restyled));

    expect(refreshed.map(({ style }) => style)).toEqual(["curve"]);
  });

  it("keeps the markers when no line runs through them", () => {
    const separate = detectChart(drawScatterChart({ hasCurve: true }));

    const result = runTaskSync(restyleGroup(separate.input, SETTINGS, separate.groups, 0, "curve"));

    expect(result).toBe(separate.groups);
  });
});

describe("bars and slices", () => {
  const histogram = detectChart(drawBarChart("bins"));
  const expectedHeights = BAR_HEIGHTS.map((height) => ({ y: expect.closeTo(height, 0) }));

  it("adds touching bars without overlap", () => {
    const { points } = addGroups(histogram.content, histogram.groups).series[0];

    expect(points).toMatchObject(expectedHeights);
    expect(findOverlappingBarIds(points).size).toBe(0);
  });

  it("leaves out a bar that is tapped anywhere between its edges", () => {
    const groups = toggleAt(histogram.content, histogram.groups, locateValues(4, 10));

    expect(listCounts(addGroups(histogram.content, groups))).toEqual([3]);
  });

  it("adds category bars", () => {
    const { content, groups } = detectChart(drawBarChart("categories"));

    expect(addGroups(content, groups).series[0].points).toMatchObject(expectedHeights);
  });

  it("adds slices with their shares", () => {
    const { content, groups } = detectChart(drawPieChart());

    expect(addGroups(content, groups).series[0].points).toMatchObject(
      [0.45, 0.25, 0.2, 0.1].map((share) => ({ y: expect.closeTo(share, 2) })),
    );
  });

  it.each([
    ["bars", drawBarChart("bins")],
    ["slices", drawPieChart()],
  ])("adds no %s the second time", (_, chart) => {
    const { content, groups } = detectChart(chart);
    const added = addGroups(content, groups);

    expect(addGroups(added, groups)).toBe(added);
  });
});
