/**
 * Kills the app at every step of an action. A step is a call that changes the device's storage:
 * an SQL statement, a file operation, an image render or a key-value write.
 */
import { createProjectStore, loadProjectList, type ProjectStore } from "@/projects/projectStore";
import { readProject } from "@/projects/storage/projectRepository";
import type { Project } from "@/projects/types";
import type { Services } from "@/services/services";

import { createFakeDevice, type FakeDevice } from "../fakes/fakeDevice";
import { interceptStatements } from "../fakes/sqliteConnection";
import { storeProjects } from "../support/projects";

export type Action = (store: ProjectStore, services: Services) => Promise<unknown>;

/** What the next launch finds. */
export interface StoredState {
  readonly projects: readonly Project[];
  readonly imageFileCount: number;
}

/** Returns services that run a step only if `startStep` returns true, and otherwise never settle. */
function interceptSteps({ services, connection }: FakeDevice, startStep: () => boolean): Services {
  const { files, images, keyValueStorage } = services;
  const waitForStep = () => new Promise<void>((resolve) => startStep() && resolve());
  function intercept<Values extends unknown[], Result>(
    runStep: (...values: Values) => Promise<Result>,
  ) {
    return (...values: Values) => waitForStep().then(() => runStep(...values));
  }

  return {
    ...services,
    openDatabase: async () => interceptStatements(connection, waitForStep),
    keyValueStorage: { ...keyValueStorage, setItem: intercept(keyValueStorage.setItem) },
    images: { ...images, renderImage: intercept(images.renderImage) },
    files: {
      ...files,
      writeFile: intercept(files.writeFile),
      moveTemporaryFile: intercept(files.moveTemporaryFile),
      deleteFile: (path) => void (startStep() && files.deleteFile(path)),
    },
  };
}

/** Launches the app and runs `action`. Returns false if it was killed before its last step. */
async function runSteps(device: FakeDevice, action: Action, maxStepCount: number) {
  let stepCount = 0;
  const services = interceptSteps(device, () => ++stepCount <= maxStepCount);
  const store = createProjectStore(services);
  const errors: unknown[] = [];
  loadProjectList(store)
    .then(() => action(store, services))
    .catch((error) => errors.push(error));
  await jest.runAllTimersAsync();
  if (errors.length > 0) throw errors[0];
  // SQLite discards the open transaction, if there is one.
  await device.connection.execute("ROLLBACK").catch(() => undefined);
  return stepCount <= maxStepCount;
}

async function readStoredState({ services }: FakeDevice): Promise<StoredState> {
  const store = createProjectStore(services);
  await loadProjectList(store);
  expect(store.state.status).toBe("ready");
  const projects = await Promise.all(
    store.state.summaries.map(({ id }) =>
      store.database.runTransaction((connection) => readProject(connection, id)),
    ),
  );
  return { projects, imageFileCount: services.files.listFileNames("images").length };
}

/**
 * Runs a launch and `action` on a new device with `projects`, killed after 0, 1, 2... steps, until
 * they complete. Returns the state after each restart. Requires Jest's fake timers.
 */
export async function killAtEachStep(
  projects: readonly Project[],
  action: Action,
): Promise<StoredState[]> {
  const states: StoredState[] = [];
  let isComplete = false;
  while (!isComplete) {
    const device = createFakeDevice();
    await storeProjects(device.services, projects);
    isComplete = await runSteps(device, action, states.length);
    states.push(await readStoredState(device));
    device.connection.close();
  }
  return states;
}
