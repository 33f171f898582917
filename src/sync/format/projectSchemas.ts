/** The records of a version 1 project file. docs/sync.md describes the format. */
import { z } from "zod";

import { fitResultSchema } from "@/fitting/fitResultSchema";
import { MAX_NAME_LENGTH } from "@/projects/types";

export const FORMAT_NAME = "unplot-project";
export const FORMAT_VERSION = 1;

/** Project and image ids become file paths and routes, so they have no separator or period. */
const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,100}$/);

const pixelSchema = z.object({ px: z.number(), py: z.number() });
const scaleSchema = z.enum(["linear", "log"]);
const referenceSchema = pixelSchema.extend({ value: z.number() });
const axisCalibrationSchema = z.object({
  scale: scaleSchema,
  references: z.tuple([referenceSchema, referenceSchema]),
});
const cornersSchema = z.tuple([pixelSchema, pixelSchema, pixelSchema, pixelSchema]).nullable();

const calibrationSchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.literal("cartesian"),
    xAxis: axisCalibrationSchema,
    yAxis: axisCalibrationSchema,
    corners: cornersSchema,
  }),
  z.object({
    kind: z.literal("category"),
    valueAxis: axisCalibrationSchema,
    corners: cornersSchema,
  }),
  z.object({
    kind: z.literal("pie"),
    centre: pixelSchema,
    rim: pixelSchema,
    outline: z
      .object({
        centre: pixelSchema,
        radiusX: z.number(),
        radiusY: z.number(),
        rotation: z.number(),
      })
      .nullable(),
  }),
]);

const axisSettingsSchema = z.object({ title: z.string(), scale: scaleSchema });

const seriesSchema = z.object({
  id: z.string(),
  name: z.string(),
  colorIndex: z.int().nonnegative(),
  markerShape: z.enum(["circle", "triangle", "square", "diamond", "cross"]),
  tracedLineWidth: z.number().nullable(),
  fitOptions: z.object({
    minX: z.number().nullable(),
    maxX: z.number().nullable(),
    residuals: z.enum(["absolute", "relative"]).nullable(),
  }),
});

/** A project without its points and fits, which follow in records of their own. */
const projectOutlineSchema = z.object({
  name: z.string().max(MAX_NAME_LENGTH),
  source: z.enum(["gallery", "camera", "csv"]),
  image: z
    .object({
      id: idSchema,
      format: z.enum(["png", "jpeg"]),
      width: z.number().positive(),
      height: z.number().positive(),
    })
    .nullable(),
  csvImport: z
    .object({
      delimiter: z.string(),
      hasHeader: z.boolean(),
      columns: z.array(z.object({ index: z.int(), name: z.string(), role: z.string() })),
    })
    .nullable(),
  createdAt: z.int(),
  updatedAt: z.int(),
  content: z.object({
    dataKind: z.enum(["points", "bins", "categories", "slices"]),
    calibration: calibrationSchema.nullable(),
    xAxis: axisSettingsSchema,
    yAxis: axisSettingsSchema,
    pieTotal: z.number().nullable(),
    series: z
      .array(seriesSchema)
      .min(1)
      .refine((series) => new Set(series.map(({ id }) => id)).size === series.length),
  }),
  pendingFitRun: z.object({ seriesId: z.string(), modelIds: z.array(z.string()) }).nullable(),
});

/** A conflict copy's id is a writer id and a counter, and must fit `idSchema`. */
const editIdSchema = z.object({ writerId: idSchema.max(64), counter: z.int().positive() });

const versionSchema = z.object({
  edit: editIdSchema,
  seenEdits: z.array(editIdSchema),
  updatedAt: z.int().nullable(),
});

export const preambleSchema = z.object({ format: z.literal(FORMAT_NAME), formatVersion: z.int() });

export const headerSchema = z
  .object({ projectId: idSchema, version: versionSchema, project: projectOutlineSchema.nullable() })
  .refine(({ version, project }) => version.updatedAt === (project?.updatedAt ?? null));

const pointSchema = z.object({
  id: z.int(),
  x: z.number(),
  y: z.number(),
  label: z.string().default(""),
  value: z.number().nullable().default(null),
  pixel: pixelSchema.nullable().default(null),
  bin: z
    .object({ low: z.number(), high: z.number(), highPixel: pixelSchema.nullable() })
    .nullable()
    .default(null),
  isExcluded: z.boolean().default(false),
});

const savedFitSchema = z.object({
  seriesId: z.string(),
  dataHash: z.string(),
  fittedAt: z.number(),
  isShownOnGraph: z.boolean(),
  result: fitResultSchema,
});

export const bodyRecordSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("points"), seriesId: z.string(), points: z.array(pointSchema) }),
  z.object({ type: z.literal("fit"), fit: savedFitSchema }),
]);

type DeepReadonly<Value> = { readonly [Key in keyof Value]: DeepReadonly<Value[Key]> };

/** The writer's inputs, so that a value which the schemas would reject fails to compile. */
export type ProjectOutline = DeepReadonly<z.output<typeof projectOutlineSchema>>;
export type PointRecord = DeepReadonly<z.output<typeof pointSchema>>;
export type BodyRecord = DeepReadonly<z.output<typeof bodyRecordSchema>>;
