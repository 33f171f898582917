import { getDistance } from "@/geometry/pixels";
import type { Pixel } from "@/geometry/types";

/** Returns an asymmetric matcher for a pixel within `tolerance` of `expected`. */
export function matchPixel(expected: Pixel, tolerance = 0.5) {
  return {
    asymmetricMatch: (actual: Pixel | null) =>
      actual !== null && getDistance(actual, expected) <= tolerance,
    toAsymmetricMatcher: () => `within ${tolerance} px of (${expected.px}, ${expected.py})`,
    $$typeof: Symbol.for("jest.asymmetricMatcher"),
  };
}
