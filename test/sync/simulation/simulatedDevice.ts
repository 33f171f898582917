import type { ProjectServices } from "@/projects/projectStore";
import type { ProjectSession } from "@/projects/session";

import { createMemoryFileStorage } from "../../fakes/memoryFileStorage";
import { interceptStatements, openSqliteConnection } from "../../fakes/sqliteConnection";
import { launchSyncApp, type SyncApp } from "../support/syncApp";
import type { Scheduler } from "./scheduler";

const MAX_CLOCK_SKEW = 1000;
const SQL_PAUSE_PROBABILITY = 0.1;
/** Pauses are frequent here, where an edit can race with the replacement of the open project. */
const COMMIT_PAUSE_PROBABILITY = 0.5;
const DISK_FAULT_PROBABILITY = 0.005;

export interface SimulationState {
  readonly scheduler: Scheduler;
  /** False once the run is over and the devices are left to converge. */
  hasFaults: boolean;
  time: number;
  idCount: number;
}

/** One launch of the app. */
export interface Process {
  readonly app: SyncApp;
  /** Lets other operations run. Never resolves once the process is killed. */
  pause(): Promise<void>;
  kill(): Promise<void>;
  isSyncing: boolean;
  openSession: ProjectSession | null;
}

export function createSimulatedDevice(simulation: SimulationState) {
  const { scheduler } = simulation;
  const connection = openSqliteConnection();
  const files = createMemoryFileStorage();
  const clockSkew = scheduler.getIndex(2 * MAX_CLOCK_SKEW) - MAX_CLOCK_SKEW;

  async function launch(): Promise<Process> {
    let status: "launching" | "running" | "killed" = "launching";

    async function pause(): Promise<void> {
      if (simulation.hasFaults) await scheduler.waitForTurn();
      if (status === "killed") await new Promise(() => undefined);
    }

    async function prepareStatement(sql: string): Promise<void> {
      if (status === "launching") return;
      const probability = sql === "COMMIT" ? COMMIT_PAUSE_PROBABILITY : SQL_PAUSE_PROBABILITY;
      if (scheduler.hasChance(probability)) await pause();
      const isWrite = /^\s*(INSERT|DELETE)/.test(sql);
      if (simulation.hasFaults && isWrite && scheduler.hasChance(DISK_FAULT_PROBABILITY)) {
        throw new Error("Injected disk fault");
      }
    }

    const services: ProjectServices = {
      openDatabase: async () => interceptStatements(connection, prepareStatement),
      keyValueStorage: { getItem: async () => null, setItem: async () => undefined },
      files,
      images: {
        async renderImage() {
          files.bytesByUri.set("file:///cache/thumbnail", new Uint8Array());
          return { uri: "file:///cache/thumbnail", width: 1, height: 1 };
        },
        openStripReader: () => Promise.reject(new Error("Sync does not read pixels")),
      },
      generateId: () => `id${++simulation.idCount}`,
      getTime: () => simulation.time + clockSkew,
    };
    const app = await launchSyncApp(services);
    status = "running";

    async function kill(): Promise<void> {
      status = "killed";
      app.projects.sessions.forEach((session) => clearTimeout(session.saveTimer));
      // SQLite discards the open transaction, if there is one.
      await connection.execute("ROLLBACK").catch(() => undefined);
    }

    return { app, pause, kill, isSyncing: false, openSession: null };
  }

  return { files, launch, close: connection.close };
}
