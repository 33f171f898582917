import { estimateBackground, getBackgroundColor } from "@/detection/image/background";
import type { Color } from "@/detection/image/color";
import { findComponents } from "@/detection/image/components";
import { computeLuminance } from "@/detection/image/luminance";
import { findEdges } from "@/detection/image/profileEdges";
import { rectifyImage } from "@/detection/image/rectify";
import { getPixelColor, sampleGray } from "@/detection/image/sampling";
import { applyHomography, invertHomography } from "@/geometry/homography";
import { runTaskSync } from "@/tasks/task";

import { addUnevenLight } from "../support/degradation";
import { BLACK, createImage, fillCircle, RED } from "../support/drawing";

function parseMask(rows: string[]) {
  const data = Uint8Array.from([...rows.join("")], (character) => (character === "#" ? 1 : 0));
  return { width: rows[0].length, height: rows.length, data };
}

function createProfile(levels: number[]): Color[] {
  return levels.map((level) => [level, level, level]);
}

describe("computeLuminance", () => {
  it("keeps the level of a grey pixel", () => {
    expect([...runTaskSync(computeLuminance(createImage(1, 1, [90, 90, 90]))).data]).toEqual([90]);
  });
});

describe("sampleGray", () => {
  const image = { width: 2, height: 1, data: Uint8Array.of(0, 100) };

  it("interpolates between pixel centres", () => {
    expect(sampleGray(image, 0.75, 0.5)).toBe(25);
  });

  it("repeats the border outside the image", () => {
    expect(sampleGray(image, 9, -4)).toBe(100);
  });
});

describe("findComponents", () => {
  it("joins pixels that touch at a corner", () => {
    expect(runTaskSync(findComponents(parseMask(["#.", ".#"])))).toHaveLength(1);
  });

  it("joins branches that meet in a later row", () => {
    const components = runTaskSync(findComponents(parseMask(["#.#.#", "###.."])));

    expect(components.map(({ area }) => area)).toEqual([5, 1]);
  });
});

describe("estimateBackground", () => {
  it("follows uneven light under ink", () => {
    const drawing = createImage(200, 100);
    fillCircle(drawing, { px: 150, py: 50 }, 4, BLACK);
    const image = addUnevenLight(drawing, 0.5);

    const [red] = getBackgroundColor(runTaskSync(estimateBackground(image)), 150, 50);

    expect(red).toBeCloseTo(255 * 0.625, -1);
  });
});

describe("rectifyImage", () => {
  it("puts a feature where its transform says", () => {
    const source = createImage(100, 100);
    const centre = { px: 60, py: 40 };
    fillCircle(source, centre, 2.5, RED);
    const corners = [
      { px: 5, py: 90 },
      { px: 95, py: 80 },
      { px: 85, py: 15 },
      { px: 20, py: 5 },
    ] as const;

    const { image, toSource } = runTaskSync(rectifyImage(source, corners));

    const { px, py } = applyHomography(invertHomography(toSource), centre);
    expect(getPixelColor(image, px, py)).toEqual(RED);
  });
});

describe("findEdges", () => {
  it("locates a step at half its height", () => {
    const [edge] = findEdges(createProfile([200, 200, 200, 150, 0, 0, 0]), 10);

    expect(edge.position).toBeCloseTo(3 + 1 / 3);
  });

  it("locates an outline between two fills on its centre line", () => {
    const [edge] = findEdges(createProfile([250, 250, 250, 0, 0, 100, 100, 100]), 10);

    expect(edge).toMatchObject({ position: 3.5, strokeWidth: 2 });
  });

  it("ignores a gradual change of light", () => {
    expect(findEdges(createProfile([200, 198, 196, 194, 192, 190, 188, 186]), 10)).toEqual([]);
  });
});
