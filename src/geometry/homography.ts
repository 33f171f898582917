import type { Corners, Pixel } from "@/geometry/types";

/** A perspective transform as a row-major 3 × 3 matrix. */
export type Homography = readonly number[];

export function applyHomography(matrix: Homography, { px, py }: Pixel): Pixel {
  const weight = matrix[6] * px + matrix[7] * py + matrix[8];
  return {
    px: (matrix[0] * px + matrix[1] * py + matrix[2]) / weight,
    py: (matrix[3] * px + matrix[4] * py + matrix[5]) / weight,
  };
}

export function invertHomography([a, b, c, d, e, f, g, h, i]: Homography): Homography {
  const adjugate = [
    ...[e * i - f * h, c * h - b * i, b * f - c * e],
    ...[f * g - d * i, a * i - c * g, c * d - a * f],
    ...[d * h - e * g, b * g - a * h, a * e - b * d],
  ];
  const determinant = a * adjugate[0] + b * adjugate[3] + c * adjugate[6];
  return adjugate.map((entry) => entry / determinant);
}

/** Returns the transform that applies `first`, then `second`. */
export function composeHomographies(first: Homography, second: Homography): Homography {
  return second.map((_, index) => {
    const column = index % 3;
    const rowStart = index - column;
    return (
      second[rowStart] * first[column] +
      second[rowStart + 1] * first[column + 3] +
      second[rowStart + 2] * first[column + 6]
    );
  });
}

/**
 * Returns the transform from an upright `width` × `height` rectangle to `corners`. As in an image,
 * the rectangle's top-left corner is (0, 0) and `py` grows downwards.
 */
export function createRectangleHomography(
  [bottomLeft, bottomRight, topRight, topLeft]: Corners,
  width = 1,
  height = 1,
): Homography {
  const skewX = topLeft.px - topRight.px + bottomRight.px - bottomLeft.px;
  const skewY = topLeft.py - topRight.py + bottomRight.py - bottomLeft.py;
  const rightEdge = { x: topRight.px - bottomRight.px, y: topRight.py - bottomRight.py };
  const bottomEdge = { x: bottomLeft.px - bottomRight.px, y: bottomLeft.py - bottomRight.py };
  const determinant = rightEdge.x * bottomEdge.y - bottomEdge.x * rightEdge.y;
  const perspectiveX = (skewX * bottomEdge.y - bottomEdge.x * skewY) / determinant;
  const perspectiveY = (rightEdge.x * skewY - skewX * rightEdge.y) / determinant;
  return [
    (topRight.px * (1 + perspectiveX) - topLeft.px) / width,
    (bottomLeft.px * (1 + perspectiveY) - topLeft.px) / height,
    topLeft.px,
    (topRight.py * (1 + perspectiveX) - topLeft.py) / width,
    (bottomLeft.py * (1 + perspectiveY) - topLeft.py) / height,
    topLeft.py,
    perspectiveX / width,
    perspectiveY / height,
    1,
  ];
}
