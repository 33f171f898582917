import { runSimulation } from "./simulation/runSimulation";

/** In these runs an edit outlives a deletion that removes its image. */
const DELETED_IMAGE_SEEDS = [720, 982, 4257];
const SEEDS = [...Array.from({ length: 37 }, (_, index) => index + 1), ...DELETED_IMAGE_SEEDS];

it.each(SEEDS)(
  "converges on three faulty devices and loses no edit, with seed %i",
  async (seed) => {
    await expect(runSimulation(seed)).resolves.toBeDefined();
  },
);

it("repeats a run exactly from its seed", async () => {
  expect(await runSimulation(7)).toEqual(await runSimulation(7));
});
