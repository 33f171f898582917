import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import * as numberFormatting from "@/numbers/formatNumber";
import { AUTOSAVE_DELAY_MS } from "@/projects/autosave";
import { editContent, updateProject } from "@/projects/sessionActions";
import { SETTLE_DELAY_MS } from "@/sync/syncController";

import { createFakeDevice } from "../fakes/fakeDevice";
import { editOnOtherDevice } from "../fakes/otherDevice";
import { buildProject } from "../support/projects";
import { advanceTime, killApp, press, renderApp, typeText } from "../support/renderApp";

const SYNC_DURATION_MS = 500;

/** Queries by text and role do not see native controls. Each form row has its title as test id. */
const getRow = (title: string) => screen.UNSAFE_getAllByProps({ testID: title })[0];
const hasNativeText = (text: string) =>
  screen.UNSAFE_queryAllByProps({ children: text }).length > 0;

async function fireRowEvent(title: string, eventName: string, value?: unknown): Promise<void> {
  fireEvent(getRow(title), eventName, value);
  await advanceTime(SYNC_DURATION_MS);
}

const pressRow = (title: string) => fireRowEvent(title, "press");
const changeRow = (title: string, value: unknown) => fireRowEvent(title, "valueChange", value);

async function renderSyncedApp() {
  const app = await renderApp({ url: "/settings", projects: [buildProject([[1, 2]])] });
  await changeRow("Sync with Google Drive", true);
  return app;
}

async function renameProject(name: string): Promise<void> {
  await press(/^Actions for/);
  await press("Rename");
  await typeText(/name/i, name);
  await press("Save");
}

describe("Cloud Sync", () => {
  it("changes an offline edit from pending to synced on reconnecting (acceptance check 12)", async () => {
    const { device } = await renderSyncedApp();
    await press("Close");
    device.setOnline(false);
    await renameProject("Edited offline");
    await advanceTime(SETTLE_DELAY_MS + SYNC_DURATION_MS);
    expect(screen.getByLabelText("Waiting to sync")).toBeOnTheScreen();

    act(() => device.setOnline(true));
    await advanceTime(SYNC_DURATION_MS);

    expect(screen.getByLabelText("Synced")).toBeOnTheScreen();
  });

  it("makes no request until it is turned on", async () => {
    const { device } = await renderApp({ url: "/settings", projects: [buildProject([[1, 2]])] });
    await press("Close");
    await renameProject("Edited");
    act(() => device.setForeground(true));
    await advanceTime(60_000);

    expect(device.cloud.requestCount).toBe(0);
  });

  it("shows the account and the status after sign-in", async () => {
    await renderSyncedApp();

    expect(["test@example.com", "Up to date"].filter(hasNativeText)).toHaveLength(2);
  });

  it("shows no account after Sign out", async () => {
    await renderSyncedApp();

    await pressRow("Sign out");

    expect(hasNativeText("test@example.com")).toBe(false);
  });

  it("shows Google's message after status 403", async () => {
    const { device } = await renderSyncedApp();
    device.cloud.fault = "403";
    await pressRow("Sync now");

    expect(screen.getByText(/The daily limit has been exceeded/)).toBeOnTheScreen();
  });

  it("prompts for sign-in on the project list after status 401", async () => {
    const { device } = await renderSyncedApp();
    device.cloud.fault = "401";
    await pressRow("Sync now");
    await press("Close");
    await press("Sign in");
    await advanceTime(SYNC_DURATION_MS);

    expect(screen.queryByText(/Sign in again/)).toBeNull();
  });

  it("lists the conflict copy after edits on two devices", async () => {
    const { device } = await renderSyncedApp();
    await press("Close");
    await renameProject("Mine");
    await advanceTime(1);
    editOnOtherDevice(device.cloud.drive, (project) => ({ ...project, name: "Theirs" }));
    await advanceTime(SETTLE_DELAY_MS + SYNC_DURATION_MS);

    expect(screen.getByText("Mine (conflict)")).toBeOnTheScreen();
    expect(screen.getByText("Theirs")).toBeOnTheScreen();
  });

  it("says that sync is unavailable in a build without a client id", async () => {
    const device = createFakeDevice();
    Object.assign(device.services, { cloud: null });
    await renderApp({ url: "/settings", device });

    expect(getRow("Sync with Google Drive").props.disabled).toBe(true);
    expect(JSON.stringify(screen.toJSON())).toContain("Sync isn’t available");
  });
});

