/** A marker model rendered once on the pixel grid, for comparison with many positions. */
import type { Tint } from "@/detection/series/ink/inkColor";
import {
  createRenderer,
  getMarkerSize,
  type MarkerModel,
} from "@/detection/series/markers/markerModel";

/** Shares of the template's peak: a core pixel is above the first, a body pixel above the second. */
const CORE_RATIO = 0.75;
const BODY_RATIO = 0.3;
/** The halo is the blank band within this many pixels of the body. */
const HALO_WIDTH = 2;
/** An edge pixel changes by this share of the peak from one pixel to the next. */
const EDGE_SLOPE_RATIO = 0.1;
const PROBE_COUNT = 24;
/** In blur widths. */
const MIN_RESOLVED_SIZE = 3.6;
/** The blur that bilinear sampling adds to the image, on average over sub-pixel phases. */
const SAMPLING_BLUR = 0.9;

export interface TemplatePixel {
  /** The index offset from the pixel at the marker's centre. */
  readonly offset: number;
  readonly value: number;
  readonly gradientX: number;
  readonly gradientY: number;
}

export interface MarkerTemplate {
  readonly model: MarkerModel;
  readonly tint: Tint;
  readonly size: number;
  readonly peak: number;
  /** The mismatch with the marker that the model was fitted to, which no other one will beat. */
  readonly exampleMismatch: number;
  readonly isFilled: boolean;
  /** False if it is so small against the blur that any bump of a line resembles it. */
  readonly isResolved: boolean;
  /** The offset of the pixel that is most surely inked. */
  readonly anchorOffset: number;
  /** The offsets of the body and of its blurred rim. */
  readonly footprint: number[];
  readonly body: TemplatePixel[];
  readonly halo: TemplatePixel[];
  /** The pixels with a steep gradient, which locate the marker. */
  readonly edge: TemplatePixel[];
  /** Sparse samples for the coarse search: the outermost core pixels, and the halo. */
  readonly coreProbes: TemplatePixel[];
  readonly haloProbes: TemplatePixel[];
}

const getSlope = ({ gradientX, gradientY }: TemplatePixel) => Math.hypot(gradientX, gradientY);
const getDepth = (pixel: TemplatePixel) => pixel.value - getSlope(pixel);

/** Returns up to `count` of `pixels`, ordered so that consecutive ones are far apart. */
function selectProbes(pixels: TemplatePixel[], count: number): TemplatePixel[] {
  const goldenRatio = (Math.sqrt(5) - 1) / 2;
  const indices = Array.from({ length: count }, (_, step) =>
    Math.floor(((step * goldenRatio) % 1) * pixels.length),
  );
  return pixels.length === 0 ? [] : [...new Set(indices)].map((index) => pixels[index]);
}

export function createTemplate(model: MarkerModel, tint: Tint, imageWidth: number): MarkerTemplate {
  const render = createRenderer({ ...model, blur: Math.hypot(model.blur, SAMPLING_BLUR) });
  const size = getMarkerSize(model);
  const radius =
    Math.ceil(Math.max(model.halfWidth, model.halfHeight) + model.strokeWidth + model.blur) +
    HALO_WIDTH;
  const side = 2 * radius + 1;
  const values = Float64Array.from({ length: side * side }, (_, index) =>
    render((index % side) - radius, Math.floor(index / side) - radius),
  );
  const peak = values.reduce((maximum, value) => Math.max(maximum, value), 1);
  const getValue = (index: number) => values[index] ?? 0;
  const around = [1, -1, side, -side].map((stride) => stride * HALO_WIDTH);
  const body: TemplatePixel[] = [];
  const halo: TemplatePixel[] = [];
  const rim: TemplatePixel[] = [];
  values.forEach((value, index) => {
    const isBody = value >= peak * BODY_RATIO;
    if (!isBody && around.every((stride) => getValue(index + stride) < peak * BODY_RATIO)) return;
    const pixel = {
      offset: (Math.floor(index / side) - radius) * imageWidth + (index % side) - radius,
      value,
      gradientX: (getValue(index + 1) - getValue(index - 1)) / 2,
      gradientY: (getValue(index + side) - getValue(index - side)) / 2,
    };
    (isBody ? body : halo).push(pixel);
    const isCore = value >= peak * CORE_RATIO;
    if (isCore && around.some((stride) => getValue(index + stride) < peak * CORE_RATIO))
      rim.push(pixel);
  });
  return {
    model,
    tint,
    size,
    peak,
    exampleMismatch: 0,
    isResolved:
      size * model.shape.incircle.radius >=
      Math.hypot(model.blur, SAMPLING_BLUR) * MIN_RESOLVED_SIZE,
    isFilled: !model.shape.bars && render(0, 0) >= peak * BODY_RATIO,
    anchorOffset:
      body.reduce((best, pixel) => (getDepth(pixel) > getDepth(best) ? pixel : best), body[0])
        ?.offset ?? 0,
    footprint: [...body, ...halo.filter((pixel) => getSlope(pixel) > peak * EDGE_SLOPE_RATIO)].map(
      ({ offset }) => offset,
    ),
    body,
    halo,
    edge: [...body, ...halo].filter((pixel) => getSlope(pixel) > peak * EDGE_SLOPE_RATIO),
    coreProbes: selectProbes(rim, PROBE_COUNT),
    haloProbes: selectProbes(halo, PROBE_COUNT),
  };
}
