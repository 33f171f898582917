/** Usage: npm run simulate-sync -- SEED_COUNT [FIRST_SEED] */
import { runSimulation, type SimulationCounts } from "../test/sync/simulation/runSimulation";

const PROGRESS_INTERVAL = 500;

async function simulateSeeds(seedCount: number, firstSeed: number): Promise<void> {
  const totals = { editCount: 0, conflictCopyCount: 0, deletedEditCount: 0, restartCount: 0 };
  let failureCount = 0;
  for (let seed = firstSeed; seed < firstSeed + seedCount; seed++) {
    try {
      const counts = await runSimulation(seed);
      for (const key of Object.keys(totals) as (keyof SimulationCounts)[]) {
        totals[key] += counts[key];
      }
    } catch (error) {
      failureCount++;
      console.error(`Seed ${seed} failed: ${error}`);
    }
    if (seed % PROGRESS_INTERVAL === 0) console.log(`Seed ${seed}, ${failureCount} failures`);
  }
  console.log({ seedCount, failureCount, ...totals });
  process.exitCode = failureCount === 0 ? 0 : 1;
}

const [seedCount = 100, firstSeed = 1] = process.argv.slice(2).map(Number);
void simulateSeeds(seedCount, firstSeed);
