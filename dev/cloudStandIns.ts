import { Platform } from "react-native";
import { subscribe } from "valtio";
import { subscribeKey } from "valtio/utils";

import { limitProjectName } from "@/projects/descriptions";
import type { Cloud } from "@/services/cloud/types";
import type { Services } from "@/services/services";

import type { CloudFault } from "../test/fakes/memoryCloud";
import { createMemoryCrashReporting } from "../test/fakes/memoryCrashReporting";
import { editOnOtherDevice, listProjectFiles, replaceFileContent } from "../test/fakes/otherDevice";
import { openPersistentCloud } from "./cloud/persistentCloud";
import type { DevControls } from "./devControls";

function getFault({ forcedStates }: DevControls): CloudFault | null {
  if (forcedStates.offline) return "offline";
  if (forcedStates.driveUnauthorized) return "401";
  return forcedStates.driveForbidden ? "403" : null;
}

/** Returns the in-memory Drive with its test login, whose faults and events `controls` sets. */
async function createCloudStandIn(services: Services, controls: DevControls): Promise<Cloud> {
  const { cloud, saveCloud } = await openPersistentCloud(services);
  const applyFault = () => void (cloud.fault = getFault(controls));
  applyFault();
  subscribe(controls.forcedStates, applyFault, true);

  controls.actions["Edit projects on another device"] = () => {
    editOnOtherDevice(cloud.drive, (project) => ({
      ...project,
      name: limitProjectName(project.name, " v2"),
    }));
    return saveCloud();
  };
  controls.actions["Damage a file in Drive"] = () => {
    const [file] = listProjectFiles(cloud.drive);
    if (file) replaceFileContent(cloud.drive, file, file.bytes.slice(0, 20));
    return saveCloud();
  };

  return {
    getAccount: cloud.getAccount,
    signIn() {
      // A new sign-in cures status 401.
      controls.forcedStates.driveUnauthorized = false;
      return cloud.signIn().finally(saveCloud);
    },
    signOut: () => cloud.signOut().finally(saveCloud),
    openStore(signal) {
      const store = cloud.openStore(signal);
      return {
        ...store,
        upload: (upload) => store.upload(upload).finally(saveCloud),
        trash: (fileId) => store.trash(fileId).finally(saveCloud),
      };
    },
  };
}

/** A browser has no synchronous files and no `ErrorUtils`. This log lasts until a reload. */
function createBrowserCrashReporting(controls: DevControls): Services["crashReporting"] {
  const crashReporting = createMemoryCrashReporting();
  addEventListener("error", ({ error }) => crashReporting.emitUncaughtError(error, "exception"));
  addEventListener("unhandledrejection", ({ reason }) =>
    crashReporting.emitUncaughtError(reason, "rejection"),
  );
  controls.actions["Log an uncaught error"] = () =>
    crashReporting.emitUncaughtError(new Error("Raised by the dev panel"), "exception");
  return crashReporting;
}

/** A build that has a Google client id keeps the real Drive. */
export async function addCloudStandIns(
  services: Services,
  controls: DevControls,
): Promise<Services> {
  const crashReporting =
    Platform.OS === "web" ? createBrowserCrashReporting(controls) : services.crashReporting;
  if (services.cloud) return { ...services, crashReporting };
  return {
    ...services,
    crashReporting,
    cloud: await createCloudStandIn(services, controls),
    subscribeToReconnect: (listener) =>
      subscribeKey(controls.forcedStates, "offline", (isOffline) => {
        if (!isOffline) listener();
      }),
  };
}
