import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import * as ExpoImagePicker from "expo-image-picker";
import { shareAsync } from "expo-sharing";
import { AppState, Platform } from "react-native";

import { createDeviceServices } from "@/services/deviceServices";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-crypto", () => ({ randomUUID: () => "generated-id" }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-sqlite", () => ({}));
jest.mock("expo-image-picker", () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: "png", JPEG: "jpeg" },
}));

const services = createDeviceServices();

afterEach(() => services.sharing.deleteSharedFiles());

function createCacheFile(fileName, text) {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(text);
  return file;
}

describe("files", () => {
  const { files } = services;

  it("replaces a file in a directory that it creates", async () => {
    await files.writeFile("logs/first.bin", new Uint8Array([1]));
    await files.writeFile("logs/first.bin", new Uint8Array([2, 3]));

    expect([...(await files.readFile("logs/first.bin"))]).toEqual([2, 3]);
  });

  it("moves a temporary file into the documents directory", async () => {
    const { uri } = createCacheFile("rendered.png", "bytes");

    await files.moveTemporaryFile(uri, "images/stored.png");

    expect(files.listFileNames("images")).toEqual(["stored.png"]);
    expect(new File(uri).exists).toBe(false);
  });

  it("never deletes a temporary file outside its own cache", async () => {
    await files.writeFile("kept.bin", new Uint8Array([1]));

    files.deleteTemporaryFile(files.getUri("kept.bin"));

    expect(files.hasFile("kept.bin")).toBe(true);
  });
});

it("measures a picked document itself, as the picker's size can be 0", async () => {
  const { uri } = createCacheFile("picked", "x,y\n");
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: "data.csv", size: 0 }] });

  expect(await services.documentPicker.pickDocument()).toMatchObject({
    fileName: "data.csv",
    byteCount: 4,
  });
});

it("shares a written file with its name and both type identifiers", async () => {
  await services.sharing.shareTextFile({ fileName: "run.csv", mimeType: "text/csv", text: "x,y" });

  const [uri, options] = shareAsync.mock.calls[0];
  expect([new File(uri).name, await new File(uri).text()]).toEqual(["run.csv", "x,y"]);
  expect(options).toMatchObject({
    mimeType: "text/csv",
    UTI: "public.comma-separated-values-text",
  });
});

it("escapes the characters of a shared file's name that Android rejects in a URI", async () => {
  const fileName = "Yield-[g]-10^3.csv";

  await services.sharing.shareTextFile({ fileName, mimeType: "text/csv", text: "x,y" });

  expect(shareAsync.mock.lastCall[0]).toMatch(/\/Yield-%5Bg%5D-10%5E3\.csv$/);
});

describe("imagePicker", () => {
  const { imagePicker } = services;

  it("treats limited photo access as granted", async () => {
    const response = { granted: true, accessPrivileges: "limited" };
    ExpoImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue(response);

    expect(await imagePicker.requestPermission("gallery")).toBe(true);
  });

  it("returns null for a cancelled camera", async () => {
    ExpoImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await imagePicker.pickImage("camera")).toBeNull();
  });

  it("holds a photo back on iOS until the camera has closed", async () => {
    jest.useFakeTimers();
    ExpoImagePicker.launchCameraAsync.mockResolvedValue({ assets: [{ uri: "file:///photo" }] });
    const onPick = jest.fn();

    void imagePicker.pickImage("camera").then(onPick);

    await jest.advanceTimersByTimeAsync(100);
    expect(onPick).toHaveBeenCalledTimes(Platform.OS === "ios" ? 0 : 1);
    await jest.runAllTimersAsync();
    expect(onPick).toHaveBeenCalledTimes(1);
    jest.useRealTimers();
  });

  it("returns null when the pending result is an error", async () => {
    ExpoImagePicker.getPendingResultAsync.mockResolvedValue({ code: "E_FAILED", message: "" });

    expect(await imagePicker.recoverPendingImage()).toBeNull();
  });
});

describe("images", () => {
  /** Tracks the size through each operation, and counts the native objects that are still held. */
  function mockManipulator(sourceSize) {
    const native = { heldCount: 0, resizedWidths: [] };
    const trackObject = (object) => {
      native.heldCount++;
      return { ...object, release: () => native.heldCount-- };
    };
    ImageManipulator.manipulate.mockImplementation((source) => {
      let { width, height } = typeof source === "string" ? sourceSize : source;
      const setSize = (size) => ({ width, height } = size);
      const saveAsync = async () => ({ uri: "file:///cache/output", width, height });
      return trackObject({
        rotate: () => setSize({ width: height, height: width }),
        crop: setSize,
        resize: (size) => native.resizedWidths.push(setSize(size).width),
        renderAsync: async () => trackObject({ width, height, saveAsync }),
      });
    });
    return native;
  }

  const renderImage = (options) =>
    services.images.renderImage("file:///source", { maxSide: 4096, format: "jpeg", ...options });

  it.each([
    [{ width: 4000, height: 6000 }, {}, { width: 2731, height: 4096 }],
    [{ width: 800, height: 600 }, {}, { width: 800, height: 600 }],
    [
      { width: 800, height: 600 },
      { rotation: 90, crop: { left: 0.5, top: 0, right: 1, bottom: 0.25 } },
      { width: 150, height: 400 },
    ],
  ])("renders %j with %j at %j", async (sourceSize, options, expectedSize) => {
    mockManipulator(sourceSize);

    expect(await renderImage(options)).toMatchObject(expectedSize);
  });

  it("scales down by halves on Android, which keeps thin lines", async () => {
    const native = mockManipulator({ width: 4000, height: 3000 });

    await renderImage({ maxSide: 600 });

    expect(native.resizedWidths).toEqual(
      Platform.select({ ios: [600], android: [2000, 1000, 600] }),
    );
  });

  it("releases every native bitmap", async () => {
    const native = mockManipulator({ width: 6000, height: 4000 });

    await renderImage();

    expect(native.heldCount).toBe(0);
  });
});

it("counts an inactive app as out of the foreground", () => {
  const addListener = jest.spyOn(AppState, "addEventListener");
  const listener = jest.fn();
  services.subscribeToForeground(listener);

  addListener.mock.calls.at(-1)[1]("inactive");

  expect(listener).toHaveBeenCalledWith(false);
});
