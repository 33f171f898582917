/** Estimates the width of text in Inter. SVG text cannot be measured before it is drawn. */

const DIGIT_WIDTH_EM = 0.62;
/** The first matching class gives a character's width in em. */
const CHARACTER_CLASSES: readonly (readonly [RegExp, number])[] = [
  [/[ .,:;()ijlft]/, 0.32],
  [/[⁰¹²³⁴⁵⁶⁷⁸⁹⁻]/, 0.44],
  [/[mwMW…\u2E80-\uFFFF]/, 0.96],
  [/[a-z]/, 0.57],
  [/[A-Z]/, 0.7],
];
const ELLIPSIS = "…";

function getCharacterWidth(character: string): number {
  return CHARACTER_CLASSES.find(([pattern]) => pattern.test(character))?.[1] ?? DIGIT_WIDTH_EM;
}

export function estimateTextWidth(text: string, fontSize: number): number {
  return [...text].reduce((width, character) => width + getCharacterWidth(character) * fontSize, 0);
}

/** Shortens `text` to `maxWidth` with an ellipsis, keeping at least its first character. */
export function truncateText(text: string, maxWidth: number, fontSize: number): string {
  if (estimateTextWidth(text, fontSize) <= maxWidth) return text;
  let width = estimateTextWidth(ELLIPSIS, fontSize);
  let keptText = "";
  for (const character of text) {
    width += getCharacterWidth(character) * fontSize;
    if (width > maxWidth && keptText !== "") break;
    keptText += character;
  }
  return keptText.trimEnd() + ELLIPSIS;
}
