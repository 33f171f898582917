import { findModel, getModel, MODEL_FAMILIES, MODELS, searchModels } from "@/fitting/catalog";

function searchIds(query: string): string[] {
  return searchModels(query).flatMap(({ models }) => models.map(({ id }) => id));
}

it("has 216 models in eight families", () => {
  expect(MODEL_FAMILIES.map(({ models }) => models.length)).toEqual([
    27, 29, 29, 25, 19, 21, 24, 42,
  ]);
});

it("gives every model its own id", () => {
  expect(new Set(MODELS.map(({ id }) => id)).size).toBe(MODELS.length);
});

it("requires two more points than parameters", () => {
  expect(getModel("gaussian").minPoints).toBe(5);
});

it("finds no model for an unknown id", () => {
  expect(findModel("unknown")).toBeUndefined();
});

it("names an unknown id in the error of getModel", () => {
  expect(() => getModel("unknown")).toThrow('"unknown"');
});

it.each([
  ["an alias", "langmuir", "michaelis-menten"],
  ["words in any order", "offset GAUSSIAN", "gaussian-offset"],
  ["a name without its accent", "toth", "toth"],
  ["a name with a typographic apostrophe", "Hooke’s", "proportional"],
  ["a hyphenated name typed with a space", "half life", "exponential"],
])("searches by %s", (_description, query, expectedId) => {
  expect(searchIds(query)).toContain(expectedId);
});

it("returns every model for a blank query", () => {
  expect(searchIds("  ")).toHaveLength(MODELS.length);
});

it("drops the families without a match", () => {
  expect(searchModels("lennard").map(({ id }) => id)).toEqual(["specialized"]);
});
