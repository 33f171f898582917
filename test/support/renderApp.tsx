import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";

import { readProject } from "@/projects/storage/projectRepository";
import type { Project } from "@/projects/types";
import { createStores, StoresProvider } from "@/stores";

import { createFakeDevice, type FakeDevice } from "../fakes/fakeDevice";
import { storeProjects } from "./projects";

interface RenderAppOptions {
  url?: string;
  /** Pass the device of an earlier render to restart the app on the same storage. */
  device?: FakeDevice;
  projects?: readonly Project[];
  /** The PNG file of every project that has an image. The default is the sample chart. */
  imageBytes?: Uint8Array;
}

/** Mounts the real app on a fake device. Jest's fake timers are on from here. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { url = "/", device = createFakeDevice(), projects = [] } = options;
  await storeProjects(device.services, projects, options.imageBytes);
  const stores = createStores(device.services);
  const router = renderRouter("./src/app", {
    initialUrl: url,
    wrapper: ({ children }) => <StoresProvider stores={stores}>{children}</StoresProvider>,
  });
  await waitFor(() => expect(stores.projects.state.status).not.toBe("loading"));
  await advanceTime(0);
  return {
    device,
    stores,
    router,
    /** Returns the project in memory, which must be open. */
    getProject: (projectId = "project-1") => stores.projects.sessions.get(projectId).state.project,
    readSavedProject: (projectId = "project-1") =>
      stores.projects.database.runTransaction((connection) => readProject(connection, projectId)),
  };
}

/** Runs timers, tasks and promises for `durationMs` of fake time. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses the control with this accessible name, once it appears. */
export async function press(name: string | RegExp, role = "button"): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

export async function typeText(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

/** Ends the app as a force-close does: no timer fires and nothing more is written. */
export async function killApp(device: FakeDevice): Promise<void> {
  device.connection.isDiskFull = true;
  screen.unmount();
  await advanceTime(0);
  jest.clearAllTimers();
  device.connection.isDiskFull = false;
}
