import { useSnapshot } from "valtio";

import type { Preferences, PreferencesStore } from "@/preferences/preferencesStore";
import { createRequiredContext } from "@/services/createRequiredContext";

export const [PreferencesStoreContext, usePreferencesStore] =
  createRequiredContext<PreferencesStore>("PreferencesStoreContext");

export function usePreferences(): Readonly<Preferences> {
  return useSnapshot(usePreferencesStore().state);
}
