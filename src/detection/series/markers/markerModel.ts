/**
 * The parametric image of a marker. A shape has an outline of some stroke width and an interior,
 * each with its own ink strength, which covers filled, open and edged markers. Blur is a smooth step
 * across each edge. A model's centre is the centre of its bounding box.
 */
import type { Pixel } from "@/geometry/types";

/** Vertices run clockwise on the screen, in units of the half-width and half-height. */
type Vertices = readonly (readonly [number, number])[];

export interface MarkerShape {
  readonly name: string;
  /** A circle has neither `vertices` nor `bars`. */
  readonly vertices?: Vertices;
  /** The edges cross, and the shape is the area that is inside all of them but one. */
  readonly isStar?: boolean;
  /** Strokes through the centre, each given by one of its ends. */
  readonly bars?: Vertices;
  /** The largest inscribed circle of the shape with a half-width and half-height of 1. */
  readonly incircle: Pixel & { readonly radius: number };
}

const TRIANGLE_INRADIUS = (Math.sqrt(5) - 1) / 2;
const TRIANGLE_OFFSET = 1 - TRIANGLE_INRADIUS;
/** The tips of a star are blunted by its edge line, at about this share of their full length. */
const STAR_TIP_RADIUS = 0.82;
const CENTRED = { px: 0, py: 0, radius: 1 };

function createTriangle(name: string, apexX: number, apexY: number): MarkerShape {
  return {
    name,
    vertices: [
      [apexX, apexY],
      [-apexX - apexY, apexX - apexY],
      [apexY - apexX, -apexX - apexY],
    ],
    incircle: {
      px: -apexX * TRIANGLE_OFFSET,
      py: -apexY * TRIANGLE_OFFSET,
      radius: TRIANGLE_INRADIUS,
    },
  };
}

/** Returns five vertices on the unit circle, from the top, `step` fifths of a turn apart. */
function createFiveVertices(step: number): Vertices {
  return [0, 1, 2, 3, 4].map((index) => {
    const angle = (index * step * 2 * Math.PI) / 5;
    return [Math.sin(angle), -Math.cos(angle)];
  });
}

// prettier-ignore
export const MARKER_SHAPES: readonly MarkerShape[] = [
  { name: "circle", incircle: CENTRED },
  { name: "square", vertices: [[-1, -1], [1, -1], [1, 1], [-1, 1]], incircle: CENTRED },
  { name: "diamond", vertices: [[0, -1], [1, 0], [0, 1], [-1, 0]], incircle: { ...CENTRED, radius: Math.SQRT1_2 } },
  createTriangle("triangle-up", 0, -1),
  createTriangle("triangle-down", 0, 1),
  createTriangle("triangle-left", -1, 0),
  createTriangle("triangle-right", 1, 0),
  { name: "pentagon", vertices: createFiveVertices(1), incircle: { ...CENTRED, radius: 0.81 } },
  { name: "star", vertices: createFiveVertices(2), isStar: true, incircle: { ...CENTRED, radius: 0.4 } },
  { name: "plus", bars: [[1, 0], [0, 1]], incircle: CENTRED },
  { name: "cross", bars: [[1, 1], [1, -1]], incircle: CENTRED },
  { name: "asterisk", bars: [[1, 1], [1, -1], [0, 1]], incircle: CENTRED },
  { name: "double-cross", bars: [[1, 1], [1, -1], [1, 0], [0, 1]], incircle: CENTRED },
];

export interface MarkerModel extends Pixel {
  readonly shape: MarkerShape;
  /** Measured to the centre line of the outline. */
  readonly halfWidth: number;
  readonly halfHeight: number;
  /** 0 for a filled shape without an outline of its own. */
  readonly strokeWidth: number;
  /** Half the distance over which an edge rises. */
  readonly blur: number;
  readonly strength: number;
  /** The strength inside the outline. Unused if `strokeWidth` is 0. */
  readonly fillStrength: number;
}

type Renderer = (offsetX: number, offsetY: number) => number;

/** Returns the coverage, from 0 to 1, at `depth` inside an edge, in units of the blur. */
function getCoverage(depth: number): number {
  return depth <= -1 ? 0 : depth >= 1 ? 1 : 0.5 + depth * (0.75 - 0.25 * depth * depth);
}

