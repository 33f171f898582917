import { CloudError } from "@/services/cloud/cloudError";
import type { RemoteFile, SyncStore } from "@/services/cloud/types";

import { createMemorySyncStore, type MemoryDrive } from "../../fakes/memoryCloud";
import type { Scheduler } from "./scheduler";

const FAULT_PROBABILITY = 0.02;
const STALE_LISTING_PROBABILITY = 0.3;
const ERROR_KINDS = ["unreachable", "signInRequired", "storageFull", "rateLimited"] as const;

export interface FaultyNetwork {
  readonly scheduler: Scheduler;
  readonly drive: MemoryDrive;
  /** Every listing so far, which a later request may receive again. */
  readonly listings: RemoteFile[][];
}

/**
 * A request can fail before it takes effect, lose its response, or time out and take effect later.
 * A listing can be an old one, and can lack files. `pause` lets other operations run.
 */
export function createFaultyStore(network: FaultyNetwork, pause: () => Promise<void>): SyncStore {
  const { scheduler, drive, listings } = network;

  function injectFault(): void {
    if (!scheduler.hasChance(FAULT_PROBABILITY)) return;
    throw new CloudError(scheduler.pickItem(ERROR_KINDS), "Injected fault");
  }

  const store = createMemorySyncStore(drive, async (operation) => {
    await pause();
    injectFault();
    if (scheduler.hasChance(FAULT_PROBABILITY)) {
      scheduler
        .waitForTurn()
        .then(operation)
        .catch(() => undefined);
      throw new CloudError("unreachable", "Injected timeout of a request that is still in flight");
    }
    const result = operation();
    await pause();
    injectFault();
    return result;
  });

  return {
    ...store,
    async list() {
      const listing = await store.list();
      listings.push(listing);
      if (!scheduler.hasChance(STALE_LISTING_PROBABILITY)) return listing;
      return scheduler.pickItem(listings).filter(() => scheduler.hasChance(0.8));
    },
  };
}
