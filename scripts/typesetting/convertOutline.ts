const COORDINATE_COUNTS: Partial<Record<string, number>> = { M: 2, L: 2, C: 6 };

/**
 * Converts a glyph outline with absolute coordinates and its y axis pointing up to relative SVG
 * path data at `scale`, so that glyphs can be joined into one path. A fill closes each subpath.
 */
export function convertOutline(outline: string, scale: number): string {
  let current = [0, 0];
  const commands = [...outline.replaceAll("Z", "").matchAll(/([A-Za-z])([^A-Za-z]*)/g)];
  return commands
    .map(([, command, argumentText]) => {
      const coordinates = [...argumentText.matchAll(/-?[\d.]+/g)].map(([text], index) =>
        Math.round(Number(text) * (index % 2 === 0 ? scale : -scale)),
      );
      if (coordinates.length !== COORDINATE_COUNTS[command]) {
        throw new Error(`Unsupported path command "${command}${argumentText}"`);
      }
      const offsets = coordinates.map((coordinate, index) => coordinate - current[index % 2]);
      current = coordinates.slice(-2);
      return command.toLowerCase() + offsets.join(" ");
    })
    .join("");
}
