/** Random strings like those around an axis: numbers in every notation, multipliers and words. */
import { ALPHABET, OTHER_SYMBOL, SUPERSCRIPT_DIGITS } from "@/detection/glyphs/alphabet";

import type { Random } from "./random";

/** Zero is frequent, as it is in tick labels. */
const DIGITS = "00001123455678923467895";
/** Without the letters that many fonts draw like a digit or a sign: l, I, O, x and X. */
const LETTERS = "aaabcdeeefghiikmnnoopqrrssttuuvwyzABCDEFGHJKLMNPQRSTUVWYZ";
const SUFFIXES = "kkKKMMBGTmmbshdpnµπ°";

function createString(random: Random, characters: string, minLength: number, maxLength: number) {
  const length = random.getInteger(minLength, maxLength);
  return Array.from({ length }, () => random.pickItem(characters)).join("");
}

function createSign(random: Random): string {
  return random.getBoolean(0.3) ? "-" : "";
}

function createDecimal(random: Random): string {
  const whole = createString(random, DIGITS, 1, random.getBoolean(0.8) ? 1 : 3);
  return whole + random.pickItem("...,") + createString(random, DIGITS, 1, 3);
}

function createInteger(random: Random): string {
  return createString(random, DIGITS, 1, random.getBoolean(0.8) ? 3 : 5);
}

function createPlainNumber(random: Random): string {
  return random.getBoolean(0.5) ? createDecimal(random) : createInteger(random);
}

function createGroupedNumber(random: Random): string {
  const group = random.pickItem(",,,. ") + createString(random, `000000${DIGITS}`, 3, 3);
  return createString(random, DIGITS, 1, 2) + group;
}

function createPower(random: Random): string {
  const exponent = createString(random, SUPERSCRIPT_DIGITS, 1, random.getBoolean(0.7) ? 1 : 2);
  const base = random.getBoolean(0.93) ? "10" : random.pickItem("2e");
  return base + (random.getBoolean(0.45) ? "⁻" : "") + exponent;
}

function createScaledPower(random: Random): string {
  const mantissa = random.pickItem(["", "", random.pickItem(DIGITS), createDecimal(random)]);
  return mantissa + random.pickItem(["×", "×", "×", "x", "x ", "·"]) + createPower(random);
}

function createExponential(random: Random): string {
  const mantissa = random.pickItem(["1", "1", random.pickItem(DIGITS), createDecimal(random)]);
  const sign = random.pickItem(["", "", "-", "-", "+"]);
  const exponent = random.pickItem(["", "", "", "0", "1"]) + random.getInteger(0, 9);
  return mantissa + random.pickItem("eeeE") + sign + exponent;
}

function createNonNumber(random: Random): string {
  const word = createString(random, LETTERS, 2, 5);
  return random.pickItem([
    word,
    word,
    `(${createString(random, LETTERS, 1, 2)})`,
    createInteger(random) + random.pickItem(SUFFIXES),
    createPlainNumber(random) + random.pickItem(SUFFIXES),
    random.pickItem("$€£QTHAC<>") + createInteger(random),
    createString(random, DIGITS, 1, 2) + random.pickItem(":/") + createString(random, DIGITS, 2, 2),
  ]);
}

export function createSampleText(random: Random): string {
  const choice = random.getUniform(0, 1);
  if (choice < 0.4) return createSign(random) + createPlainNumber(random);
  if (choice < 0.45) return createSign(random) + createGroupedNumber(random);
  if (choice < 0.48) return `${createSign(random)}${createPlainNumber(random)}%`;
  if (choice < 0.65) return createPower(random);
  if (choice < 0.73) return createScaledPower(random);
  if (choice < 0.86) return random.pickItem(["", "", "", "", "-", "+"]) + createExponential(random);
  return createNonNumber(random);
}

/** Returns `text` in the symbols of `ALPHABET`, as the network is to read it. */
export function transcribeText(text: string): string {
  return [...text.replace(/ /g, "").replace(/E/g, "e").replace(/[x·]/g, "×")]
    .map((symbol) => (ALPHABET.includes(symbol) ? symbol : OTHER_SYMBOL))
    .join("");
}
