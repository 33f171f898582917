const SQRT_PI = Math.sqrt(Math.PI);
/** Below this argument the power series of erf is shorter than the continued fraction of erfc. */
const ERF_SERIES_LIMIT = 2;
/** From this argument erfc is below the rounding level of 1. */
const ERF_SATURATION_LIMIT = 6;
const STIRLING_MIN_ARGUMENT = 15;

function sumErfSeries(z: number): number {
  const ratio = 2 * z * z;
  let term = 1;
  let sum = 1;
  for (let divisor = 3; term > Number.EPSILON; divisor += 2) {
    term *= ratio / divisor;
    sum += term;
  }
  return (2 * z * sum * Math.exp(-z * z)) / SQRT_PI;
}

/** Returns exp(z²) erfc(z) for z >= `ERF_SERIES_LIMIT`, from its continued fraction. */
function computeScaledErfc(z: number): number {
  const base = 2 * z * z + 1;
  let tail = 0;
  for (let depth = Math.ceil(4 + 90 / (z * z)); depth > 0; depth--) {
    tail = (2 * depth * (2 * depth - 1)) / (base + 4 * depth - tail);
  }
  return (2 * z) / (SQRT_PI * (base - tail));
}

export function erfc(z: number): number {
  if (z <= -ERF_SATURATION_LIMIT) return 2;
  if (z <= -ERF_SERIES_LIMIT) return 2 - erfc(-z);
  if (z === Infinity) return 0;
  return z < ERF_SERIES_LIMIT ? 1 - sumErfSeries(z) : Math.exp(-z * z) * computeScaledErfc(z);
}

export function erf(z: number): number {
  const magnitude = Math.abs(z);
  return magnitude < ERF_SERIES_LIMIT ? sumErfSeries(z) : Math.sign(z) * (erfc(-magnitude) - 1);
}

/** ln erfc(z), without underflow. */
export function lnerfc(z: number): number {
  return z < ERF_SERIES_LIMIT ? Math.log(erfc(z)) : Math.log(computeScaledErfc(z)) - z * z;
}

/** ln Γ(z) for z > 0, from Stirling's series. */
export function lgamma(z: number): number {
  if (!(z > 0)) return NaN;
  let shifted = z;
  let product = 1;
  while (shifted < STIRLING_MIN_ARGUMENT) product *= shifted++;
  const step = 1 / (shifted * shifted);
  const series = 1 / 12 - step * (1 / 360 - step * (1 / 1260 - step * (1 / 1680 - step / 1188)));
  const leadingTerms = (shifted - 0.5) * Math.log(shifted) - shifted + Math.log(2 * Math.PI) / 2;
  return leadingTerms + series / shifted - Math.log(product);
}

/** ln(1 + exp(z)), without overflow. */
export function softplus(z: number): number {
  return z > 0 ? z + Math.log1p(Math.exp(-z)) : Math.log1p(Math.exp(z));
}

export function sinc(z: number): number {
  return z === 0 ? 1 : Math.sin(z) / z;
}
