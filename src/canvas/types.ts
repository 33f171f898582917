import type { Pixel } from "@/geometry/types";
import type { MarkerShape } from "@/projects/types";

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** The margins of the canvas that floating controls cover, in points. */
export interface CanvasInsets {
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
  readonly left: number;
}

/** Open marks of a constant screen size. */
export interface MarkLayer {
  readonly kind: "marks";
  readonly pixels: readonly Pixel[];
  readonly color: string;
  readonly shape?: MarkerShape;
  /** In points. */
  readonly radius?: number;
  /** Skips a mark within this many points of the last one drawn, so a curve stays visible. */
  readonly minSpacing?: number;
  readonly opacity?: number;
}

/** Polylines of a constant screen width. A pixel that is not finite leaves a gap. */
export interface LineLayer {
  readonly kind: "lines";
  readonly lines: readonly (readonly Pixel[])[];
  readonly color: string;
  /** In points; 0 draws only the fill. */
  readonly width?: number;
  readonly hasHalo?: boolean;
  /** An SVG `strokeDasharray`, in points. */
  readonly dashPattern?: string;
  readonly fillOpacity?: number;
  readonly opacity?: number;
}

export type CanvasLayer = MarkLayer | LineLayer;

/** A capsule of text, centred on its pixel. */
export interface CanvasLabel extends Pixel {
  readonly text: string;
  readonly color: string;
  /** Moves the capsule down the screen, in points. */
  readonly offsetY?: number;
}

/** A position that the user can drag. The canvas draws it only if it has a `color`. */
export interface CanvasHandle extends Pixel {
  readonly color?: string;
  readonly label?: string;
}

/** Where a finger points. */
export interface CanvasCursor {
  readonly pixel: Pixel;
  /** The index of the dragged handle, or null while the finger places something new. */
  readonly handleIndex: number | null;
  /** Image pixels per screen point, for tolerances that follow the zoom. */
  readonly pixelsPerPoint: number;
}

/** Returns the feature within `searchRadius` image pixels of `pixel`, or null. */
export type CanvasSnap = (
  pixel: Pixel,
  searchRadius: number,
  handleIndex: number | null,
) => Pixel | null;

export interface CanvasCallbacks {
  /** A tap on the image, or the end of a touch-and-hold that did not start on a handle. */
  onTap?: (pixel: Pixel, pixelsPerPoint: number) => void;
  /** The end of a drag. A cancelled drag does not call it. */
  onHandleMove?: (handleIndex: number, pixel: Pixel, pixelsPerPoint: number) => void;
  /** Follows a hold or a drag, and receives null when it ends. */
  onCursorChange?: (cursor: CanvasCursor | null) => void;
  snap?: CanvasSnap;
}

export interface CanvasCommands {
  /** Zooms about the centre of the uncovered area. */
  zoomBy(factor: number): void;
  fitImage(): void;
  /** Pans just enough to bring `pixel` into the uncovered area, now and at the next change of insets. */
  revealPixel(pixel: Pixel): void;
}
