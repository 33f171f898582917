/** Actions on whole projects. Each rejects when its write fails, and then changes nothing. */
import { limitProjectName } from "@/projects/descriptions";
import { publishSummary, removeSummary, type ProjectStore } from "@/projects/projectStore";
import { openSession, releaseSession, type ProjectSession } from "@/projects/session";
import { updateProject } from "@/projects/sessionActions";
import { deleteImageFiles } from "@/projects/storage/imageFiles";
import { deleteProjectRows, writeProject } from "@/projects/storage/projectRepository";
import type { Project } from "@/projects/types";

export type NewProject = Pick<Project, "name" | "source" | "content"> &
  Partial<Pick<Project, "image" | "csvImport" | "fits">>;

/** Saves a new project and returns its id. The files of `fields.image` must already be stored. */
export async function createProject(store: ProjectStore, fields: NewProject): Promise<string> {
  const createdAt = store.services.getTime();
  const project: Project = {
    id: store.services.generateId(),
    name: limitProjectName(fields.name) || "Untitled",
    source: fields.source,
    image: fields.image ?? null,
    csvImport: fields.csvImport ?? null,
    createdAt,
    updatedAt: createdAt,
    content: fields.content,
    fits: fields.fits ?? [],
    pendingFitRun: null,
  };
  await store.database.runTransaction(
    (connection) => writeProject(connection, project, null),
    (summary) => publishSummary(store, summary),
  );
  return project.id;
}

async function runWithSession<Result>(
  store: ProjectStore,
  projectId: string,
  operation: (session: ProjectSession) => Result | Promise<Result>,
): Promise<Result> {
  const session = await openSession(store, projectId);
  if (!session) throw new Error(`No project has the id ${projectId}`);
  try {
    return await operation(session);
  } finally {
    await releaseSession(session);
  }
}

export function renameProject(store: ProjectStore, projectId: string, name: string): Promise<void> {
  return runWithSession(store, projectId, (session) =>
    updateProject(session, { name: limitProjectName(name) }),
  );
}

/** Returns the id of the copy, which shares the original's image file. */
export function duplicateProject(store: ProjectStore, projectId: string): Promise<string> {
  return runWithSession(store, projectId, ({ state: { project } }) =>
    createProject(store, { ...project, name: limitProjectName(project.name, " copy") }),
  );
}

/** Removes from memory a project whose rows were deleted, and its image if no other uses it. */
export function discardDeletedProject(store: ProjectStore, projectId: string): void {
  const summary = store.state.summaries.find(({ id }) => id === projectId);
  const session = store.sessions.get(projectId);
  if (session) session.state.isDeleted = true;
  store.sessions.delete(projectId);
  store.histories.delete(projectId);
  removeSummary(store, projectId);
  if (!summary?.imageId || !summary.imageFormat) return;
  if (store.state.summaries.some(({ imageId }) => imageId === summary.imageId)) return;
  deleteImageFiles(store.services.files, { id: summary.imageId, format: summary.imageFormat });
}

export function deleteProject(store: ProjectStore, projectId: string): Promise<void> {
  return store.database.runTransaction(
    (connection) => deleteProjectRows(connection, projectId),
    () => discardDeletedProject(store, projectId),
  );
}
