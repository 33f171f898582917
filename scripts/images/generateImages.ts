/** Renders the icons, the splash image and the sample chart into `assets/images/`. */
import { readFileSync } from "node:fs";
import path from "node:path";

import { chromium } from "@playwright/test";

import { getChromiumLaunchOptions } from "../support/findChromium";
import { PROJECT_ROOT } from "../support/runExpo";
import { createSampleChartSvg, SAMPLE_SIZE } from "./sampleChart";

const ICON_SIZE = { width: 1024, height: 1024 };
const FONT_PATH = require.resolve("@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf");

/** A U-shaped curve whose right arm comes apart into points, the last one inside a ring. */
function createIconSvg({ scale = 1, pointColor = "#FF8FC1", hasBackground = false }): string {
  return `<svg viewBox="-512 -512 1024 1024">
    <linearGradient id="background" x2="0" y2="1">
      <stop stop-color="#3A66F5"/><stop offset="1" stop-color="#1C40C4"/>
    </linearGradient>
    ${hasBackground ? '<rect x="-512" y="-512" width="1024" height="1024" fill="url(#background)"/>' : ""}
    <g transform="scale(${scale}) translate(-30 0)" fill="white">
      <path d="M-225 -270V50A225 225 0 0 0 40 271" fill="none" stroke="white" stroke-width="92"
        stroke-linecap="round"/>
      <circle cx="165" cy="203" r="46"/><circle cx="223" cy="78" r="46"/>
      <circle cx="225" cy="-190" r="112" fill="none" stroke="white" stroke-width="30"/>
      <circle cx="225" cy="-190" r="50" fill="${pointColor}"/>
    </g>
  </svg>`;
}

const IMAGES = [
  { name: "icon", size: ICON_SIZE, svg: createIconSvg({ hasBackground: true }) },
  { name: "adaptive-icon", size: ICON_SIZE, svg: createIconSvg({ scale: 0.68 }) },
  {
    name: "monochrome-icon",
    size: ICON_SIZE,
    svg: createIconSvg({ scale: 0.68, pointColor: "white" }),
  },
  { name: "splash-icon", size: ICON_SIZE, svg: createIconSvg({}) },
  { name: "sample-chart", size: SAMPLE_SIZE, svg: createSampleChartSvg() },
];

async function generateImages(): Promise<void> {
  const fontUrl = `data:font/ttf;base64,${readFileSync(FONT_PATH, "base64")}`;
  const css = `@font-face { font-family: Inter; src: url(${fontUrl}) } body { margin: 0 }
    svg { display: block; will-change: transform }`;
  const browser = await chromium.launch(getChromiumLaunchOptions());
  for (const { name, size, svg } of IMAGES) {
    const page = await browser.newPage({ viewport: size });
    await page.setContent(`<style>${css}</style>${svg}`);
    await page.evaluate("document.fonts.ready");
    const outputPath = path.join(PROJECT_ROOT, "assets", "images", `${name}.png`);
    await page.screenshot({ path: outputPath, omitBackground: true });
  }
  await browser.close();
}

void generateImages();
