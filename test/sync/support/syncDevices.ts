import { createProject } from "@/projects/projectActions";
import { getImagePath } from "@/projects/storage/imageFiles";
import type { Project } from "@/projects/types";
import type { SyncStore } from "@/services/cloud/types";

import { createFakeDevice } from "../../fakes/fakeDevice";
import { createBlankPng } from "../../fakes/fakeImageProcessor";
import { createMemoryDrive, type MemoryDrive } from "../../fakes/memoryCloud";
import { buildProject } from "../../support/projects";
import { getPointIds, launchSyncApp } from "./syncApp";

export const IMAGE = { id: "image-1", format: "png", width: 2, height: 2 } as const;

/** A device whose clock reads `clock.time`, and which syncs only when the test says so. */
export async function createSyncDevice(drive: MemoryDrive, time = 1000) {
  const device = createFakeDevice();
  const clock = { time };
  device.cloud.drive = drive;
  const app = await launchSyncApp({ ...device.services, getTime: () => clock.time });
  const openStore = () => device.cloud.openStore(new AbortController().signal);
  return {
    ...app,
    device,
    clock,
    openStore,
    /** `overrides` replaces methods of the store for this sync. */
    sync: (overrides: Partial<SyncStore> = {}) =>
      app.sync({ ...openStore(), ...overrides }, device.cloud.drive.account.id),
    async addProject(overrides: Partial<Project> = {}) {
      if (overrides.image) {
        await device.files.writeFile(getImagePath(overrides.image), createBlankPng(2, 2));
      }
      return createProject(app.projects, buildProject([[0, 0]], { name: "Run", ...overrides }));
    },
  };
}

export type SyncDevice = Awaited<ReturnType<typeof createSyncDevice>>;

/** Two devices that share one synced project with point 1. The second's clock is ahead. */
export async function createSyncedPair(overrides: Partial<Project> = {}) {
  const drive = createMemoryDrive();
  const first = await createSyncDevice(drive, 1000);
  const second = await createSyncDevice(drive, 2000);
  const projectId = await first.addProject({ image: IMAGE, ...overrides });
  await syncInTurn(first, second);
  return { drive, first, second, projectId };
}

export async function syncInTurn(...devices: SyncDevice[]): Promise<void> {
  for (const device of devices) await device.sync();
}

export async function getPointIdsByName(device: SyncDevice): Promise<Record<string, number[]>> {
  const projects = await device.readAllProjects();
  return Object.fromEntries(projects.map((project) => [project.name, getPointIds(project)]));
}
