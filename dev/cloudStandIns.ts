import type { Services } from "@/services/services";

import { createMemoryCloud } from "../test/fakes/memoryCloud";
import { createMemoryCrashReporting } from "../test/fakes/memoryCrashReporting";
import type { DevControls } from "./devControls";

export async function addCloudStandIns(
  services: Services,
  _controls: DevControls,
): Promise<Services> {
  return {
    ...services,
    cloud: createMemoryCloud(),
    crashReporting: createMemoryCrashReporting(),
    subscribeToReconnect: () => () => {},
  };
}
