/** Runs one detection request as the app would, and describes the result in original pixels. */
import { z } from "zod";

import { analyzeImage } from "@/detection/analyzeImage";
import { detectAxes } from "@/detection/axes/detectAxes";
import { detectBars } from "@/detection/bars/detectBars";
import { scalePixel } from "@/detection/image/workingSize";
import { detectPieOutline } from "@/detection/pie/detectPieOutline";
import { detectSlices } from "@/detection/pie/detectSlices";
import { fitEllipse } from "@/detection/pie/ellipseFit";
import { detectSeries } from "@/detection/series/detectSeries";
import type { DetectedAxis, DetectedPieOutline, RgbImage } from "@/detection/types";
import { applyHomography, createRectangleHomography } from "@/geometry/homography";
import type { Corners, Pixel } from "@/geometry/types";
import type { Task } from "@/tasks/task";

import { decodeImage, type EncodedImage } from "./stripEncoding";

const pixelSchema = z.object({ px: z.number(), py: z.number() });

/** With `plotCorners`, which stand for a manual calibration, a request is in assisted mode. */
export const requestSchema = z.object({
  category: z.enum(["scatter", "line", "histogram", "pie"]),
  plotCorners: z.tuple([pixelSchema, pixelSchema, pixelSchema, pixelSchema]).optional(),
  seeds: z.array(pixelSchema).optional(),
  pieCentre: pixelSchema.optional(),
});

export type DetectionRequest = z.infer<typeof requestSchema>;

type PixelConverter = <Point extends Pixel>(pixel: Point) => Point;

function convertCorners([first, second, third, fourth]: Corners, convert: PixelConverter): Corners {
  return [convert(first), convert(second), convert(third), convert(fourth)];
}

/** Returns the pie inscribed in `corners`, the image of its bounding square. */
function createInscribedPie(corners: Corners, centre?: Pixel): DetectedPieOutline | null {
  const toImage = createRectangleHomography(corners, 2, 2);
  const rimPoints = [0, 1, 2, 3, 4, 5].map((angle) =>
    applyHomography(toImage, { px: 1 + Math.cos(angle), py: 1 + Math.sin(angle) }),
  );
  const outline = fitEllipse(rimPoints);
  return outline && { outline, centre: centre ?? outline.centre, isConfident: false };
}

function* describePie(
  image: RgbImage,
  pie: DetectedPieOutline | null,
  toOriginal: PixelConverter,
): Task<object> {
  if (!pie) return {};
  const slices = yield* detectSlices(image, pie.centre, pie.outline);
  return {
    isCalibrationConfident: pie.isConfident,
    pie: {
      centre: toOriginal(pie.centre),
      slices: slices.map((slice) => ({ ...slice, startRim: toOriginal(slice.startRim) })),
    },
  };
}

function* describeData(
  image: RgbImage,
  { category, seeds }: DetectionRequest,
  corners: Corners,
  toOriginal: PixelConverter,
): Task<object> {
  if (category === "histogram") {
    const bars = yield* detectBars(image, corners);
    return {
      bars: bars.map((bar) => ({
        topLeft: toOriginal(bar.firstCorner),
        topRight: toOriginal(bar.secondCorner),
      })),
    };
  }
  const seriesList = yield* detectSeries(image, corners, { seeds });
  return {
    series: seriesList.map(({ style, color, points }) => ({
      style,
      color,
      points: points.map(toOriginal),
    })),
  };
}

function describeAxis({ reading }: DetectedAxis, toOriginal: PixelConverter) {
  return reading && { scale: reading.scale, ticks: reading.ticks.map(toOriginal) };
}

/** Follows the screens: analysis, the user's choice of type, calibration, then detection. */
function* runAutomatically(
  image: RgbImage,
  request: DetectionRequest,
  toOriginal: PixelConverter,
): Task<object> {
  const analysis = yield* analyzeImage(image);
  if (!analysis) return {};
  const { chartType } = analysis;
  if (request.category === "pie") {
    const pie = chartType === "pie" ? analysis.pie : yield* detectPieOutline(image);
    return { chartType, ...(yield* describePie(image, pie, toOriginal)) };
  }
  const axes = chartType === "pie" ? yield* detectAxes(image) : analysis.axes;
  if (!axes) return { chartType };
  return {
    chartType,
    isCalibrationConfident: axes.isConfident,
    plotCorners: convertCorners(axes.plotCorners, toOriginal),
    axes: { x: describeAxis(axes.xAxis, toOriginal), y: describeAxis(axes.yAxis, toOriginal) },
    ...(yield* describeData(image, request, axes.plotCorners, toOriginal)),
  };
}

/** Returns the fields of a detection file, from the decoding of the strips on. */
export function* runRequest(encoded: EncodedImage, request: DetectionRequest): Task<object> {
  const { originalSize, workingSize } = encoded;
  const toWorking: PixelConverter = (pixel) => scalePixel(pixel, originalSize, workingSize);
  const toOriginal: PixelConverter = (pixel) => scalePixel(pixel, workingSize, originalSize);
  const image = yield* decodeImage(encoded);
  const { category, plotCorners, pieCentre, seeds } = request;
  if (!plotCorners) return yield* runAutomatically(image, { category }, toOriginal);
  const corners = convertCorners(plotCorners, toWorking);
  if (category === "pie") {
    return yield* describePie(
      image,
      createInscribedPie(corners, pieCentre && toWorking(pieCentre)),
      toOriginal,
    );
  }
  return yield* describeData(
    image,
    { category, seeds: seeds?.map(toWorking) },
    corners,
    toOriginal,
  );
}
