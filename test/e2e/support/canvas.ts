/** Touches the frontmost `ImageCanvas` in image pixels. */
import { expect, type Page } from "@playwright/test";

import type { Pixel } from "@/geometry/types";

const HOLD_DURATION_MS = 450;
const MOVE_STEP_COUNT = 8;
/** A drag starts to move a handle only once the finger has passed this distance, in points. */
const ACTIVATION_DISTANCE = 12;

interface Point {
  x: number;
  y: number;
}

/** Returns the position of `pixel` on the page, once the image has loaded and come to rest. */
export async function locatePixel(page: Page, { px, py }: Pixel): Promise<Point> {
  const image = page.getByTestId("canvas-image").filter({ visible: true }).last().locator("img");
  await expect(image).toHaveJSProperty("complete", true);
  return image.evaluate(
    async (element: HTMLImageElement, pixel) => {
      const measureBounds = () => JSON.stringify(element.getBoundingClientRect());
      let previousBox;
      while (previousBox !== measureBounds()) {
        previousBox = measureBounds();
        await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
      }
      const { left, top, width, height } = element.getBoundingClientRect();
      return {
        x: left + (pixel.px * width) / element.naturalWidth,
        y: top + (pixel.py * height) / element.naturalHeight,
      };
    },
    { px, py },
  );
}

export async function tapPixel(page: Page, pixel: Pixel): Promise<void> {
  const { x, y } = await locatePixel(page, pixel);
  await page.touchscreen.tap(x, y);
}

/** Puts fingers down at `startPoints`, and returns the functions that slide and lift them. */
export async function pressFingers(page: Page, startPoints: Point[]) {
  const session = await page.context().newCDPSession(page);
  let points = startPoints;
  await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: points });
  return {
    async slideTo(targets: Point[], stepCount = MOVE_STEP_COUNT) {
      for (let step = 1; step <= stepCount; step++) {
        const touchPoints = points.map(({ x, y }, index) => ({
          x: x + ((targets[index].x - x) * step) / stepCount,
          y: y + ((targets[index].y - y) * step) / stepCount,
        }));
        await session.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints });
      }
      points = targets;
    },
    async lift() {
      await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
      await session.detach();
    },
  };
}

/** Touches and holds `pixel` until the loupe shows. The finger stays down until `lift`. */
export async function holdPixel(page: Page, pixel: Pixel) {
  const finger = await pressFingers(page, [await locatePixel(page, pixel)]);
  await page.waitForTimeout(HOLD_DURATION_MS);
  return {
    slideTo: async (target: Pixel) => finger.slideTo([await locatePixel(page, target)]),
    lift: finger.lift,
  };
}

/** Moves the handle at `from` to `to`. It holds first, so no distance is lost to activation. */
export async function dragPixel(page: Page, from: Pixel, to: Pixel): Promise<void> {
  const finger = await holdPixel(page, from);
  await finger.slideTo(to);
  await finger.lift();
}

/** Drags from `pixel` by about `delta` points without holding first. */
export async function swipeFromPixel(page: Page, pixel: Pixel, delta: Point): Promise<void> {
  const { x, y } = await locatePixel(page, pixel);
  const finger = await pressFingers(page, [{ x, y }]);
  await finger.slideTo([{ x: x + ACTIVATION_DISTANCE, y }], 1);
  await finger.slideTo([{ x: x + ACTIVATION_DISTANCE + delta.x, y: y + delta.y }]);
  await finger.lift();
}

/** Spreads two fingers about `pixel`. Activation consumes part of `factor`. */
export async function pinchAtPixel(page: Page, pixel: Pixel, factor: number): Promise<void> {
  const { x, y } = await locatePixel(page, pixel);
  const getFingers = (offset: number) => [-offset, offset].map((delta) => ({ x: x + delta, y }));
  const fingers = await pressFingers(page, getFingers(30));
  await fingers.slideTo(getFingers(30 * factor));
  await fingers.lift();
}
