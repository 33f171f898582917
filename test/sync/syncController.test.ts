import { createPreferencesStore, loadPreferences } from "@/preferences/preferencesStore";
import { createProject, renameProject } from "@/projects/projectActions";
import { createProjectStore, loadProjectList } from "@/projects/projectStore";
import { openSession } from "@/projects/session";
import { updateProject } from "@/projects/sessionActions";
import { disableSync, enableSync, signIn, signOut } from "@/sync/accountActions";
import { getProjectSyncState } from "@/sync/projectSyncState";
import {
  createSyncController,
  MAX_RETRY_DELAY_MS,
  requestSync,
  SETTLE_DELAY_MS,
  VERIFICATION_DELAY_MS,
} from "@/sync/syncController";
import { startSync } from "@/sync/syncTriggers";

import { createFakeDevice } from "../fakes/fakeDevice";
import { editOnOtherDevice, listProjectFiles } from "../fakes/otherDevice";
import { buildProject } from "../support/projects";

const HOUR_MS = 3_600_000;
/** Enough for the task runner's pauses in one sync. */
const SYNC_DURATION_MS = 100;

const advanceTime = (durationMs = SYNC_DURATION_MS) => jest.advanceTimersByTimeAsync(durationMs);

async function launchApp(device = createFakeDevice()) {
  const preferences = createPreferencesStore(device.services.keyValueStorage);
  const projects = createProjectStore(device.services);
  const controller = createSyncController(device.services, projects, preferences);
  await loadPreferences(preferences);
  void loadProjectList(projects);
  const stopSync = startSync(controller);
  await advanceTime();
  return {
    device,
    cloud: device.cloud,
    controller,
    projects,
    preferences,
    stopSync,
    rename: (name: string) => renameProject(projects, projects.state.summaries[0].id, name),
    getSyncState: () =>
      getProjectSyncState(projects.state.summaries[0], controller.journal.state.records),
  };
}

async function launchSyncedApp() {
  const app = await launchApp();
  await createProject(app.projects, buildProject([[1, 2]]));
  void enableSync(app.controller);
  await advanceTime(VERIFICATION_DELAY_MS + SYNC_DURATION_MS);
  app.cloud.requestCount = 0;
  return app;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("while sync is off", () => {
  async function fireEveryTrigger({ device, projects, controller }) {
    await createProject(projects, buildProject([[1, 2]]));
    device.setForeground(false);
    device.setForeground(true);
    device.setOnline(true);
    await requestSync(controller);
    await advanceTime(HOUR_MS);
  }

  it("a new installation makes no request", async () => {
    const app = await launchApp();
    await fireEveryTrigger(app);

    expect(app.cloud.requestCount).toBe(0);
  });

  it("a signed-in app makes no request, also after a restart", async () => {
    const app = await launchSyncedApp();
    disableSync(app.controller);
    await fireEveryTrigger(app);
    app.stopSync();
    await fireEveryTrigger(await launchApp(app.device));

    expect(app.cloud.requestCount).toBe(0);
  });

  it("a sync that was in progress makes no further request", async () => {
    const { controller, cloud, rename } = await launchSyncedApp();
    await rename("Edited");
    void requestSync(controller);
    while (cloud.requestCount === 0) await Promise.resolve();
    disableSync(controller);
    await advanceTime(HOUR_MS);

    expect([cloud.requestCount, controller.state.failure]).toEqual([1, null]);
  });
});

describe("triggers", () => {
  it("syncs once edits have settled", async () => {
    const { rename, getSyncState, cloud } = await launchSyncedApp();
    await rename("First");
    await advanceTime(SETTLE_DELAY_MS - 1);
    await rename("Second");
    await advanceTime(SETTLE_DELAY_MS - 1);
    expect(cloud.requestCount).toBe(0);

    await advanceTime();

    expect(getSyncState()).toBe("synced");
  });

  it("syncs at launch", async () => {
    const { rename, stopSync, device } = await launchSyncedApp();
    await rename("Edited");
    stopSync();

    expect((await launchApp(device)).getSyncState()).toBe("synced");
  });

  it("uploads an edit that is not yet saved on leaving the app", async () => {
    const { device, cloud, projects } = await launchSyncedApp();
    updateProject(await openSession(projects, projects.state.summaries[0].id), { name: "Edited" });
    device.setForeground(false);
    await advanceTime();

    expect(listProjectFiles(cloud.drive)[0].name).toBe("Edited.json");
  });

  it("downloads on returning to the foreground", async () => {
    const { device, cloud, projects } = await launchSyncedApp();
    editOnOtherDevice(cloud.drive, (project) => ({ ...project, name: "Remote" }));
    device.setForeground(true);
    await advanceTime();

    expect(projects.state.summaries[0].name).toBe("Remote");
  });

  it("merges a burst of triggers into one sync", async () => {
    const { device, cloud } = await launchSyncedApp();
    for (let count = 0; count < 5; count++) device.setForeground(true);
    await advanceTime(HOUR_MS);

    expect(cloud.requestCount).toBe(1);
  });
});

describe("failures", () => {
  async function failSync(fault) {
    const app = await launchSyncedApp();
    app.cloud.fault = fault;
    await app.rename("Edited");
    await advanceTime(SETTLE_DELAY_MS + SYNC_DURATION_MS);
    return app;
  }

  it("backs off while Drive is unreachable", async () => {
    const { cloud } = await failSync("timeout");
    await advanceTime(HOUR_MS);

    expect(cloud.requestCount).toBeGreaterThan(HOUR_MS / MAX_RETRY_DELAY_MS);
    expect(cloud.requestCount).toBeLessThan(30);
  });

  it("recovers by itself when Drive is back", async () => {
    const { cloud, controller, getSyncState } = await failSync("timeout");
    cloud.fault = null;
    await advanceTime(MAX_RETRY_DELAY_MS);

    expect([getSyncState(), controller.state.failure]).toEqual(["synced", null]);
  });

  it("stays pending after status 403, without retrying", async () => {
    const { cloud, getSyncState } = await failSync("403");
    await advanceTime(HOUR_MS);

    expect([getSyncState(), cloud.requestCount]).toEqual(["pending", 1]);
  });

  it("waits for a sign-in after status 401", async () => {
    const { device, cloud, controller, getSyncState } = await failSync("401");
    device.setForeground(true);
    await advanceTime(HOUR_MS);
    expect(cloud.requestCount).toBe(1);

    void signIn(controller);
    await advanceTime();

    expect(getSyncState()).toBe("synced");
  });

  it("asks for a sign-in when a restored device has no token", async () => {
    const { device, cloud, stopSync } = await launchSyncedApp();
    stopSync();
    cloud.isSignedIn = false;

    expect((await launchApp(device)).controller.state.failure.kind).toBe("signInRequired");
  });
});

describe("the account", () => {
  it("leaves sync off after a cancelled sign-in", async () => {
    const { controller, cloud, preferences } = await launchApp();
    cloud.isSignInCancelled = true;
    await enableSync(controller);

    expect(preferences.state.isSyncEnabled).toBe(false);
  });

  it("keeps the local and the remote project on sign-out", async () => {
    const { controller, cloud, projects } = await launchSyncedApp();
    await signOut(controller);

    expect([projects.state.summaries.length, listProjectFiles(cloud.drive).length]).toEqual([1, 1]);
  });

  it("deletes tokens that survived an uninstall", async () => {
    const device = createFakeDevice();
    device.cloud.isSignedIn = true;
    await launchApp(device);

    expect(device.cloud.isSignedIn).toBe(false);
  });
});
