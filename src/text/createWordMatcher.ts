/** Drops case, accents and apostrophes, so that "toth" finds "Tóth" and "hookes" finds "Hooke's". */
function normalizeText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f'’]/g, "")
    .toLowerCase();
}

/** Returns a predicate for the texts that contain every word of `query`. */
export function createWordMatcher(query: string): (text: string) => boolean {
  const words = normalizeText(query).split(/[\s\-–]+/);
  return (text) => {
    const normalizedText = normalizeText(text);
    return words.every((word) => normalizedText.includes(word));
  };
}
