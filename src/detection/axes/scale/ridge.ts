/** A ridge is a narrow dark or light band in a profile of gray levels: a line seen end on. */

/** A second ridge with this fraction of the contrast makes the first ambiguous. */
const RIVAL_CONTRAST_RATIO = 0.8;

export interface Ridge {
  readonly position: number;
  /** In gray levels; negative for a dark ridge. */
  readonly contrast: number;
}

/** Returns how far the level at `index` stands out from both sides, `radius` away. */
function measureContrast(profile: Float32Array, index: number, radius: number): number {
  const before = profile[index] - profile[index - radius];
  const after = profile[index] - profile[index + radius];
  if (!(before * after > 0)) return 0;
  return Math.abs(before) < Math.abs(after) ? before : after;
}

function measureCentroid(profile: Float32Array, peak: number, contrast: number, radius: number) {
  const base = profile[peak] - contrast;
  let weightSum = 1;
  let momentSum = 0;
  for (const step of [-1, 1]) {
    for (let offset = step; Math.abs(offset) <= radius; offset += step) {
      const weight = (profile[peak + offset] - base) / contrast;
      if (weight <= 0) break;
      weightSum += weight;
      momentSum += weight * offset;
    }
  }
  return peak + momentSum / weightSum;
}

/**
 * Returns the most prominent ridge of half-width `radius` within `searchRadius` of the middle of
 * `profile`, with its centroid relative to the middle. Returns null if there is none, or if another
 * ridge anywhere in `profile` is nearly as prominent.
 */
export function findRidge(
  profile: Float32Array,
  radius: number,
  searchRadius: number,
): Ridge | null {
  const middle = (profile.length - 1) / 2;
  const contrasts = profile.map((_, index) => measureContrast(profile, index, radius));
  let peak = middle;
  for (let index = middle - searchRadius; index <= middle + searchRadius; index++) {
    if (Math.abs(contrasts[index]) > Math.abs(contrasts[peak])) peak = index;
  }
  const contrast = contrasts[peak];
  const hasRival = contrasts.some(
    (other, index) => Math.abs(index - peak) > radius && other / contrast > RIVAL_CONTRAST_RATIO,
  );
  if (contrast === 0 || hasRival) return null;
  const centroid = measureCentroid(profile, peak, contrast, radius);
  return { position: centroid - middle, contrast };
}
