import type { ImageSource } from "@/services/imagePicker";
import type { Services } from "@/services/services";

import type { DevControls } from "./devControls";

/** Returns `services` with the permission and storage faults that `controls` switches on. */
export function addForcedStates(services: Services, { forcedStates }: DevControls): Services {
  const { imagePicker, files } = services;

  function isDenied(source: ImageSource) {
    return source === "camera" ? forcedStates.cameraDenied : forcedStates.galleryDenied;
  }

  function checkDiskSpace(): void {
    if (forcedStates.diskFull) throw new Error("The disk is full (forced state diskFull)");
  }

  async function checkDatabase(sql: string): Promise<void> {
    if (forcedStates.databaseStalled) await new Promise(() => undefined);
    if (forcedStates.databaseBroken) throw new Error("I/O error (forced state databaseBroken)");
    if (/^\s*(INSERT|UPDATE|DELETE)/i.test(sql)) checkDiskSpace();
  }

  return {
    ...services,
    imagePicker: {
      ...imagePicker,
      requestPermission: async (source) =>
        !isDenied(source) && imagePicker.requestPermission(source),
      hasPermission: async (source) => !isDenied(source) && imagePicker.hasPermission(source),
      async pickImage(source) {
        if (source === "camera" && forcedStates.cameraMissing) {
          throw new Error("No camera is available (forced state cameraMissing)");
        }
        return imagePicker.pickImage(source);
      },
    },
    files: {
      ...files,
      async writeFile(path, bytes) {
        checkDiskSpace();
        await files.writeFile(path, bytes);
      },
      async moveTemporaryFile(uri, path) {
        checkDiskSpace();
        await files.moveTemporaryFile(uri, path);
      },
    },
    async openDatabase() {
      const connection = await services.openDatabase();
      return {
        execute: connection.execute,
        run: (sql, parameters) => checkDatabase(sql).then(() => connection.run(sql, parameters)),
        getRows: (sql, parameters) =>
          checkDatabase(sql).then(() => connection.getRows(sql, parameters)),
      };
    },
  };
}
