import { sortItems } from "@/tasks/sortItems";
import { runTaskSync } from "@/tasks/task";

const compareKeys = (first: { key: number }, second: { key: number }) => first.key - second.key;

describe("sortItems", () => {
  it.each([0, 1, 1024, 1025, 20_000])("sorts %i items as the stable Array.sort does", (length) => {
    const items = Array.from({ length }, (_, index) => ({ index, key: (index * 7919) % 101 }));

    expect(runTaskSync(sortItems(items, compareKeys))).toEqual([...items].sort(compareKeys));
  });

  it("keeps the order of sorted items", () => {
    const items = Array.from({ length: 5000 }, (_, key) => ({ key }));

    expect(runTaskSync(sortItems(items, compareKeys))).toEqual(items);
  });
});
