import { renderHook } from "@testing-library/react-native";
import { Appearance } from "react-native";

import { useTheme } from "@/ui/theme";

const MIN_TEXT_CONTRAST = 4.5;
const SURFACES = ["background", "card", "inputBackground"];

/** Each text colour with the backgrounds that it is used on. */
const BACKGROUNDS_BY_TEXT_COLOR = {
  text: [...SURFACES, "raisedBackground", "accentTint", "canvasBackground"],
  secondaryText: [...SURFACES, "accentTint", "canvasBackground"],
  accent: [...SURFACES, "accentTint"],
  xAxis: SURFACES,
  yAxis: SURFACES,
  success: SURFACES,
  warning: [...SURFACES, "warningTint"],
  error: [...SURFACES, "errorTint"],
  onAccent: ["accent", "error", "xAxis", "yAxis"],
};

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((digits) => parseInt(digits, 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const ratio = (getLuminance(firstColor) + 0.05) / (getLuminance(secondColor) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

it.each(["light", "dark"])("gives all text WCAG AA contrast in the %s theme", (colorScheme) => {
  jest.spyOn(Appearance, "getColorScheme").mockReturnValue(colorScheme);
  const theme = renderHook(useTheme).result.current;

  const failingPairs = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(
    ([textColor, backgrounds]) =>
      backgrounds
        .filter(
          (background) => getContrast(theme[textColor], theme[background]) < MIN_TEXT_CONTRAST,
        )
        .map((background) => `${textColor} on ${background}`),
  );

  expect(theme.isDark).toBe(colorScheme === "dark");
  expect(failingPairs).toEqual([]);
});
