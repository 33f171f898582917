import { findNearestIndex } from "@/geometry/pixels";
import type { Pixel } from "@/geometry/types";

const MAX_SAMPLE_COUNT = 24;

/** Returns the share, estimated from a sample, of `pixels` that are near one of `targets`. */
export function measureOverlap(
  pixels: readonly Pixel[],
  targets: readonly Pixel[],
  maxDistance: number,
): number {
  const stride = Math.ceil(pixels.length / MAX_SAMPLE_COUNT);
  const samples = pixels.filter((_, index) => index % stride === 0);
  const nearSamples = samples.filter((pixel) => findNearestIndex(targets, pixel, maxDistance) >= 0);
  return nearSamples.length / Math.max(1, samples.length);
}

/** Returns the candidate with the highest score, provided that it reaches `minScore`. */
export function findBestMatch<Candidate>(
  candidates: readonly Candidate[],
  getScore: (candidate: Candidate) => number,
  minScore: number,
): Candidate | null {
  let best: { candidate: Candidate; score: number } | null = null;
  for (const candidate of candidates) {
    const score = getScore(candidate);
    if (score >= minScore && (!best || score > best.score)) best = { candidate, score };
  }
  return best?.candidate ?? null;
}
