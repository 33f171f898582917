/**
 * Sites are positions where a marker may be: compact components, blobs and junctions. They serve
 * only as examples to fit a model to, so they need not cover every marker. The markers of a series
 * repeat, so sites are ranked by how many others have the same size, amount of ink and tint.
 */
import type { Component } from "@/detection/image/components";
import { containsPixel, type PlotInk } from "@/detection/series/ink/extractInk";
import { getTintDistance, measureTint, type Tint } from "@/detection/series/ink/inkColor";
import { getPlotSize, type InkMap } from "@/detection/series/ink/inkMap";
import { type Disc, findBlobs } from "@/detection/series/markers/blobSites";
import { findJunctions } from "@/detection/series/markers/junctionSites";
import { processItems } from "@/detection/series/processItems";
import { sampleEvenly } from "@/detection/series/vectors";
import type { Task } from "@/tasks/task";

const MIN_MARKER_SIZE = 3;
/** The largest marker, as a share of the plot's diagonal. */
const MAX_MARKER_SIZE_RATIO = 0.05;
const MAX_COMPONENT_ASPECT = 1.45;
/** Bounds the pairwise comparison of sites. */
const MAX_SITE_COUNT = 600;
const SIMILARITY = { radiusRatio: 0.1, radiusPixels: 0.75, meanStrengthRatio: 0.25, tint: 0.25 };

/** The radius of a blob is that of its inscribed circle; otherwise it is half the marker's width. */
export type SiteKind = "component" | "blob" | "junction";

export interface MarkerSite extends Disc {
  readonly kind: SiteKind;
  readonly tint: Tint;
  readonly peakStrength: number;
  readonly meanStrength: number;
  /** The mean strength about the site, relative to its peak. 0 if nothing touches it. */
  readonly clutter: number;
}

function describeSite(ink: InkMap, disc: Disc, kind: SiteKind): MarkerSite {
  const { width, data } = ink;
  const inside: number[] = [];
  const maxDistance = Math.ceil(disc.radius * 2);
  const centre = Math.floor(disc.py) * width + Math.floor(disc.px);
  let peakStrength = 1;
  let insideSum = 0;
  let outsideSum = 0;
  for (let offsetY = -maxDistance; offsetY <= maxDistance; offsetY++) {
    for (let offsetX = -maxDistance; offsetX <= maxDistance; offsetX++) {
      const index = centre + offsetY * width + offsetX;
      const strength = data[index];
      if (!(strength > 0)) continue;
      if (offsetX * offsetX + offsetY * offsetY > (disc.radius + 1) ** 2) {
        outsideSum += strength;
        continue;
      }
      inside.push(index);
      insideSum += strength;
      if (strength > peakStrength) peakStrength = strength;
    }
  }
  return {
    ...disc,
    kind,
    tint: measureTint(ink, inside),
    peakStrength,
    meanStrength: insideSum / (Math.PI * (disc.radius + 1) ** 2),
    clutter: outsideSum / peakStrength / (2 * maxDistance + 1) ** 2,
  };
}

function getComponentDisc({ left, top, right, bottom }: Component, maxSize: number): Disc[] {
  const shorter = Math.min(right - left, bottom - top);
  const longer = Math.max(right - left, bottom - top);
  if (shorter < MIN_MARKER_SIZE || longer > maxSize) return [];
  if (longer > shorter * MAX_COMPONENT_ASPECT) return [];
  return [{ px: (left + right) / 2, py: (top + bottom) / 2, radius: (shorter + longer) / 4 }];
}

function areSitesSimilar(first: MarkerSite, second: MarkerSite): boolean {
  return (
    first.kind === second.kind &&
    Math.abs(first.radius - second.radius) <=
      Math.max(SIMILARITY.radiusPixels, first.radius * SIMILARITY.radiusRatio) &&
    Math.abs(first.meanStrength - second.meanStrength) <=
      first.meanStrength * SIMILARITY.meanStrengthRatio &&
    getTintDistance(first.tint, second.tint) <= SIMILARITY.tint
  );
}

export function* findMarkerSites({ ink, mask }: PlotInk): Task<MarkerSite[]> {
  const maxSize = getPlotSize(ink).diagonal * MAX_MARKER_SIZE_RATIO;
  const discsByKind: [SiteKind, Disc[]][] = [
    ["component", mask.components.flatMap((component) => getComponentDisc(component, maxSize))],
    ["blob", yield* findBlobs(mask, maxSize)],
    ["junction", yield* findJunctions(mask, maxSize)],
  ];
  const sites: MarkerSite[] = [];
  for (const [kind, discs] of discsByKind) {
    yield* processItems(sampleEvenly(discs, MAX_SITE_COUNT), 4, (disc) => {
      if (containsPixel(ink.area, disc)) sites.push(describeSite(ink, disc, kind));
    });
  }
  return sites;
}

/** Groups similar sites, with the largest group first and the least cluttered site first in each. */
export function* groupSites(sites: readonly MarkerSite[]): Task<MarkerSite[][]> {
  const groups: MarkerSite[][] = [];
  const ordered = [...sites].sort((first, second) => first.clutter - second.clutter);
  yield* processItems(ordered, 32, (site) => {
    const group = groups.find(([example]) => areSitesSimilar(example, site));
    if (group) group.push(site);
    else groups.push([site]);
  });
  return groups.sort((first, second) => second.length - first.length);
}
