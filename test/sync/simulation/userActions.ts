/**
 * Every edit adds a point with a new id. A project's point ids therefore name its last edit and
 * every edit that this one had seen.
 */
import { saveSession } from "@/projects/autosave";
import { createEmptyContent, createPoint, updateSeries } from "@/projects/content";
import { createProject, deleteProject } from "@/projects/projectActions";
import { openSession, releaseSession } from "@/projects/session";
import { getImagePath } from "@/projects/storage/imageFiles";
import type { ProjectImage } from "@/projects/types";

import { addPoint, getPointIds } from "../support/syncApp";
import type { Process, SimulationState } from "./simulatedDevice";

export interface UserContext {
  readonly simulation: SimulationState;
  readonly process: Process;
  /** The edits that must survive. */
  readonly requiredPointIds: Set<number>;
  /** The edits that a user had in front of them when deleting a project. */
  readonly deletedPointIds: Set<number>;
}

export function getImageBytes(image: ProjectImage): Uint8Array {
  return new TextEncoder().encode(image.id);
}

/** A new image, or the open project's image, or none. */
async function pickImage({ simulation, process }: UserContext): Promise<ProjectImage | null> {
  if (simulation.scheduler.hasChance(0.3)) return null;
  const { services } = process.app.projects;
  const sharedImage =
    simulation.scheduler.hasChance(0.5) && process.openSession?.state.project.image;
  const image = sharedImage || { id: services.generateId(), format: "png", width: 1, height: 1 };
  await services.files.writeFile(getImagePath(image), getImageBytes(image));
  return image;
}

export async function createNewProject(context: UserContext): Promise<void> {
  const pointId = ++context.simulation.idCount;
  const content = updateSeries(createEmptyContent("points", "series"), "series", () => ({
    points: [createPoint({ id: pointId, x: 0, y: 0 })],
  }));
  const fields = { name: `Project ${pointId}`, source: "gallery", content } as const;
  await createProject(context.process.app.projects, { ...fields, image: await pickImage(context) });
  context.requiredPointIds.add(pointId);
}

async function openRandomProject({ simulation, process }: UserContext) {
  const { projects } = process.app;
  if (projects.state.summaries.length === 0) return null;
  return openSession(projects, simulation.scheduler.pickItem(projects.state.summaries).id);
}

export async function switchProject(context: UserContext): Promise<void> {
  const session = await openRandomProject(context);
  const previousSession = context.process.openSession;
  context.process.openSession = session;
  if (previousSession) await releaseSession(previousSession);
}

export async function editOpenProject(context: UserContext): Promise<void> {
  const { simulation, process, requiredPointIds } = context;
  const session = process.openSession;
  if (!session || session.state.isDeleted) return switchProject(context);
  const pointId = ++simulation.idCount;
  addPoint(session, pointId);
  requiredPointIds.add(pointId);
  if (simulation.scheduler.hasChance(0.6)) await saveSession(session);
}

export async function deleteRandomProject(context: UserContext): Promise<void> {
  const session = await openRandomProject(context);
  if (!session) return;
  await deleteProject(session.store, session.state.project.id);
  getPointIds(session.state.project).forEach((pointId) => context.deletedPointIds.add(pointId));
}

/** Only a kill may lose an edit, and only one that was not saved. */
export function forgetUnsavedEdits({ process, requiredPointIds }: UserContext): void {
  for (const { state, savedProject } of process.app.projects.sessions.values()) {
    const savedPoints = savedProject.content.series[0]?.points ?? [];
    for (const pointId of getPointIds(state.project)) {
      const isSaved = savedPoints.some(({ id }) => id === pointId);
      if (!isSaved) requiredPointIds.delete(pointId);
    }
  }
}
