import assert from "node:assert/strict";

import { getImagePath } from "@/projects/storage/imageFiles";
import { countPendingChanges } from "@/sync/projectSyncState";

import {
  createMemoryDrive,
  createMemorySyncStore,
  type MemoryDrive,
} from "../../fakes/memoryCloud";
import { listProjectFiles } from "../../fakes/otherDevice";
import { getPointIds } from "../support/syncApp";
import { createFaultyStore, type FaultyNetwork } from "./faultyStore";
import { createScheduler } from "./scheduler";
import { createSimulatedDevice, type Process, type SimulationState } from "./simulatedDevice";
import {
  createNewProject,
  deleteRandomProject,
  editOpenProject,
  forgetUnsavedEdits,
  getImageBytes,
  switchProject,
  type UserContext,
} from "./userActions";

const DEVICE_COUNT = 3;
const STEP_COUNT = 600;
const MAX_ROUND_COUNT = 6;
const ACCOUNT_ID = "account";

/** The probability of each action at one step. The remaining steps resume a waiting operation. */
const USER_ACTIONS = [
  { probability: 0.004, run: createNewProject },
  { probability: 0.06, run: editOpenProject },
  { probability: 0.01, run: switchProject },
  { probability: 0.004, run: deleteRandomProject },
];
const SYNC_PROBABILITY = 0.15;
const RESTART_PROBABILITY = 0.006;

export interface SimulationCounts {
  editCount: number;
  conflictCopyCount: number;
  deletedEditCount: number;
  restartCount: number;
}

async function syncWithFaults(process: Process, network: FaultyNetwork): Promise<void> {
  process.isSyncing = true;
  await process.app.sync(createFaultyStore(network, process.pause), ACCOUNT_ID).catch(ignoreFault);
  process.isSyncing = false;
}

function ignoreFault(error: Error): void {
  if (!error.message.startsWith("Injected")) throw error;
}

/** Syncs each device in turn, without faults, until a whole round changes nothing. */
async function syncUntilIdle(processes: readonly Process[], drive: MemoryDrive): Promise<void> {
  const remote = createMemorySyncStore(drive, async (operation) => operation());
  for (let round = 0; round < MAX_ROUND_COUNT; round++) {
    const sequenceNumber = drive.sequenceNumber;
    const problems = [];
    for (const { app } of processes)
      problems.push(...(await app.sync(remote, ACCOUNT_ID)).problems);
    if (drive.sequenceNumber === sequenceNumber) return assert.deepEqual(problems, []);
  }
  assert.fail(`The devices still upload after ${MAX_ROUND_COUNT} rounds`);
}

async function checkConvergence(processes: readonly Process[], drive: MemoryDrive) {
  const expectedProjects = await processes[0].app.readAllProjects();
  for (const { app, openSession } of processes) {
    assert.deepEqual(await app.readAllProjects(), expectedProjects);
    assert.equal(countPendingChanges(app.projects.state.summaries, app.journal.state.records), 0);
    for (const image of expectedProjects.flatMap((project) => project.image ?? [])) {
      const bytes = await app.projects.services.files.readFile(getImagePath(image));
      assert.deepEqual(bytes, getImageBytes(image));
    }
    if (openSession && !openSession.state.isDeleted) {
      const { project } = openSession.state;
      assert.deepEqual(getPointIds(project), getPointIds(await app.readSavedProject(project.id)));
    }
  }
  const keys = listProjectFiles(drive).map(({ label }) => label.key);
  assert.equal(new Set(keys).size, keys.length, "A project has two files");
  return expectedProjects;
}

/** Throws if the devices do not converge, or if an edit is lost. */
export async function runSimulation(seed: number): Promise<SimulationCounts> {
  const scheduler = createScheduler(seed);
  const simulation: SimulationState = { scheduler, hasFaults: true, time: 1_000_000, idCount: 0 };
  const network: FaultyNetwork = { scheduler, drive: createMemoryDrive(), listings: [] };
  const devices = Array.from({ length: DEVICE_COUNT }, () => createSimulatedDevice(simulation));
  const processes: Process[] = [];
  for (const device of devices) processes.push(await device.launch());
  const edits = { requiredPointIds: new Set<number>(), deletedPointIds: new Set<number>() };
  let restartCount = 0;

  for (let step = 0; step < STEP_COUNT; step++) {
    simulation.time += scheduler.getIndex(3);
    const deviceIndex = scheduler.getIndex(DEVICE_COUNT);
    const context: UserContext = { simulation, process: processes[deviceIndex], ...edits };
    const action = USER_ACTIONS.find(({ probability }) => scheduler.hasChance(probability));
    const runAction = step === 0 ? createNewProject : action?.run;
    if (runAction) {
      void runAction(context).catch(ignoreFault);
    } else if (scheduler.hasChance(RESTART_PROBABILITY)) {
      forgetUnsavedEdits(context);
      await context.process.kill();
      processes[deviceIndex] = await devices[deviceIndex].launch();
      restartCount++;
    } else if (!context.process.isSyncing && scheduler.hasChance(SYNC_PROBABILITY)) {
      void syncWithFaults(context.process, network);
    } else {
      scheduler.resumeRandomStep();
    }
    await scheduler.flushPromises();
    // Saves happen at the simulation's steps only, and never on a real timer.
    for (const { app } of processes) {
      app.projects.sessions.forEach((session) => clearTimeout(session.saveTimer));
    }
  }

  simulation.hasFaults = false;
  while (scheduler.hasWaitingStep()) {
    scheduler.resumeRandomStep();
    await scheduler.flushPromises();
  }
  await syncUntilIdle(processes, network.drive);
  // A new device has to find everything in the Drive alone.
  devices.push(createSimulatedDevice(simulation));
  processes.push(await devices[DEVICE_COUNT].launch());
  await syncUntilIdle(processes.slice(-1), network.drive);

  const projects = await checkConvergence(processes, network.drive);
  const survivingPointIds = new Set(projects.flatMap(getPointIds));
  const lostPointIds = [...edits.requiredPointIds].filter(
    (pointId) => !survivingPointIds.has(pointId) && !edits.deletedPointIds.has(pointId),
  );
  assert.deepEqual(lostPointIds, [], "Edits were lost");
  devices.forEach((device) => device.close());
  return {
    editCount: edits.requiredPointIds.size,
    conflictCopyCount: projects.filter(({ name }) => name.endsWith("(conflict)")).length,
    deletedEditCount: edits.deletedPointIds.size,
    restartCount,
  };
}
