import { loadPixels, type PixelCache } from "@/canvas/pixelCache";
import type { SeriesStyle } from "@/detection/types";
import { createDetectionInput, type DetectionInput } from "@/digitize/detection/detectionInput";
import type { DetectionSettings, ProposalGroup } from "@/digitize/detection/types";
import { refreshGroups, restyleGroup } from "@/digitize/detection/updateGroups";
import type { Calibration } from "@/geometry/types";
import type { DataKind, ProjectImage } from "@/projects/types";
import { runTask, type RunTaskOptions } from "@/tasks/runTask";

const STYLE_NOT_FOUND_MESSAGES = {
  markers: "No separate markers were found along this curve.",
  curve: "No line was found through these markers.",
};

/** The same curve has up to this share more or fewer points when another area is searched. */
const CURVE_TOLERANCE = 0.02;

export interface DetectionResult {
  readonly input: DetectionInput;
  readonly settings: DetectionSettings;
  readonly groups: readonly ProposalGroup[];
}

export interface DetectionRequest {
  readonly settings: DetectionSettings;
  readonly previous: DetectionResult | null;
  readonly restyle?: { readonly groupIndex: number; readonly style: SeriesStyle };
}

function createTask(input: DetectionInput, { settings, previous, restyle }: DetectionRequest) {
  const groups = previous?.groups ?? [];
  return restyle
    ? restyleGroup(input, settings, groups, restyle.groupIndex, restyle.style)
    : refreshGroups(input, settings, groups);
}

function countProposals(groups: readonly ProposalGroup[], style: SeriesStyle): number {
  return groups
    .filter((group) => group.style === style)
    .reduce((count, { proposals }) => count + proposals.length, 0);
}

function isSameData(first: readonly ProposalGroup[], second: readonly ProposalGroup[]): boolean {
  const curvePointCount = countProposals(first, "curve");
  return (
    first.length === second.length &&
    countProposals(first, "markers") === countProposals(second, "markers") &&
    Math.abs(countProposals(second, "curve") - curvePointCount) <= CURVE_TOLERANCE * curvePointCount
  );
}

/** Returns the message for the user when a seed or a change of style had no effect. */
export function describeNoEffect(request: DetectionRequest, groups: readonly ProposalGroup[]) {
  const { settings, previous, restyle } = request;
  if (!previous) return null;
  if (restyle) return groups === previous.groups ? STYLE_NOT_FOUND_MESSAGES[restyle.style] : null;
  const hasNewSeed = settings.seeds.length > previous.settings.seeds.length;
  return hasNewSeed && isSameData(previous.groups, groups)
    ? "Nothing new was found there. You can add it by hand afterwards."
    : null;
}

export interface DetectionSource {
  readonly cache: PixelCache;
  readonly image: ProjectImage;
  readonly calibration: Calibration;
  readonly dataKind: DataKind;
}

/** Only the first run decodes the image and finds the plot area. */
export async function runDetection(
  { cache, image, calibration, dataKind }: DetectionSource,
  request: DetectionRequest,
  { signal, onProgress }: RunTaskOptions<number>,
): Promise<DetectionResult> {
  let input = request.previous?.input;
  if (!input) {
    const pixels = await loadPixels(cache, image);
    const task = createDetectionInput({ pixels, imageSize: image, calibration, dataKind });
    input = await runTask(task, { signal });
  }
  const groups = await runTask(createTask(input, request), { signal, onProgress });
  return { input, settings: request.settings, groups };
}
