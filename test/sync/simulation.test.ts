import { runSimulation } from "./simulation/runSimulation";

/** In these runs an edit outlives a deletion that trashed the last copy of its image. */
const TRASHED_IMAGE_SEEDS = [982, 4257];
const SEEDS = [...Array.from({ length: 38 }, (_, index) => index + 1), ...TRASHED_IMAGE_SEEDS];

it.each(SEEDS)(
  "converges on three faulty devices and loses no edit, with seed %i",
  async (seed) => {
    await expect(runSimulation(seed)).resolves.toBeDefined();
  },
);

it("repeats a run exactly from its seed", async () => {
  expect(await runSimulation(7)).toEqual(await runSimulation(7));
});
