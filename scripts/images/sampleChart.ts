/** The bundled sample: an invented growth curve. Tests use its geometry as their ground truth. */

export const SAMPLE_SIZE = { width: 1200, height: 960 };
export const SAMPLE_RANGE = { x: 25, y: 2 };

const FRAME = { left: 160, top: 100, right: 1140, bottom: 820 };
const X_TICKS = [0, 5, 10, 15, 20, 25];
const Y_TICKS = [0, 0.5, 1, 1.5, 2];
const RESIDUALS = [
  4, -12, 21, 9, -24, 15, -6, -19, 27, -8, 13, -26, 18, 5, -21, 32, -28, 16, -4, -11,
];

export const SAMPLE_POINTS = RESIDUALS.map((residual, index) => {
  const x = 1 + 1.2 * index;
  return { x, y: 1.7 / (1 + Math.exp(-0.34 * (x - 10))) + residual / 1000 };
});

export function getSamplePixel(x: number, y: number) {
  return {
    px: FRAME.left + (x / SAMPLE_RANGE.x) * (FRAME.right - FRAME.left),
    py: FRAME.bottom - (y / SAMPLE_RANGE.y) * (FRAME.bottom - FRAME.top),
  };
}

export function createSampleChartSvg(): string {
  const { left, top, right, bottom } = FRAME;
  const xTicks = X_TICKS.map((value) => {
    const { px } = getSamplePixel(value, 0);
    return `<path d="M${px} ${bottom}v12"/><text x="${px}" y="${bottom + 48}">${value}</text>`;
  });
  const yTicks = Y_TICKS.map((value) => {
    const { py } = getSamplePixel(0, value);
    return `<path d="M${left} ${py}h-12"/>
      <text x="${left - 22}" y="${py + 10}" text-anchor="end">${value.toFixed(1)}</text>`;
  });
  const markers = SAMPLE_POINTS.map(({ x, y }) => {
    const { px, py } = getSamplePixel(x, y);
    return `<circle cx="${px}" cy="${py}" r="9" fill="#1F3A5F"/>`;
  });
  return `<svg viewBox="0 0 ${SAMPLE_SIZE.width} ${SAMPLE_SIZE.height}" text-anchor="middle"
      font-family="Inter" font-size="28" fill="#1A1A1A">
    <style>path { fill: none; stroke: #1A1A1A; stroke-width: 2 }</style>
    <rect width="100%" height="100%" fill="white"/>
    <text x="${(left + right) / 2}" y="62" font-size="34">Yeast growth</text>
    <path d="M${left} ${top}H${right}V${bottom}H${left}z"/>
    ${[...xTicks, ...yTicks, ...markers].join("")}
    <text x="${(left + right) / 2}" y="${bottom + 104}" font-size="30">Time (h)</text>
    <text transform="translate(56 ${(top + bottom) / 2}) rotate(-90)" font-size="30">Optical density</text>
  </svg>`;
}
