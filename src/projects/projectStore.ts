import { proxy, ref } from "valtio/vanilla";

import type { History } from "@/projects/history";
import type { ProjectSession } from "@/projects/session";
import { createDatabase, NewerDatabaseError, type Database } from "@/projects/storage/database";
import { deleteOrphanedImages } from "@/projects/storage/imageFiles";
import { readProjectIndex, writeProjectIndex } from "@/projects/storage/projectIndex";
import { readSummaries } from "@/projects/storage/projectRepository";
import type { ProjectSummary } from "@/projects/types";
import type { Services } from "@/services/services";

export interface ProjectListState {
  status: "loading" | "ready" | "failed" | "requiresNewerApp";
  /** The most recently edited first. */
  summaries: readonly ProjectSummary[];
  /** True while an open project has changes whose last save failed. */
  hasFailedSave: boolean;
}

export type ProjectServices = Pick<
  Services,
  "openDatabase" | "keyValueStorage" | "files" | "images" | "generateId" | "getTime"
>;

export interface ProjectStore {
  readonly services: ProjectServices;
  readonly database: Database;
  readonly state: ProjectListState;
  /** The projects in memory, by id. */
  readonly sessions: Map<string, ProjectSession>;
  /** Undo histories by project id. They outlive their sessions, until the app exits. */
  readonly histories: Map<string, History>;
}

export function createProjectStore(services: ProjectServices): ProjectStore {
  return {
    services,
    database: createDatabase(services.openDatabase),
    state: proxy<ProjectListState>({ status: "loading", summaries: ref([]), hasFailedSave: false }),
    sessions: new Map(),
    histories: new Map(),
  };
}

/** Loads the list at launch, before any import or sync can add an image file. */
export async function loadProjectList(store: ProjectStore): Promise<void> {
  const { state, services, database } = store;
  state.status = "loading";
  void readProjectIndex(services.keyValueStorage).then((cachedSummaries) => {
    if (state.status === "loading") state.summaries = ref(cachedSummaries);
  });
  try {
    const summaries = await database.runTransaction(readSummaries);
    deleteOrphanedImages(services.files, new Set(summaries.map((summary) => summary.imageId)));
    setSummaries(store, summaries);
    state.status = "ready";
  } catch (error) {
    state.status = error instanceof NewerDatabaseError ? "requiresNewerApp" : "failed";
  }
}

function setSummaries(store: ProjectStore, summaries: readonly ProjectSummary[]): void {
  store.state.summaries = ref(summaries);
  writeProjectIndex(store.services.keyValueStorage, summaries);
}

/** Shows the summary that `writeProject` returned in the list. */
export function publishSummary(store: ProjectStore, summary: ProjectSummary): void {
  const otherSummaries = store.state.summaries.filter(({ id }) => id !== summary.id);
  setSummaries(
    store,
    [summary, ...otherSummaries].sort((first, second) => second.updatedAt - first.updatedAt),
  );
}

export function removeSummary(store: ProjectStore, projectId: string): void {
  setSummaries(
    store,
    store.state.summaries.filter(({ id }) => id !== projectId),
  );
}
