import * as specialFunctions from "@/fitting/formula/specialFunctions";

it.each([
  ["erf", 1e-10, 1.1283791670955126e-10],
  ["erf", -0.5, -0.5204998778130465],
  ["erf", 1.99, 0.995111413199617],
  ["erf", 2.01, 0.9955248493552482],
  ["erf", -4, -0.9999999845827421],
  ["erfc", -2.5, 1.999593047982555],
  ["erfc", 1.9, 0.007209570764742531],
  ["erfc", 2, 0.004677734981047266],
  ["erfc", 3.5, 7.430983723414129e-7],
  ["erfc", 10, 2.0884875837625446e-45],
  ["erfc", 25, 8.300172571196523e-274],
  ["lnerfc", 100, -10005.177585122665],
  ["lgamma", 0.5, 0.5723649429247],
  ["lgamma", 7.3, 7.147892523022249],
  ["lgamma", 1000, 5905.220423209181],
  ["softplus", 1000, 1000.0],
  ["softplus", -40, 4.248354255291589e-18],
] as const)("computes %s(%d) to 12 digits", (name, z, expected) => {
  expect(specialFunctions[name](z) / expected).toBeCloseTo(1, 12);
});
