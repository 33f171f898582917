import type { MarkerShape } from "@/projects/types";

/** Returns SVG path data for one marker about (x, y). A cross has no area, so give it a stroke. */
export function createMarkerPath(shape: MarkerShape, x: number, y: number, radius: number): string {
  "worklet";
  const diameter = 2 * radius;
  switch (shape) {
    case "circle": {
      const arc = `a${radius} ${radius} 0 1 0`;
      return `M${x - radius} ${y}${arc} ${diameter} 0${arc} ${-diameter} 0z`;
    }
    case "triangle":
      return `M${x} ${y - 1.25 * radius}l${1.25 * radius} ${diameter}h${-2.5 * radius}z`;
    case "square":
      return `M${x - radius} ${y - radius}h${diameter}v${diameter}h${-diameter}z`;
    case "diamond": {
      const extent = 1.25 * radius;
      return `M${x} ${y - extent}L${x + extent} ${y}L${x} ${y + extent}L${x - extent} ${y}z`;
    }
    case "cross":
      return `M${x - radius} ${y - radius}l${diameter} ${diameter}m0 ${-diameter}l${-diameter} ${diameter}`;
  }
}
