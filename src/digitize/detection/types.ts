import type { SeriesStyle } from "@/detection/types";
import type { Pixel } from "@/geometry/types";

/** Something that detection found: a marker, a point of a curve, a bar or a slice boundary. */
export interface Proposal extends Pixel {
  /** The corners of a bar, which has its position halfway between them. */
  readonly corners?: readonly [Pixel, Pixel];
}

/** Leaves out the proposals of one group that are within `radius` pixels. */
export interface Omission extends Pixel {
  readonly radius: number;
}

/** The proposals for one series, with the user's choices about them. Positions are image pixels. */
export interface ProposalGroup {
  readonly style: SeriesStyle | "bars" | "slices";
  /** For a curve, its whole centre line. */
  readonly proposals: readonly Proposal[];
  /** The marker diameter, stroke width or bar width, in pixels. */
  readonly size: number;
  readonly isIncluded: boolean;
  /** The style that the user chose, which later runs keep. */
  readonly chosenStyle: SeriesStyle | null;
  readonly omissions: readonly Omission[];
}

export interface DetectionSettings {
  /** From 0 to 1. */
  readonly sensitivity: number;
  /** Two opposite corners. */
  readonly ignoredArea: readonly [Pixel, Pixel] | null;
  readonly seeds: readonly Pixel[];
}
