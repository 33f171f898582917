/** Analyses a new image once, for both the Chart Type and the Calibration screen. */
import { loadPixels, type PixelCache } from "@/canvas/pixelCache";
import type { Size } from "@/canvas/types";
import { analyzeImage } from "@/detection/analyzeImage";
import { scalePixel } from "@/detection/image/workingSize";
import type { DetectedAxes, DetectedAxis, DetectedPieOutline } from "@/detection/types";
import type { Pixel } from "@/geometry/types";
import type { ChartType, ProjectImage } from "@/projects/types";
import { runTask } from "@/tasks/runTask";

/** Positions are in the pixels of the stored image. */
export interface ImageAnalysis {
  readonly likelyChartType: ChartType | null;
  readonly axes: DetectedAxes | null;
  readonly pie: DetectedPieOutline | null;
}

export interface AnalysisCache {
  readonly pixelCache: PixelCache;
  latest: {
    readonly imageId: string;
    readonly promise: Promise<ImageAnalysis>;
    readonly controller: AbortController;
  } | null;
}

const EMPTY_ANALYSIS: ImageAnalysis = { likelyChartType: null, axes: null, pie: null };

export function createAnalysisCache(pixelCache: PixelCache): AnalysisCache {
  return { pixelCache, latest: null };
}

function scaleAxes(axes: DetectedAxes, fromSize: Size, toSize: Size): DetectedAxes {
  const scale = <Point extends Pixel>(pixel: Point) => scalePixel(pixel, fromSize, toSize);
  const scaleAxis = ({ tickPositions, reading }: DetectedAxis): DetectedAxis => ({
    tickPositions: tickPositions.map(scale),
    reading: reading && { ...reading, ticks: reading.ticks.map(scale) },
  });
  const [first, second, third, fourth] = axes.plotCorners.map(scale);
  return {
    ...axes,
    plotCorners: [first, second, third, fourth],
    xAxis: scaleAxis(axes.xAxis),
    yAxis: scaleAxis(axes.yAxis),
  };
}

function scalePie(pie: DetectedPieOutline, fromSize: Size, toSize: Size): DetectedPieOutline {
  const { centre, radiusX, radiusY, rotation } = pie.outline;
  const factor = toSize.width / fromSize.width;
  return {
    ...pie,
    centre: scalePixel(pie.centre, fromSize, toSize),
    outline: {
      centre: scalePixel(centre, fromSize, toSize),
      radiusX: radiusX * factor,
      radiusY: radiusY * factor,
      rotation,
    },
  };
}

async function runAnalysis(pixelCache: PixelCache, image: ProjectImage, signal: AbortSignal) {
  const pixels = await loadPixels(pixelCache, image);
  const result = await runTask(analyzeImage(pixels), { signal });
  if (!result) return EMPTY_ANALYSIS;
  const analysis: ImageAnalysis = {
    likelyChartType: result.chartType,
    axes: result.chartType === "pie" ? null : scaleAxes(result.axes, pixels, image),
    pie: result.chartType === "pie" ? scalePie(result.pie, pixels, image) : null,
  };
  return analysis;
}

/** Never rejects: an image that cannot be analysed is calibrated by hand. */
export function loadImageAnalysis(
  cache: AnalysisCache,
  image: ProjectImage,
): Promise<ImageAnalysis> {
  if (cache.latest?.imageId === image.id) return cache.latest.promise;
  cache.latest?.controller.abort();
  const controller = new AbortController();
  const promise = runAnalysis(cache.pixelCache, image, controller.signal).catch(
    () => EMPTY_ANALYSIS,
  );
  cache.latest = { imageId: image.id, promise, controller };
  return promise;
}
