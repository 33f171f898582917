import { ref } from "valtio/vanilla";

import { scheduleSave } from "@/projects/autosave";
import { recordEdit, redoContent, undoContent } from "@/projects/history";
import type { ProjectSession } from "@/projects/session";
import type { Project, ProjectContent, Series } from "@/projects/types";

function setProject({ state, history }: ProjectSession, project: Project): void {
  state.project = ref(project);
  state.canUndo = history.undoStack.length > 0;
  state.canRedo = history.redoStack.length > 0;
}

function applyChanges(session: ProjectSession, changes: Partial<Project>): void {
  const updatedAt = session.store.services.getTime();
  setProject(session, { ...session.state.project, ...changes, updatedAt });
  scheduleSave(session);
}

function setContent(session: ProjectSession, content: ProjectContent): void {
  if (content !== session.state.project.content) applyChanges(session, { content });
}

/** Applies one user action as one undo step. `edit` returns its argument to change nothing. */
export function editContent(
  session: ProjectSession,
  edit: (content: ProjectContent) => ProjectContent,
): void {
  const before = session.state.project.content;
  const after = edit(before);
  if (after === before) return;
  // Without a calibration there is nothing to edit, so the first one cannot be undone.
  const isFirstCalibration = before.calibration === null && after.calibration !== null;
  if (!isFirstCalibration) recordEdit(session.history, before, after);
  setContent(session, after);
}

export function undoEdit(session: ProjectSession): void {
  setContent(session, undoContent(session.history, session.state.project.content));
}

export function redoEdit(session: ProjectSession): void {
  setContent(session, redoContent(session.history, session.state.project.content));
}

/** Changes the parts of a project that are outside the undo history. */
export function updateProject(
  session: ProjectSession,
  changes: Partial<Pick<Project, "name" | "fits" | "pendingFitRun">>,
): void {
  applyChanges(session, changes);
}

/** Shows a version of the project that the caller has written to the database. Clears the history. */
export function replaceSessionProject(session: ProjectSession, project: Project): void {
  session.history.undoStack.length = 0;
  session.history.redoStack.length = 0;
  session.savedProject = project;
  setProject(session, project);
}

export function selectSeries(session: ProjectSession, seriesId: string): void {
  session.state.activeSeriesId = seriesId;
}

/** Falls back to the first series when the selected one was deleted or undone. */
export function getActiveSeries(content: ProjectContent, activeSeriesId: string): Series {
  return content.series.find((series) => series.id === activeSeriesId) ?? content.series[0];
}
