import { useEffect, useEffectEvent, useState } from "react";

import { usePixelCache } from "@/canvas/hooks/usePixelCache";
import { loadPixels } from "@/canvas/pixelCache";
import type { SeriesStyle } from "@/detection/types";
import { createDetectionInput, type DetectionInput } from "@/digitize/detection/detectionInput";
import type { DetectionSettings, ProposalGroup } from "@/digitize/detection/types";
import { refreshGroups, restyleGroup } from "@/digitize/detection/updateGroups";
import type { Calibration } from "@/geometry/types";
import type { DataKind, ProjectImage } from "@/projects/types";
import { runTask } from "@/tasks/runTask";
import { useShowToast } from "@/ui/Toast";

/** Progress renders in steps of this fraction, however often the task reports it. */
const PROGRESS_STEP = 0.04;
export const INITIAL_SETTINGS: DetectionSettings = {
  sensitivity: 0.5,
  ignoredArea: null,
  seeds: [],
};
const STYLE_NOT_FOUND_MESSAGES = {
  markers: "No separate markers were found along this curve.",
  curve: "No line was found through these markers.",
};

interface DetectionResult {
  readonly input: DetectionInput;
  readonly settings: DetectionSettings;
  readonly groups: readonly ProposalGroup[];
}

interface DetectionRequest {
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

function countProposals(groups: readonly ProposalGroup[]): number {
  return groups.reduce((count, { proposals }) => count + proposals.length, 0);
}

/** Returns the message for the user when a seed or a change of style had no effect. */
function describeNoEffect(request: DetectionRequest, groups: readonly ProposalGroup[]) {
  const { settings, previous, restyle } = request;
  if (!previous) return null;
  if (restyle) return groups === previous.groups ? STYLE_NOT_FOUND_MESSAGES[restyle.style] : null;
  const hasNewSeed = settings.seeds.length > previous.settings.seeds.length;
  return hasNewSeed && countProposals(groups) <= countProposals(previous.groups)
    ? "Nothing new was found there. You can add it by hand afterwards."
    : null;
}

/** Detects on mount and after every change of settings. A new run, or unmounting, cancels the last. */
export function useDetection(image: ProjectImage, calibration: Calibration, dataKind: DataKind) {
  const cache = usePixelCache();
  const showToast = useShowToast();
  const [result, setResult] = useState<DetectionResult | null>(null);
  const [request, setRequest] = useState<DetectionRequest | null>({
    settings: INITIAL_SETTINGS,
    previous: null,
  });
  const [progress, setProgress] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);

  const runRequest = useEffectEvent(async (current: DetectionRequest, signal: AbortSignal) => {
    const pixels = await loadPixels(cache, image);
    const source = { pixels, imageSize: image, calibration, dataKind };
    const input =
      current.previous?.input ?? (await runTask(createDetectionInput(source), { signal }));
    const onProgress = (fraction: number) =>
      setProgress(Math.floor(fraction / PROGRESS_STEP) * PROGRESS_STEP);
    const groups = await runTask(createTask(input, current), { signal, onProgress });
    const noEffectMessage = describeNoEffect(current, groups);
    if (noEffectMessage) showToast(noEffectMessage);
    setResult({ input, settings: current.settings, groups });
    setRequest(null);
  });

  useEffect(() => {
    if (!request) return;
    const controller = new AbortController();
    runRequest(request, controller.signal).catch(() => {
      if (controller.signal.aborted) return;
      setHasFailed(true);
      setRequest(null);
    });
    return () => controller.abort();
  }, [request]);

  const settings = request?.settings ?? result?.settings ?? INITIAL_SETTINGS;

  function startRun(changes: Partial<DetectionSettings>, restyle?: DetectionRequest["restyle"]) {
    setProgress(0);
    setHasFailed(false);
    setRequest({ settings: { ...settings, ...changes }, previous: result, restyle });
  }

  return {
    settings,
    /** Null until the first run ends. */
    groups: result?.groups ?? null,
    isRunning: request !== null,
    progress,
    hasFailed,
    changeSettings: (changes: Partial<DetectionSettings>) => startRun(changes),
    changeStyle: (groupIndex: number, style: SeriesStyle) => startRun({}, { groupIndex, style }),
    replaceGroup: (groupIndex: number, group: ProposalGroup) =>
      setResult(
        (current) => current && { ...current, groups: current.groups.with(groupIndex, group) },
      ),
    cancelRun: () => setRequest(null),
  };
}

export type Detection = ReturnType<typeof useDetection>;
