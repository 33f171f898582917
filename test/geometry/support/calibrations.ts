import type {
  AxisCalibration,
  AxisScale,
  CartesianCalibration,
  Corners,
  Pixel,
} from "@/geometry/types";

type Reference = readonly [px: number, py: number, value: number];

export function createPixel(px: number, py: number): Pixel {
  return { px, py };
}

export function createAxis(
  start: Reference,
  end: Reference,
  scale: AxisScale = "linear",
): AxisCalibration {
  const createReference = ([px, py, value]: Reference) => ({ px, py, value });
  return { scale, references: [createReference(start), createReference(end)] };
}

/** By default, x is 0 to 10 over px 100 to 500, and y is 0 to 100 over py 500 to 100. */
export function createCartesian(fields: Partial<CartesianCalibration> = {}): CartesianCalibration {
  return {
    kind: "cartesian",
    xAxis: createAxis([100, 500, 0], [500, 500, 10]),
    yAxis: createAxis([100, 500, 0], [100, 100, 100]),
    corners: null,
    ...fields,
  };
}

export const TRAPEZOID_CORNERS: Corners = [
  createPixel(100, 500),
  createPixel(700, 500),
  createPixel(600, 100),
  createPixel(200, 100),
];

/** A photographed chart whose corners are (0, 0), (10, 0), (10, 10) and (0, 10). */
export const PERSPECTIVE_CALIBRATION = createCartesian({
  xAxis: createAxis([100, 500, 0], [700, 500, 10]),
  yAxis: createAxis([100, 500, 0], [200, 100, 10]),
  corners: TRAPEZOID_CORNERS,
});
