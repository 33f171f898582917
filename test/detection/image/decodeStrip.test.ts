import { encode } from "fast-png";

import { createRgbImage, decodePngImage, decodeStrip } from "@/detection/image/decodeStrip";
import { runTaskSync } from "@/tasks/task";

import { decodeImage, encodeImage } from "../../../scripts/detection/stripEncoding";
import { addNoise } from "../support/degradation";
import { createImage } from "../support/drawing";

function decodePixel(samples: Uint8Array | Uint16Array): number[] {
  const depth = samples instanceof Uint16Array ? 16 : 8;
  const pngBytes = encode({ width: 1, height: 1, data: samples, channels: samples.length, depth });
  return [...runTaskSync(decodePngImage(pngBytes)).data];
}

describe("decodePngImage", () => {
  it.each([
    ["grey", [90], [90, 90, 90]],
    ["grey with alpha", [90, 255], [90, 90, 90]],
    ["RGB", [10, 20, 30], [10, 20, 30]],
    ["RGBA", [10, 20, 30, 255], [10, 20, 30]],
  ])("reads an opaque %s pixel", (_, samples, expected) => {
    expect(decodePixel(Uint8Array.from(samples))).toEqual(expected);
  });

  it("reduces 16-bit samples to 8 bits", () => {
    expect(decodePixel(Uint16Array.of(0x1234, 0x8000, 0xffff, 0xffff))).toEqual([0x12, 0x80, 0xff]);
  });

  it("composites a translucent pixel on white", () => {
    expect(decodePixel(Uint8Array.of(0, 255, 55, 51))).toEqual([204, 255, 215]);
  });
});

describe("decodeStrip", () => {
  it("rebuilds an image exactly from its filtered strips", () => {
    const image = addNoise(createImage(400, 190, [120, 130, 140]), 30);

    const decoded = runTaskSync(decodeImage(encodeImage(image)));

    expect(Buffer.from(decoded.data).equals(image.data)).toBe(true);
  });

  it("rejects a PNG whose size is not that of the strip", () => {
    const pngBytes = encode({ ...createImage(4, 3), channels: 3 });
    const strip = { originX: 0, originY: 2, width: 4, height: 2 } as const;

    expect(() =>
      runTaskSync(decodeStrip(pngBytes, strip, createRgbImage({ width: 4, height: 4 }))),
    ).toThrow("must be 4 × 2 px, received 4 × 3 px");
  });
});
