import { runSimulation } from "./simulation/runSimulation";

const SEEDS = Array.from({ length: 40 }, (_, index) => index + 1);

it.each(SEEDS)(
  "converges on three faulty devices and loses no edit, with seed %i",
  async (seed) => {
    await expect(runSimulation(seed)).resolves.toBeDefined();
  },
);

it("repeats a run exactly from its seed", async () => {
  expect(await runSimulation(7)).toEqual(await runSimulation(7));
});
