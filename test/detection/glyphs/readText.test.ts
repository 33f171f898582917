import { statSync } from "node:fs";

import { createGlyphReader, readText } from "@/detection/glyphs/readText";
import { computeLuminance } from "@/detection/image/luminance";
import { runTaskSync } from "@/tasks/task";

import { BLACK, createImage, WHITE } from "../support/drawing";
import { drawText } from "../support/text";

const reader = createGlyphReader();

function readDrawnText(text: string, digitHeight = 14): string {
  const image = createImage(12 * digitHeight, 3 * digitHeight, BLACK);
  const centre = { px: image.width / 2, py: image.height / 2 };
  drawText(image, text, centre, { digitHeight, color: WHITE, alignment: [0.5, 0.5] });
  return runTaskSync(readText(reader, runTaskSync(computeLuminance(image)))).text;
}

describe("readText, in a font that it was not trained on", () => {
  it.each(["1234567890", "-0.75", "12,500", "40%", "1e-8", "2.5e+06", "10⁻³", "×10⁶"])(
    "reads %s",
    (text) => {
      expect(readDrawnText(text)).toBe(text);
    },
  );

  it.each([8, 40])("reads digits that are %d pixels high", (digitHeight) => {
    expect(readDrawnText("-20.5", digitHeight)).toBe("-20.5");
  });

  it.each(["5k", "5M"])("marks the letter of %s", (text) => {
    expect(readDrawnText(text)).toBe("5?");
  });

  it("reads nothing in a blank image", () => {
    expect(readDrawnText("")).toBe("");
  });
});

it("stores the reader in under 300 KB", () => {
  expect(statSync("src/detection/glyphs/weights.generated.json").size).toBeLessThan(300_000);
});
