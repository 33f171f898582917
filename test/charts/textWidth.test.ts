import { estimateTextWidth, truncateText } from "@/charts/textWidth";

describe("truncateText", () => {
  it("keeps a text that fits", () => {
    expect(truncateText("Control", 100, 13)).toBe("Control");
  });

  it.each(["High dose, twice a day", "高用量を一日二回投与した群"])(
    "shortens %s to the width",
    (text) => {
      const truncatedText = truncateText(text, 80, 13);

      expect(truncatedText).toMatch(/.…$/);
      expect(estimateTextWidth(truncatedText, 13)).toBeLessThanOrEqual(80);
    },
  );
});
