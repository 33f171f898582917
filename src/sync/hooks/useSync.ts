import { useSnapshot } from "valtio";

import { usePreferences } from "@/preferences/usePreferences";
import type { SyncRecords } from "@/projects/sync/syncJournal";
import type { ProjectSummary } from "@/projects/types";
import { createRequiredContext } from "@/services/createRequiredContext";
import { getProjectSyncState, type ProjectSyncState } from "@/sync/projectSyncState";
import type { SyncController } from "@/sync/syncController";

export const [SyncContext, useSync] = createRequiredContext<SyncController>("SyncContext");

export function useSyncRecords(): SyncRecords {
  return useSnapshot(useSync().journal.state).records;
}

export function useProjectSyncState(summary: ProjectSummary): ProjectSyncState {
  const { services, state } = useSync();
  const { isSyncEnabled } = usePreferences();
  const records = useSyncRecords();
  const { problems } = useSnapshot(state);
  if (!isSyncEnabled || !services.cloud) return "local";
  const hasProblem = problems.some(({ projectId }) => projectId === summary.id);
  return hasProblem ? "failed" : getProjectSyncState(summary, records);
}
