import assert from "node:assert/strict";

import { createPoint, updateSeries } from "@/projects/content";
import { createProjectStore, loadProjectList, type ProjectServices } from "@/projects/projectStore";
import { openSession, releaseSession, type ProjectSession } from "@/projects/session";
import { editContent } from "@/projects/sessionActions";
import { readProject } from "@/projects/storage/projectRepository";
import { createSyncJournal, selectAccount } from "@/projects/sync/syncJournal";
import type { Project } from "@/projects/types";
import type { SyncStore } from "@/services/cloud/types";
import { syncAllProjects } from "@/sync/engine/syncAllProjects";
import { getProjectSyncState } from "@/sync/projectSyncState";
import { runTaskSync } from "@/tasks/task";

/** Launches the project store and the sync engine, without timers or screens. */
export async function launchSyncApp(services: ProjectServices) {
  const projects = createProjectStore(services);
  const journal = createSyncJournal(projects);
  await loadProjectList(projects);

  async function readSavedProject(projectId: string): Promise<Project> {
    const project = await projects.database.runTransaction((connection) =>
      readProject(connection, projectId),
    );
    assert(project, `No project has the id ${projectId}`);
    return project;
  }

  return {
    projects,
    journal,
    readSavedProject,
    async sync(remote: SyncStore, accountId: string) {
      await selectAccount(journal, accountId);
      return syncAllProjects({ journal, remote, runTask: async (task) => runTaskSync(task) });
    },
    /** In ascending order of id. */
    readAllProjects: (): Promise<Project[]> =>
      Promise.all(
        projects.state.summaries
          .map(({ id }) => id)
          .sort()
          .map(readSavedProject),
      ),
    getNames: () => projects.state.summaries.map(({ name }) => name).sort(),
    getSyncStates: () =>
      projects.state.summaries.map((summary) =>
        getProjectSyncState(summary, journal.state.records),
      ),
    async addSavedPoint(projectId: string, pointId: number) {
      const session = await openSession(projects, projectId);
      assert(session, `No project has the id ${projectId}`);
      addPoint(session, pointId);
      await releaseSession(session);
    },
  };
}

export type SyncApp = Awaited<ReturnType<typeof launchSyncApp>>;

/** Adds a point, and leaves it unsaved until the test saves it. */
export function addPoint(session: ProjectSession, pointId: number): void {
  editContent(session, (content) =>
    updateSeries(content, content.series[0].id, ({ points }) => ({
      points: [...points, createPoint({ id: pointId, x: pointId, y: 1 })],
    })),
  );
  clearTimeout(session.saveTimer);
}

export function getPointIds(project: Project): number[] {
  return project.content.series[0].points.map(({ id }) => id);
}
