/** A session is a project held in memory, shared by every screen and task that uses it. */
import { proxy, ref } from "valtio/vanilla";

import { saveSession } from "@/projects/autosave";
import type { FitDataCache } from "@/projects/fits/fitDataCache";
import { createHistory, type History } from "@/projects/history";
import type { ProjectStore } from "@/projects/projectStore";
import { readProject } from "@/projects/storage/projectRepository";
import type { Project } from "@/projects/types";

export interface SessionState {
  project: Project;
  activeSeriesId: string;
  canUndo: boolean;
  canRedo: boolean;
  saveStatus: "saved" | "pending" | "failed";
  isDeleted: boolean;
}

export interface ProjectSession {
  readonly store: ProjectStore;
  readonly state: SessionState;
  readonly history: History;
  readonly fitDataCache: FitDataCache;
  /** The version that the database holds. */
  savedProject: Project;
  saveTimer: ReturnType<typeof setTimeout> | undefined;
  referenceCount: number;
}

function createSession(store: ProjectStore, project: Project): ProjectSession {
  const history = store.histories.get(project.id) ?? createHistory();
  const session: ProjectSession = {
    store,
    state: proxy<SessionState>({
      project: ref(project),
      activeSeriesId: project.content.series[0].id,
      canUndo: history.undoStack.length > 0,
      canRedo: history.redoStack.length > 0,
      saveStatus: "saved",
      isDeleted: false,
    }),
    history,
    fitDataCache: new WeakMap(),
    savedProject: project,
    saveTimer: undefined,
    referenceCount: 0,
  };
  store.histories.set(project.id, history);
  store.sessions.set(project.id, session);
  return session;
}

/** Keeps `session` in memory until a matching `releaseSession`. */
export function retainSession(session: ProjectSession): ProjectSession {
  session.referenceCount++;
  return session;
}

/** Returns the retained session of a project, or null if the project does not exist. */
export async function openSession(
  store: ProjectStore,
  projectId: string,
): Promise<ProjectSession | null> {
  const openedSession = store.sessions.get(projectId);
  if (openedSession) return retainSession(openedSession);
  // The session is created inside the transaction, so no other write can come in between.
  return store.database.runTransaction(async (connection) => {
    const concurrentSession = store.sessions.get(projectId);
    if (concurrentSession) return retainSession(concurrentSession);
    const project = await readProject(connection, projectId);
    return project && retainSession(createSession(store, project));
  });
}

/** Saves at once. A session without references leaves memory as soon as a save succeeds. */
export async function releaseSession(session: ProjectSession): Promise<void> {
  session.referenceCount--;
  await saveSession(session);
}
