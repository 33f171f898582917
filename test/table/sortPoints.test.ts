import { createPoint } from "@/projects/content";
import { getSortOrder, sortPoints } from "@/table/sortPoints";
import { runTaskSync } from "@/tasks/task";

/** Shuffled, with many equal x, and long enough to be sorted in several runs. */
const points = Array.from({ length: 5000 }, (_, id) =>
  createPoint({ id, x: ((id * 7919) % 101) - 50, y: 0 }),
);

it.each([
  ["ascending", 1],
  ["descending", -1],
] as const)("sorts in %s order, keeping the order of equal x", (order, direction) => {
  const expectedPoints = [...points].sort((first, second) => direction * (first.x - second.x));

  expect(runTaskSync(sortPoints(points, order))).toEqual(expectedPoints);
});

it.each(["ascending", "descending"] as const)("recognizes the %s order", (order) => {
  expect(getSortOrder(runTaskSync(sortPoints(points, order)))).toBe(order);
});

it("returns its argument when no point moves", () => {
  const sortedPoints = runTaskSync(sortPoints(points, "ascending"));

  expect(runTaskSync(sortPoints(sortedPoints, "ascending"))).toBe(sortedPoints);
});
