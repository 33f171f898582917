export const SUPERSCRIPT_DIGITS = "⁰¹²³⁴⁵⁶⁷⁸⁹";

/** Stands for any letter or symbol that is not part of a number. */
export const OTHER_SYMBOL = "?";

/** The output class of a frame that lies between two glyphs. */
export const BLANK_CLASS = 0;

/** The symbol of each output class of the network. `e` includes `E`, and `×` includes `x`. */
export const ALPHABET = `_0123456789${SUPERSCRIPT_DIGITS}.,-⁻+e×%${OTHER_SYMBOL}`;
