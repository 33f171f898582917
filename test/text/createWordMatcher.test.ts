import { createWordMatcher } from "@/text/createWordMatcher";

it.each([
  ["TOTH", "Tóth isotherm"],
  ["hookes", "Hooke’s law"],
  ["menten michaelis", "Michaelis–Menten"],
  ["michaelis-menten", "Michaelis–Menten"],
  [" ", "Any text"],
])("matches the query %p in %p", (query, text) => {
  expect(createWordMatcher(query)(text)).toBe(true);
});

it("requires every word of the query", () => {
  expect(createWordMatcher("yeast decay")("Yeast growth")).toBe(false);
});
