import fc from "fast-check";

import type { FitResult } from "@/fitting/types";
import type { Calibration } from "@/geometry/types";
import { MARKER_SHAPES } from "@/projects/content";
import type { DataPoint, Project, Series } from "@/projects/types";

const number = fc.double({ noNaN: true, noDefaultInfinity: true });
const numbers = fc.array(number, { maxLength: 3 });
const text = fc.string({
  unit: fc.oneof(
    fc.string({ unit: "binary", maxLength: 1 }),
    fc.constantFrom("\n", '"', "\\", "\ud800"),
  ),
});
const id = fc.uuid();
const scale = fc.constantFrom("linear", "log");
const weighting = fc.constantFrom("absolute", "relative");
const pixel = fc.record({ px: number, py: number });
const reference = fc.record({ px: number, py: number, value: number });
const axisCalibration = fc.record({ scale, references: fc.tuple(reference, reference) });
const corners = fc.option(fc.tuple(pixel, pixel, pixel, pixel));
const axisSettings = fc.record({ title: text, scale });

const calibration: fc.Arbitrary<Calibration> = fc.oneof(
  fc.record({
    kind: fc.constant("cartesian"),
    xAxis: axisCalibration,
    yAxis: axisCalibration,
    corners,
  }),
  fc.record({ kind: fc.constant("category"), valueAxis: axisCalibration, corners }),
  fc.record({
    kind: fc.constant("pie"),
    centre: pixel,
    rim: pixel,
    outline: fc.option(
      fc.record({ centre: pixel, radiusX: number, radiusY: number, rotation: number }),
    ),
  }),
);

const point = fc.record<DataPoint>({
  id: fc.nat(),
  x: number,
  y: number,
  label: text,
  value: fc.option(number),
  pixel: fc.option(pixel),
  bin: fc.option(fc.record({ low: number, high: number, highPixel: fc.option(pixel) })),
  isExcluded: fc.boolean(),
});

const series = fc.record<Series>({
  id,
  name: text,
  colorIndex: fc.nat(),
  markerShape: fc.constantFrom(...MARKER_SHAPES),
  tracedLineWidth: fc.option(number),
  fitOptions: fc.record({
    minX: fc.option(number),
    maxX: fc.option(number),
    residuals: fc.option(weighting),
  }),
  points: fc.uniqueArray(point, { selector: (item) => item.id }),
});

const result = fc.record<FitResult>({
  modelId: text,
  status: fc.constantFrom("converged", "failed"),
  message: fc.option(text),
  parameters: numbers,
  standardErrors: fc.array(fc.option(number), { maxLength: 3 }),
  formulaOrigin: number,
  rSquared: fc.option(number),
  rmse: fc.option(number),
  aicc: fc.option(number),
  pointCount: fc.nat(),
  parameterCount: fc.nat(),
  iterationCount: fc.nat(),
  isRefined: fc.boolean(),
  weighting,
  dataHash: text,
  curve: fc.option(
    fc.record({
      origin: number,
      parameters: numbers,
      knots: numbers,
      covarianceFactor: fc.option(fc.array(numbers, { maxLength: 3 })),
      xMin: number,
      xMax: number,
    }),
  ),
});

export const projectArbitrary = fc.record<Project>({
  id,
  name: text,
  source: fc.constantFrom("gallery", "camera", "csv"),
  image: fc.option(
    fc.record({
      id,
      format: fc.constantFrom("png", "jpeg"),
      width: fc.integer({ min: 1, max: 4096 }),
      height: fc.integer({ min: 1, max: 4096 }),
    }),
  ),
  csvImport: fc.option(
    fc.record({
      delimiter: text,
      hasHeader: fc.boolean(),
      columns: fc.array(fc.record({ index: fc.nat(), name: text, role: text })),
    }),
  ),
  createdAt: fc.maxSafeNat(),
  updatedAt: fc.maxSafeNat(),
  content: fc.record({
    dataKind: fc.constantFrom("points", "bins", "categories", "slices"),
    calibration: fc.option(calibration),
    xAxis: axisSettings,
    yAxis: axisSettings,
    pieTotal: fc.option(number),
    series: fc.uniqueArray(series, { minLength: 1, maxLength: 3, selector: (item) => item.id }),
  }),
  fits: fc.array(
    fc.record({
      seriesId: id,
      dataHash: text,
      fittedAt: fc.nat(),
      isShownOnGraph: fc.boolean(),
      result,
    }),
    { maxLength: 2 },
  ),
  pendingFitRun: fc.option(fc.record({ seriesId: id, modelIds: fc.array(text) })),
});
