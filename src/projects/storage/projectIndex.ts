/** A cache of the project list, shown at launch while the database opens. SQLite replaces it. */
import { z } from "zod";

import type { ProjectSummary } from "@/projects/types";
import type { KeyValueStorage } from "@/services/services";

const INDEX_KEY = "projectIndex";
/** Enough to fill the first screen. */
const MAX_CACHED_COUNT = 20;

const indexSchema = z.array(
  z.object({
    id: z.string(),
    name: z.string(),
    dataKind: z.enum(["points", "bins", "categories", "slices"]),
    pointCount: z.number(),
    updatedAt: z.number(),
    revision: z.number(),
    imageId: z.string().nullable(),
    imageFormat: z.enum(["png", "jpeg"]).nullable(),
  }),
);

/** Returns an empty list when the cache is missing or unreadable. */
export async function readProjectIndex(storage: KeyValueStorage): Promise<ProjectSummary[]> {
  try {
    const entries = indexSchema.parse(JSON.parse((await storage.getItem(INDEX_KEY)) ?? "[]"));
    return entries.map((entry) => ({ ...entry, preview: [] }));
  } catch {
    return [];
  }
}

/** A failed write is ignored: the next launch reads the list from SQLite regardless. */
export function writeProjectIndex(
  storage: KeyValueStorage,
  summaries: readonly ProjectSummary[],
): void {
  const entries = summaries
    .slice(0, MAX_CACHED_COUNT)
    .map((summary) => ({ ...summary, preview: undefined }));
  storage.setItem(INDEX_KEY, JSON.stringify(entries)).catch(() => undefined);
}