describe("a download of the open project", () => {
  async function renderOpenTable() {
    const app = await renderSyncedApp();
    await press("Close");
    act(() => router.push("/project/project-1?view=table"));
    await advanceTime(SYNC_DURATION_MS);
    async function downloadRemoteEdit() {
      await advanceTime(1);
      editOnOtherDevice(app.device.cloud.drive, (project) => ({ ...project, name: "Theirs" }));
      act(() => app.device.setForeground(true));
      await advanceTime(SYNC_DURATION_MS);
    }
    return { ...app, downloadRemoteEdit };
  }

  it("is announced", async () => {
    const { downloadRemoteEdit } = await renderOpenTable();
    await downloadRemoteEdit();

    expect(screen.getByText("Updated from another device.")).toBeOnTheScreen();
  });

  it("says where the user's version is after a conflict", async () => {
    const { stores, downloadRemoteEdit } = await renderOpenTable();
    act(() => updateProject(stores.projects.sessions.get("project-1"), { name: "Mine" }));
    await downloadRemoteEdit();

    expect(screen.getByText(/Yours is in Projects/)).toBeOnTheScreen();
  });

  it("keeps what is typed in the row editor, and saves it to the new version", async () => {
    const { readSavedProject, downloadRemoteEdit } = await renderOpenTable();
    await press(/^Row 1/);
    await typeText("Label", "Typed");
    await downloadRemoteEdit();
    await press("Save");
    await advanceTime(AUTOSAVE_DELAY_MS);

    const { name, content } = await readSavedProject();
    expect([name, content.series[0].points[0].label]).toEqual(["Theirs", "Typed"]);
  });
});

it("keeps the chosen decimals and their example after a restart", async () => {
  const { device } = await renderApp({ url: "/settings" });
  await changeRow("Decimals", 2);
  await killApp(device);
  await renderApp({ url: "/settings", device });

  expect(hasNativeText("3.14")).toBe(true);
});

it("shows the text of a licence", async () => {
  await renderApp({ url: "/settings" });
  await pressRow("Licences");
  await press(/^@babel\/runtime/);

  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
});

describe("the crash log", () => {
  async function renderAfterCrash() {
    const app = await renderApp({ url: "/settings" });
    app.device.crashReporting.emitUncaughtError(new RangeError(), "exception");
    await advanceTime(0);
    return app;
  }

  it("is shared as a text file", async () => {
    const { device } = await renderAfterCrash();
    await pressRow("Share log");

    expect(device.sharedFiles[0].text).toContain("Uncaught error: RangeError");
  });

  it("stays empty after it is turned off", async () => {
    const { device } = await renderApp({ url: "/settings" });
    await changeRow("Keep a crash log", false);

    device.crashReporting.emitUncaughtError(new RangeError(), "exception");
    await advanceTime(0);

    expect(device.crashReporting.logText).toBe("");
  });

  it("is cleared after a confirmation", async () => {
    const { device } = await renderAfterCrash();
    await pressRow("Clear log");
    await press("Clear");

    expect(device.crashReporting.logText).toBe("");
  });
});

describe("a render error", () => {
  /** Edits the open project, while the table's number formatter throws. */
  async function renderCrashedApp() {
    jest.spyOn(console, "error").mockImplementation(() => undefined);
    const projects = [buildProject([[1, 2]])];
    const app = await renderApp({ url: "/project/project-1?view=table", projects });
    const session = app.stores.projects.sessions.get("project-1");
    jest.spyOn(numberFormatting, "formatNumber").mockImplementation(() => {
      throw new RangeError("Injected render error");
    });
    act(() => {
      editContent(session, (content) => ({ ...content, xAxis: { title: "Edited", scale: "log" } }));
      app.stores.preferences.state.decimals = 2;
    });
    await advanceTime(0);
    return app;
  }

  afterEach(() => {
    jest.mocked(console.error).mockRestore();
    jest.mocked(numberFormatting.formatNumber).mockRestore();
  });

  it("saves the open project at once", async () => {
    const { readSavedProject } = await renderCrashedApp();

    expect(screen.getByText(/Your work is saved/)).toBeOnTheScreen();
    expect((await readSavedProject()).content.xAxis.title).toBe("Edited");
  });

  it("is logged", async () => {
    const { device } = await renderCrashedApp();

    expect(device.crashReporting.logText).toContain("Render error");
  });

  it("leads back to the project list", async () => {
    const app = await renderCrashedApp();
    await press("Back to projects");

    expect(app.router.getPathname()).toBe("/");
    expect(screen.getByRole("button", { name: /^Actions for/ })).toBeOnTheScreen();
  });
});
