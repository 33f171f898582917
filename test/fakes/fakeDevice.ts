import { randomUUID } from "node:crypto";

import type { ImageSource, PickedImage } from "@/services/imagePicker";
import type { Services } from "@/services/services";
import type { SharedTextFile } from "@/services/sharing";

import { createFakeImageProcessor } from "./fakeImageProcessor";
import { createMemoryCloud } from "./memoryCloud";
import { createMemoryCrashReporting } from "./memoryCrashReporting";
import { createMemoryFileStorage } from "./memoryFileStorage";
import { openSqliteConnection } from "./sqliteConnection";

/**
 * A phone for tests: `services` for the app, and controls and records for the test. Its storage
 * outlives the app, so mounting the app on the same device again is a restart.
 */
export function createFakeDevice(connection = openSqliteConnection()) {
  const files = createMemoryFileStorage();
  const storedItems = new Map<string, string>();
  const foregroundListeners = new Set<(isForeground: boolean) => void>();
  const reconnectListeners = new Set<() => void>();

  const device = {
    connection,
    files,
    storedItems,
    cloud: createMemoryCloud(),
    crashReporting: createMemoryCrashReporting(),
    permissions: { gallery: true, camera: true } as Record<ImageSource, boolean>,
    decimalSeparator: "." as "." | ",",
    /** What the next picker returns; null cancels it. */
    nextImageBytes: null as Uint8Array | null,
    nextDocument: null as { fileName: string; bytes: Uint8Array } | null,
    pendingImage: null as PickedImage | null,
    sharedFiles: [] as SharedTextFile[],
    clipboardText: "",
    hapticCount: 0,
    systemSettingsOpenCount: 0,
    setForeground(isForeground: boolean) {
      foregroundListeners.forEach((listener) => listener(isForeground));
    },
    setOnline(isOnline: boolean) {
      device.cloud.fault = isOnline ? null : "offline";
      if (isOnline) reconnectListeners.forEach((listener) => listener());
    },
  };

  const services: Services = {
    openDatabase: async () => connection,
    keyValueStorage: {
      getItem: async (key) => storedItems.get(key) ?? null,
      setItem: async (key, value) => void storedItems.set(key, value),
    },
    files,
    images: createFakeImageProcessor(files),
    imagePicker: {
      requestPermission: async (source) => device.permissions[source],
      hasPermission: async (source) => device.permissions[source],
      async pickImage() {
        if (!device.nextImageBytes) return null;
        const uri = `file:///cache/${randomUUID()}.png`;
        files.bytesByUri.set(uri, device.nextImageBytes);
        return { uri, fileName: "chart.png", mimeType: "image/png" };
      },
      recoverPendingImage: async () => device.pendingImage,
    },
    documentPicker: {
      async pickDocument() {
        if (!device.nextDocument) return null;
        const { fileName, bytes } = device.nextDocument;
        return { fileName, byteCount: bytes.length, readBytes: async () => bytes, discard() {} };
      },
    },
    sharing: {
      shareTextFile: async (file) => void device.sharedFiles.push(file),
      deleteSharedFiles() {},
    },
    haptics: {
      playImpact: () => void device.hapticCount++,
      playTick: () => void device.hapticCount++,
    },
    cloud: device.cloud,
    crashReporting: device.crashReporting,
    appVersion: "1.0.0",
    copyText: async (text) => void (device.clipboardText = text),
    subscribeToForeground(listener) {
      foregroundListeners.add(listener);
      return () => foregroundListeners.delete(listener);
    },
    subscribeToReconnect(listener) {
      reconnectListeners.add(listener);
      return () => reconnectListeners.delete(listener);
    },
    openSystemSettings: async () => void device.systemSettingsOpenCount++,
    getDecimalSeparator: () => device.decimalSeparator,
    generateId: randomUUID,
    getTime: () => Date.now(),
  };

  return Object.assign(device, { services });
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