function createCircleRenderer(model: MarkerModel): Renderer {
  const { halfWidth, halfHeight, blur, strength } = model;
  const radius = Math.sqrt(halfWidth * halfHeight) / blur;
  const halfStroke = model.strokeWidth / 2 / blur;
  const interior = halfStroke > 0 ? model.fillStrength - strength : 0;
  return (offsetX, offsetY) => {
    const unitX = offsetX / halfWidth;
    const unitY = offsetY / halfHeight;
    const depth = (1 - Math.sqrt(unitX * unitX + unitY * unitY)) * radius;
    return strength * getCoverage(depth + halfStroke) + interior * getCoverage(depth - halfStroke);
  };
}

/** Returns the half-planes of the edges, in units of the blur. */
function createEdges({ halfWidth, halfHeight, blur }: MarkerModel, vertices: Vertices) {
  return vertices.map(([startX, startY], index) => {
    const [endX, endY] = vertices[(index + 1) % vertices.length];
    const normalX = (endY - startY) * halfHeight;
    const normalY = (startX - endX) * halfWidth;
    const scale = 1 / Math.hypot(normalX, normalY) / blur;
    const distance = normalX * startX * halfWidth + normalY * startY * halfHeight;
    return { normalX: normalX * scale, normalY: normalY * scale, distance: distance * scale };
  });
}

function createStarRenderer(model: MarkerModel, vertices: Vertices): Renderer {
  const halfStroke = model.strokeWidth / 2 / model.blur;
  const interior = halfStroke > 0 ? model.fillStrength - model.strength : 0;
  const edges = createEdges(model, vertices);
  const tipRadius = model.halfWidth * STAR_TIP_RADIUS;
  return (offsetX, offsetY) => {
    let least = Infinity;
    let secondLeast = Infinity;
    for (let index = 0; index < edges.length; index++) {
      const edge = edges[index];
      const depth = edge.distance - edge.normalX * offsetX - edge.normalY * offsetY;
      if (depth < secondLeast) secondLeast = depth < least ? least : depth;
      if (depth < least) least = depth;
    }
    const tipDepth = (tipRadius - Math.sqrt(offsetX * offsetX + offsetY * offsetY)) / model.blur;
    const depth = tipDepth < secondLeast ? tipDepth : secondLeast;
    return (
      model.strength * getCoverage(depth + halfStroke) + interior * getCoverage(depth - halfStroke)
    );
  };
}

function createPolygonRenderer(model: MarkerModel, vertices: Vertices): Renderer {
  const { blur, strength } = model;
  const halfStroke = model.strokeWidth / 2 / blur;
  const interior = halfStroke > 0 ? model.fillStrength - strength : 0;
  const edges = createEdges(model, vertices);
  return (offsetX, offsetY) => {
    let outer = strength;
    let inner = interior;
    for (let index = 0; index < edges.length; index++) {
      const edge = edges[index];
      const depth = edge.distance - edge.normalX * offsetX - edge.normalY * offsetY;
      if (depth - halfStroke >= 1) continue;
      if (depth + halfStroke <= -1) return 0;
      outer *= getCoverage(depth + halfStroke);
      inner *= getCoverage(depth - halfStroke);
    }
    return outer + inner;
  };
}

function createBarRenderer(model: MarkerModel, ends: Vertices): Renderer {
  const { halfWidth, halfHeight, blur, strength } = model;
  const halfStroke = model.strokeWidth / 2 / blur;
  const bars = ends.map(([endX, endY]) => {
    const length = Math.hypot(endX * halfWidth, endY * halfHeight);
    const scale = 1 / length / blur;
    return {
      alongX: endX * halfWidth * scale,
      alongY: endY * halfHeight * scale,
      length: length / blur,
    };
  });
  return (offsetX, offsetY) => {
    let blank = 1;
    for (let index = 0; index < bars.length; index++) {
      const bar = bars[index];
      const across = bar.alongX * offsetY - bar.alongY * offsetX;
      if (across >= halfStroke + 1 || across <= -halfStroke - 1) continue;
      const along = bar.alongX * offsetX + bar.alongY * offsetY;
      const profile = getCoverage(across + halfStroke) - getCoverage(across - halfStroke);
      blank *= 1 - profile * getCoverage(bar.length - (along < 0 ? -along : along));
    }
    return strength * (1 - blank);
  };
}

/** Returns a function that gives the ink strength of `model` at an offset from its centre. */
export function createRenderer(model: MarkerModel): Renderer {
  const { vertices, isStar, bars } = model.shape;
  if (vertices) return (isStar ? createStarRenderer : createPolygonRenderer)(model, vertices);
  return bars ? createBarRenderer(model, bars) : createCircleRenderer(model);
}

/** Returns the outer width of `model`, averaged over its two axes. */
export function getMarkerSize(model: MarkerModel): number {
  return model.halfWidth + model.halfHeight + (model.shape.bars ? 0 : model.strokeWidth);
}
