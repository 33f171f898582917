export type DecimalSeparator = "." | ",";

/** Space, no-break space, thin space, narrow no-break space and both apostrophes. */
const NEUTRAL_GROUP_SEPARATORS = " \u00A0\u2009\u202F'\u2019";
const EXPONENT = String.raw`(?:[eE][+-]?\d+)?`;

const UNGROUPED_PATTERNS: Record<DecimalSeparator, RegExp> = {
  ".": new RegExp(String.raw`^[+-]?(?:\d+(?:\.\d*)?|\.\d+)${EXPONENT}$`),
  ",": new RegExp(String.raw`^[+-]?(?:\d+(?:,\d*)?|,\d+)${EXPONENT}$`),
};

/** A first group without a leading zero, then groups of three that share one separator. */
function createDigitGroups(groupSeparator: string): string {
  return String.raw`[1-9]\d{0,2}([${groupSeparator}${NEUTRAL_GROUP_SEPARATORS}])\d{3}(?:\1\d{3})*`;
}

const INDIAN_DIGIT_GROUPS = String.raw`[1-9]\d?(?:,\d{2})+,\d{3}`;

const GROUPED_PATTERNS: Record<DecimalSeparator, RegExp> = {
  ".": new RegExp(
    String.raw`^[+-]?(?:${createDigitGroups(",")}|${INDIAN_DIGIT_GROUPS})(?:\.\d*)?$`,
  ),
  ",": new RegExp(String.raw`^[+-]?${createDigitGroups(".")}(?:,\d*)?$`),
};

const GROUP_SEPARATOR_PATTERNS: Record<DecimalSeparator, RegExp> = {
  ".": /[^\d.+-]/g,
  ",": /[^\d,+-]/g,
};

/** The minus sign, and the hyphens and dashes that typesetting and autocorrection put in its place. */
const MINUS_PATTERN = /[\u2212\u2010-\u2013]/g;
/** The signs, separators and digits that Chinese and Japanese keyboards type. */
const FULL_WIDTH_PATTERN = /[\uFF0B-\uFF19]/g;
const FULL_WIDTH_OFFSET = 0xfee0;
const SUPERSCRIPT_DIGITS = "⁰¹²³⁴⁵⁶⁷⁸⁹";
const SUPERSCRIPT_EXPONENT_PATTERN = /[⁺⁻]?[⁰¹²³⁴⁵⁶⁷⁸⁹]+$/;
/** Captures the sign, the optional mantissa and the exponent of "1.5×10^-3" or "10^(-3)". */
const POWER_OF_TEN_PATTERN = /^([+-]?)(?:([\d.,]+) ?[×xX*·⋅] ?)?10\^(?:([+-]?\d+)|\(([+-]?\d+)\))$/;

/** No number is longer, and the bound keeps the cost of rejecting long text constant. */
const MAX_TEXT_LENGTH = 400;

function convertFullWidth(character: string): string {
  return String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET);
}

function convertSuperscript(superscript: string): string {
  const characters = [...superscript].map((character) => {
    if (character === "⁻") return "-";
    return character === "⁺" ? "+" : SUPERSCRIPT_DIGITS.indexOf(character);
  });
  return `^${characters.join("")}`;
}

/** Rewrites typeset characters and powers of ten in the notation that `Number` reads. */
function normalizeNotation(text: string): string {
  const asciiText = text
    .replace(FULL_WIDTH_PATTERN, convertFullWidth)
    .replace(MINUS_PATTERN, "-")
    .replace(SUPERSCRIPT_EXPONENT_PATTERN, convertSuperscript);
  const match = POWER_OF_TEN_PATTERN.exec(asciiText);
  if (!match) return asciiText;
  const [, sign, mantissa = "1", exponent, parenthesizedExponent] = match;
  return `${sign}${mantissa}e${exponent ?? parenthesizedExponent}`;
}

function convertUngrouped(text: string, decimalSeparator: DecimalSeparator): number | null {
  const value = Number(decimalSeparator === "," ? text.replace(",", ".") : text);
  if (!Number.isFinite(value)) return null;
  if (value !== 0) return value;
  const hasUnderflowed = /^[^eE]*[1-9]/.test(text);
  return hasUnderflowed ? null : 0;
}

/**
 * Reads the whole of `text`, which has no surrounding spaces, as a finite number. Returns null for
 * anything else, including digit groups of the wrong length and magnitudes that a double lacks.
 */
export function parseDecimal(text: string, decimalSeparator: DecimalSeparator): number | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const ungroupedPattern = UNGROUPED_PATTERNS[decimalSeparator];
  if (ungroupedPattern.test(text)) return convertUngrouped(text, decimalSeparator);
  const normalizedText = normalizeNotation(text);
  if (ungroupedPattern.test(normalizedText)) {
    return convertUngrouped(normalizedText, decimalSeparator);
  }
  if (!GROUPED_PATTERNS[decimalSeparator].test(normalizedText)) return null;
  const ungroupedText = normalizedText.replace(GROUP_SEPARATOR_PATTERNS[decimalSeparator], "");
  return convertUngrouped(ungroupedText, decimalSeparator);
}
