import { useEffect, useState, type ReactNode } from "react";

import { AnalysisCacheContext } from "@/canvas/hooks/useImageAnalysis";
import { PixelCacheContext } from "@/canvas/hooks/usePixelCache";
import { createAnalysisCache } from "@/canvas/imageAnalysis";
import { createPixelCache } from "@/canvas/pixelCache";
import { createCrashLog, startCrashLog } from "@/crash-log/crashLog";
import { CrashLogContext } from "@/crash-log/hooks/useCrashLog";
import { createFitRunStore } from "@/fit-results/fitRunStore";
import { FitRunStoreContext } from "@/fit-results/hooks/useFitRun";
import { ImportStoreContext } from "@/import/hooks/useImportStore";
import { createImportStore } from "@/import/importStore";
import { createPreferencesStore, loadPreferences } from "@/preferences/preferencesStore";
import { PreferencesStoreContext } from "@/preferences/usePreferences";
import { saveAllSessions } from "@/projects/autosave";
import { ProjectStoreContext } from "@/projects/hooks/useProjectStore";
import { createProjectStore, loadProjectList } from "@/projects/projectStore";
import type { Services } from "@/services/services";
import { ServicesContext } from "@/services/useServices";
import { SyncContext } from "@/sync/hooks/useSync";
import { createSyncController } from "@/sync/syncController";
import { startSync } from "@/sync/syncTriggers";
import { createToastStore, ToastStoreContext } from "@/ui/Toast";

export function createStores(services: Services) {
  const preferences = createPreferencesStore(services.keyValueStorage);
  const projects = createProjectStore(services);
  const pixelCache = createPixelCache(services);
  return {
    services,
    preferences,
    projects,
    imports: createImportStore(),
    sync: createSyncController(services, projects, preferences),
    crashLog: createCrashLog(services, preferences, projects),
    pixelCache,
    analysisCache: createAnalysisCache(pixelCache),
    fitRuns: createFitRunStore(),
    toasts: createToastStore(),
  };
}

export type Stores = ReturnType<typeof createStores>;

/** Starts the work that lasts as long as the app. Returns the function that stops it. */
function startStores(stores: Stores): () => void {
  const { services, projects } = stores;
  services.sharing.deleteSharedFiles();
  void loadProjectList(projects);
  const stopFunctions = [
    startCrashLog(stores.crashLog),
    startSync(stores.sync),
    // Timers stop in the background, so a scheduled autosave might never run.
    services.subscribeToForeground((isForeground) => {
      if (!isForeground) void saveAllSessions(projects);
    }),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}

/** Renders `children` once the preferences have loaded. */
export function StoresProvider({ stores, children }: { stores: Stores; children: ReactNode }) {
  const [hasPreferences, setHasPreferences] = useState(false);
  useEffect(() => {
    void loadPreferences(stores.preferences).then(() => setHasPreferences(true));
  }, [stores]);
  useEffect(() => (hasPreferences ? startStores(stores) : undefined), [stores, hasPreferences]);

  if (!hasPreferences) return null;
  return (
    <ServicesContext value={stores.services}>
      <PreferencesStoreContext value={stores.preferences}>
        <ProjectStoreContext value={stores.projects}>
          <ImportStoreContext value={stores.imports}>
            <SyncContext value={stores.sync}>
              <CrashLogContext value={stores.crashLog}>
                <PixelCacheContext value={stores.pixelCache}>
                  <FitRunStoreContext value={stores.fitRuns}>
                    <AnalysisCacheContext value={stores.analysisCache}>
                      <ToastStoreContext value={stores.toasts}>{children}</ToastStoreContext>
                    </AnalysisCacheContext>
                  </FitRunStoreContext>
                </PixelCacheContext>
              </CrashLogContext>
            </SyncContext>
          </ImportStoreContext>
        </ProjectStoreContext>
      </PreferencesStoreContext>
    </ServicesContext>
  );
}
