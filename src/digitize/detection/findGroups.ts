/** Runs the detector of a project's kind, converting between image and working coordinates. */
import { detectBars } from "@/detection/bars/detectBars";
import { getMedian } from "@/detection/image/statistics";
import { scalePixel } from "@/detection/image/workingSize";
import { detectSlices } from "@/detection/pie/detectSlices";
import { detectSeries } from "@/detection/series/detectSeries";
import type { DetectionOptions, SeriesStyle } from "@/detection/types";
import { type DetectionInput, getSearchCorners } from "@/digitize/detection/detectionInput";
import type { DetectionSettings, Proposal, ProposalGroup } from "@/digitize/detection/types";
import { getBarOrientation } from "@/digitize/featureFinder";
import {
  createPieProjection,
  FULL_TURN,
  getPieAngle,
  getPieOutline,
  getPiePixel,
} from "@/geometry/pieProjection";
import { getDistance, getMidpoint } from "@/geometry/pixels";
import type { AxesCalibration, PieCalibration } from "@/geometry/types";
import type { Task } from "@/tasks/task";

/** The size of a slice boundary, as a fraction of the radius: an arc of about 3°. */
const BOUNDARY_SIZE_FRACTION = 0.05;

function createGroup(style: ProposalGroup["style"], proposals: Proposal[], size: number) {
  const choices = { isIncluded: true, chosenStyle: null, omissions: [] };
  const group: ProposalGroup = { style, proposals, size, ...choices };
  return group;
}

function createOptions(input: DetectionInput, settings: DetectionSettings): DetectionOptions {
  const { imageSize, pixels } = input;
  const area = settings.ignoredArea?.map((corner) => scalePixel(corner, imageSize, pixels));
  return {
    sensitivity: settings.sensitivity,
    seeds: settings.seeds.map((seed) => scalePixel(seed, imageSize, pixels)),
    ignoredArea: area && {
      left: Math.min(area[0].px, area[1].px),
      top: Math.min(area[0].py, area[1].py),
      right: Math.max(area[0].px, area[1].px),
      bottom: Math.max(area[0].py, area[1].py),
    },
  };
}

function* findSlices(input: DetectionInput, pie: PieCalibration, options: DetectionOptions) {
  const { imageSize, pixels } = input;
  const ratio = pixels.width / imageSize.width;
  const { centre, radiusX, radiusY, rotation } = getPieOutline(pie);
  const outline = {
    centre: scalePixel(centre, imageSize, pixels),
    radiusX: radiusX * ratio,
    radiusY: radiusY * ratio,
    rotation,
  };
  const workingCentre = scalePixel(pie.centre, imageSize, pixels);
  const slices = yield* detectSlices(pixels, workingCentre, outline, options);
  // Measured shares, not rim pixels, place the boundaries: detection has refined the centre, and
  // the calibration may be a few pixels off.
  const projection = createPieProjection(pie);
  let angle = slices[0]
    ? getPieAngle(projection, scalePixel(slices[0].startRim, pixels, imageSize))
    : 0;
  const proposals = slices.map(({ share }) => {
    const pixel = getPiePixel(projection, angle);
    angle += share * FULL_TURN;
    return pixel;
  });
  return [createGroup("slices", proposals, BOUNDARY_SIZE_FRACTION * radiusX)];
}

function* findBars(input: DetectionInput, calibration: AxesCalibration, options: DetectionOptions) {
  const { imageSize, pixels, searchCorners } = input;
  const orientation = getBarOrientation(calibration);
  const bars = (yield* detectBars(pixels, searchCorners, { ...options, orientation })).map(
    (bar) => {
      const first = scalePixel(bar.firstCorner, pixels, imageSize);
      const second = scalePixel(bar.secondCorner, pixels, imageSize);
      return { ...getMidpoint(first, second), corners: [first, second] as const };
    },
  );
  return [createGroup("bars", bars, getMedian(bars.map((bar) => getDistance(...bar.corners))))];
}

function* findAllGroups(input: DetectionInput, options: DetectionOptions, style?: SeriesStyle) {
  const { imageSize, pixels, calibration, dataKind, searchCorners } = input;
  if (calibration.kind === "pie") return yield* findSlices(input, calibration, options);
  if (dataKind !== "points") return yield* findBars(input, calibration, options);
  const seriesList = yield* detectSeries(pixels, searchCorners, { ...options, style });
  return seriesList.map((series) =>
    createGroup(
      series.style,
      series.points.map((point) => scalePixel(point, pixels, imageSize)),
      (series.size * imageSize.width) / pixels.width,
    ),
  );
}

/** Returns the groups that have proposals. `style` overrides the choice of markers or a curve. */
export function* findGroups(
  input: DetectionInput,
  settings: DetectionSettings,
  style?: SeriesStyle,
): Task<ProposalGroup[]> {
  const searchCorners = getSearchCorners(input, settings.seeds);
  const groups = yield* findAllGroups(
    { ...input, searchCorners },
    createOptions(input, settings),
    style,
  );
  return groups.filter(({ proposals }) => proposals.length > 0);
}
