import { proxy } from "valtio/vanilla";
import { z } from "zod";

import type { KeyValueStorage } from "@/services/services";

const STORAGE_KEY = "preferences";

export const MIN_DECIMALS = 1;
export const MAX_DECIMALS = 12;

/** A missing or invalid stored field takes its default without affecting the others. */
const preferencesSchema = z.object({
  decimals: z.int().min(MIN_DECIMALS).max(MAX_DECIMALS).catch(6),
  exportDelimiter: z.enum([",", ";", "\t"]).catch(","),
  exportDecimalSeparator: z.enum([".", ","]).catch("."),
  isSnapEnabled: z.boolean().catch(true),
  hasDismissedHoldHint: z.boolean().catch(false),
  isCrashReportingEnabled: z.boolean().catch(true),
  isSyncEnabled: z.boolean().catch(false),
  accountEmail: z.string().nullable().catch(null),
  lastSyncAt: z.number().nullable().catch(null),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export interface PreferencesStore {
  readonly storage: KeyValueStorage;
  readonly state: Preferences;
}

export function createPreferencesStore(storage: KeyValueStorage): PreferencesStore {
  return { storage, state: proxy(preferencesSchema.parse({})) };
}

/** Keeps the defaults when the stored preferences are unreadable. */
export async function loadPreferences({ storage, state }: PreferencesStore): Promise<void> {
  const storedPreferences = await storage
    .getItem(STORAGE_KEY)
    .then((json) => preferencesSchema.parse(JSON.parse(json ?? "{}")))
    .catch(() => ({}));
  Object.assign(state, storedPreferences);
}

/** The change applies at once. If it cannot be stored, the next change stores it. */
export function updatePreferences(
  { storage, state }: PreferencesStore,
  changes: Partial<Preferences>,
): void {
  Object.assign(state, changes);
  storage.setItem(STORAGE_KEY, JSON.stringify(state)).catch(() => undefined);
}
