import { publishSummary, type ProjectStore } from "@/projects/projectStore";
import type { ProjectSession } from "@/projects/session";
import { writeProject } from "@/projects/storage/projectRepository";

export const AUTOSAVE_DELAY_MS = 1000;
export const SAVE_RETRY_DELAY_MS = 5000;

export function hasUnsavedChanges({ state, savedProject }: ProjectSession): boolean {
  return !state.isDeleted && state.project !== savedProject;
}

/** Saves `delayMs` from now, in place of any save that is already scheduled. */
export function scheduleSave(session: ProjectSession, delayMs = AUTOSAVE_DELAY_MS): void {
  if (session.state.saveStatus === "saved") session.state.saveStatus = "pending";
  clearTimeout(session.saveTimer);
  session.saveTimer = setTimeout(() => void saveSession(session), delayMs);
}

async function writeChanges(session: ProjectSession): Promise<void> {
  const { store, state } = session;
  // The project is read when the transaction starts, so queued saves merge into the first.
  await store.database.runTransaction(
    async (connection) => {
      if (!hasUnsavedChanges(session)) return null;
      const { project } = state;
      return { project, summary: await writeProject(connection, project, session.savedProject) };
    },
    (written) => {
      if (!written) return;
      session.savedProject = written.project;
      publishSummary(store, written.summary);
    },
  );
}

/**
 * Saves now, and never rejects. After a failed write the changes stay in memory, `saveStatus` is
 * "failed" and the save is retried.
 */
export async function saveSession(session: ProjectSession): Promise<void> {
  const { store, state } = session;
  clearTimeout(session.saveTimer);
  try {
    if (hasUnsavedChanges(session)) await writeChanges(session);
    state.saveStatus = hasUnsavedChanges(session) ? "pending" : "saved";
  } catch {
    state.saveStatus = "failed";
    scheduleSave(session, SAVE_RETRY_DELAY_MS);
  }
  const isUnused = session.referenceCount === 0 && state.saveStatus === "saved";
  if (isUnused && store.sessions.get(state.project.id) === session) {
    store.sessions.delete(state.project.id);
  }
  store.state.hasFailedSave = [...store.sessions.values()].some(
    (otherSession) => otherSession.state.saveStatus === "failed",
  );
}

export async function saveAllSessions(store: ProjectStore): Promise<void> {
  await Promise.all([...store.sessions.values()].map(saveSession));
}
