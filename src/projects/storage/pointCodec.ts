/**
 * Stores points as little-endian doubles, so every finite value survives bit for bit. A point is
 * id, x, y, value, px, py, bin low, bin high, high px, high py and the excluded flag, with NaN for
 * an absent field. Labels are a JSON array, which is empty when no point has one.
 */
import type { Pixel } from "@/geometry/types";
import type { DataPoint } from "@/projects/types";

const FIELD_COUNT = 11;

export interface EncodedPoints {
  numbers: Uint8Array;
  labelsJson: string;
}

export function encodePoints(points: readonly DataPoint[]): EncodedPoints {
  const numbers = new Float64Array(points.length * FIELD_COUNT).fill(NaN);
  let hasLabels = false;
  for (let index = 0; index < points.length; index++) {
    const { id, x, y, value, pixel, bin, isExcluded, label } = points[index];
    const offset = index * FIELD_COUNT;
    numbers[offset] = id;
    numbers[offset + 1] = x;
    numbers[offset + 2] = y;
    if (value !== null) numbers[offset + 3] = value;
    if (pixel) writePixel(numbers, offset + 4, pixel);
    if (bin) {
      numbers[offset + 6] = bin.low;
      numbers[offset + 7] = bin.high;
      if (bin.highPixel) writePixel(numbers, offset + 8, bin.highPixel);
    }
    numbers[offset + 10] = isExcluded ? 1 : 0;
    if (label !== "") hasLabels = true;
  }
  return {
    numbers: new Uint8Array(numbers.buffer),
    labelsJson: JSON.stringify(hasLabels ? points.map((point) => point.label) : []),
  };
}

export function decodePoints(encoded: EncodedPoints): DataPoint[] {
  // The copy starts at offset 0, as Float64Array requires an aligned buffer.
  const numbers = new Float64Array(new Uint8Array(encoded.numbers).buffer);
  const labels: string[] = JSON.parse(encoded.labelsJson);
  const points: DataPoint[] = [];
  for (let offset = 0; offset < numbers.length; offset += FIELD_COUNT) {
    const value = numbers[offset + 3];
    const binLow = numbers[offset + 6];
    points.push({
      id: numbers[offset],
      x: numbers[offset + 1],
      y: numbers[offset + 2],
      label: labels[points.length] ?? "",
      value: Number.isNaN(value) ? null : value,
      pixel: readPixel(numbers, offset + 4),
      bin: Number.isNaN(binLow)
        ? null
        : { low: binLow, high: numbers[offset + 7], highPixel: readPixel(numbers, offset + 8) },
      isExcluded: numbers[offset + 10] === 1,
    });
  }
  return points;
}

function writePixel(numbers: Float64Array, offset: number, pixel: Pixel): void {
  numbers[offset] = pixel.px;
  numbers[offset + 1] = pixel.py;
}

function readPixel(numbers: Float64Array, offset: number): Pixel | null {
  return Number.isNaN(numbers[offset]) ? null : { px: numbers[offset], py: numbers[offset + 1] };
}
