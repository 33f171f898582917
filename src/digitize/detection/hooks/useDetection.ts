import { useEffect, useEffectEvent, useState } from "react";

import { usePixelCache } from "@/canvas/hooks/usePixelCache";
import type { SeriesStyle } from "@/detection/types";
import { getSearchOutline } from "@/digitize/detection/detectionInput";
import {
  describeNoEffect,
  type DetectionRequest,
  type DetectionResult,
  runDetection,
} from "@/digitize/detection/runDetection";
import type { DetectionSettings, ProposalGroup } from "@/digitize/detection/types";
import type { Calibration } from "@/geometry/types";
import type { DataKind, ProjectImage } from "@/projects/types";
import { useShowToast } from "@/ui/Toast";

/** Progress renders in steps of this fraction, however often the task reports it. */
const PROGRESS_STEP = 0.04;
export const INITIAL_SETTINGS: DetectionSettings = {
  sensitivity: 0.5,
  ignoredArea: null,
  seeds: [],
};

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

  const finishRun = useEffectEvent((current: DetectionRequest, newResult: DetectionResult) => {
    const noEffectMessage = describeNoEffect(current, newResult.groups);
    if (noEffectMessage) showToast(noEffectMessage);
    else setResult(newResult);
    setRequest(null);
  });

  useEffect(() => {
    if (!request) return;
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (fraction: number) =>
      setProgress(Math.floor(fraction / PROGRESS_STEP) * PROGRESS_STEP);
    runDetection({ cache, image, calibration, dataKind }, request, { signal, onProgress }).then(
      (newResult) => finishRun(request, newResult),
      () => {
        if (signal.aborted) return;
        setHasFailed(true);
        setRequest(null);
      },
    );
    return () => controller.abort();
  }, [cache, image, calibration, dataKind, request]);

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
    searchOutline: result ? getSearchOutline(result.input, result.settings.seeds) : [],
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
