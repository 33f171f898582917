import { proxy } from "valtio";

/** States that are hard to reach by hand, with their labels in the dev panel. */
export const FORCED_STATE_LABELS = {
  cameraDenied: "Camera permission denied",
  galleryDenied: "Photos permission denied",
  cameraMissing: "No camera",
  diskFull: "Disk full",
  databaseStalled: "Database never answers",
  databaseBroken: "Database unreadable",
  offline: "Offline",
  driveUnauthorized: "Drive answers 401",
  driveForbidden: "Drive answers 403",
};

export type ForcedState = keyof typeof FORCED_STATE_LABELS;

export interface DevControls {
  readonly forcedStates: Partial<Record<ForcedState, boolean>>;
  /** One-off events, by their label in the dev panel. */
  readonly actions: Record<string, () => unknown>;
}

export function createDevControls(initialStates: readonly ForcedState[] = []): DevControls {
  return {
    forcedStates: proxy(Object.fromEntries(initialStates.map((state) => [state, true]))),
    actions: {},
  };
}
