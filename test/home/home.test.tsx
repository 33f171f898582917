import { act, screen } from "@testing-library/react-native";

import { createFakeDevice } from "../fakes/fakeDevice";
import { createBlankPng } from "../fakes/fakeImageProcessor";
import { buildProject, buildSampleProject } from "../support/projects";
import { advanceTime, press, renderApp, typeText } from "../support/renderApp";

describe("Projects", () => {
  const projects = [
    buildSampleProject(3),
    buildProject([[1, 2]], { id: "csv", name: "Café sales" }),
  ];

  it("shows the empty state with three import buttons (acceptance check 1)", async () => {
    await renderApp();

    expect(await screen.findByText("No projects yet")).toBeOnTheScreen();
    expect(screen.getAllByRole("button", { name: /^(Gallery|Camera|CSV)/ })).toHaveLength(3);
  });

  it("shows the name, type, count and edited time of a project", async () => {
    await renderApp({ projects });

    const row = await screen.findByRole("button", { name: /^Yeast growth/ });

    expect(row).toHaveTextContent(/Scatter · 3 points.*Just now/);
  });

  it("searches names without regard to case or accents", async () => {
    await renderApp({ projects });

    await typeText("Search", "CAFE");

    expect(screen.getByText("Café sales")).toBeOnTheScreen();
    expect(screen.queryByText(/^Yeast growth/)).toBeNull();
  });

  it("renames a project", async () => {
    const app = await renderApp({ projects });

    await press("Actions for Café sales");
    await press("Rename");
    await typeText("Name", "Tea sales");
    await press("Save");

    expect((await app.readSavedProject("csv")).name).toBe("Tea sales");
  });

  it("refuses a blank name", async () => {
    await renderApp({ projects });
    await press("Actions for Café sales");
    await press("Rename");

    await typeText("Name", " ");

    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  });

  it("duplicates a project", async () => {
    await renderApp({ projects });

    await press("Actions for Café sales");
    await press("Duplicate");

    expect(await screen.findByText("Café sales copy")).toBeOnTheScreen();
  });

  it("deletes a project only after confirmation", async () => {
    const app = await renderApp({ projects });

    await press("Actions for Café sales");
    await press("Delete");
    expect(await app.readSavedProject("csv")).not.toBeNull();
    await press("Delete project");

    expect(await app.readSavedProject("csv")).toBeNull();
  });

  it("warns that a deletion also reaches the other devices of an account", async () => {
    const { stores } = await renderApp({ projects: [buildSampleProject()] });
    stores.preferences.state.accountEmail = "user@example.com";

    await press(/^Actions for/);
    await press("Delete");

    expect(screen.getByText(/here and on your other devices/)).toBeOnTheScreen();
  });

  it("explains a link to a deleted project", async () => {
    await renderApp({ url: "/project/deleted" });

    expect(await screen.findByText("Project not found")).toBeOnTheScreen();
  });
});

describe("Import", () => {
  async function renderWithPicture(imageBytes = createBlankPng(400, 300)) {
    const device = createFakeDevice();
    device.nextImageBytes = imageBytes;
    return renderApp({ device });
  }

  it.each([
    ["camera", /^Camera/, /needs the camera/],
    ["gallery", /^Gallery/, /needs your photos/],
  ])(
    "explains a denied %s permission and links to the settings (acceptance check 2)",
    async (source, name, message) => {
      const { device } = await renderApp();
      device.permissions[source] = false;

      await press(name);
      await press("Open settings");

      expect(screen.getByText(message)).toBeOnTheScreen();
      expect(device.systemSettingsOpenCount).toBe(1);
    },
  );

  it("removes the explanation when the user returns with the permission", async () => {
    const { device } = await renderApp();
    device.permissions.camera = false;
    await press(/^Camera/);

    device.permissions.camera = true;
    act(() => device.setForeground(true));
    await advanceTime(0);

    expect(screen.queryByText(/needs the camera/)).toBeNull();
  });

  it("explains an unreadable picture", async () => {
    await renderWithPicture(new Uint8Array([1, 2, 3]));

    await press(/^Gallery/);

    expect(await screen.findByText("Couldn’t read this picture")).toBeOnTheScreen();
  });

  it("keeps its own copy of the picture and none of the picker's", async () => {
    const { device } = await renderWithPicture();

    await press(/^Gallery/);
    await press("Next");
    await press(/^Scatter/);

    expect([...device.files.bytesByUri.keys()]).toEqual([
      expect.stringMatching(/documents\/images\/[\w-]+\.png$/),
      expect.stringMatching(/documents\/images\/[\w-]+\.thumbnail\.png$/),
    ]);
  });

  it("stores the second photo after Retake", async () => {
    const { device, stores } = await renderWithPicture();
    await press(/^Camera/);
    device.nextImageBytes = createBlankPng(60, 40);

    await press("Retake");
    await press("Next");

    expect(stores.imports.state.draft.image).toMatchObject({ width: 60, height: 40 });
  });

  it("keeps the picture in Review when its file cannot be written", async () => {
    const { device } = await renderWithPicture();
    await press(/^Gallery/);
    device.files.moveTemporaryFile = () => Promise.reject(new Error("ENOSPC"));

    await press("Next");

    expect(await screen.findByText(/Couldn’t save the picture/)).toBeOnTheScreen();
  });

  it("creates no project on a full disk, and says so", async () => {
    const { device, stores } = await renderWithPicture();
    await press(/^Gallery/);
    await press("Next");

    device.connection.isDiskFull = true;
    await press(/^Scatter/);

    expect(await screen.findByText(/Couldn’t save the project/)).toBeOnTheScreen();
    expect(stores.projects.state.summaries).toEqual([]);
  });

  it("resumes with a photo that was taken while Android had closed the app", async () => {
    const device = createFakeDevice();
    device.files.bytesByUri.set("file:///cache/photo.png", createBlankPng(40, 30));
    device.pendingImage = { uri: "file:///cache/photo.png", fileName: null, mimeType: "image/png" };

    await renderApp({ device });

    expect(await screen.findByRole("button", { name: "Retake" })).toBeOnTheScreen();
  });
});
