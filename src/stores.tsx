import { useEffect, useState, type ReactNode } from "react";

import { ImportStoreContext } from "@/import/hooks/useImportStore";
import { createImportStore } from "@/import/importStore";
import { createPreferencesStore, loadPreferences } from "@/preferences/preferencesStore";
import { PreferencesStoreContext } from "@/preferences/usePreferences";
import { saveAllSessions } from "@/projects/autosave";
import { ProjectStoreContext } from "@/projects/hooks/useProjectStore";
import { createProjectStore, loadProjectList } from "@/projects/projectStore";
import type { Services } from "@/services/services";
import { ServicesContext } from "@/services/useServices";
import { createToastStore, ToastStoreContext } from "@/ui/Toast";

export function createStores(services: Services) {
  const preferences = createPreferencesStore(services.keyValueStorage);
  const projects = createProjectStore(services);
  return {
    services,
    preferences,
    projects,
    imports: createImportStore(),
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
            <ToastStoreContext value={stores.toasts}>{children}</ToastStoreContext>
          </ImportStoreContext>
        </ProjectStoreContext>
      </PreferencesStoreContext>
    </ServicesContext>
  );
}
