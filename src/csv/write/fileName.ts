/** Each character takes up to 4 bytes, and file systems allow 255 in a name. */
const MAX_STEM_LENGTH = 60;
/** Path separators, characters that Windows or a file URI reserves, controls and direction marks. */
const UNSAFE_PATTERN =
  /[\s/\\:*?"<>|#%\u0000-\u001F\u007F\u200E\u200F\u202A-\u202E\u2066-\u2069]+/g;
const WINDOWS_DEVICE_PATTERN = /^(?:con|prn|aux|nul|com\d|lpt\d)(?:\.|$)/i;

function cleanPart(text: string, maxLength: number): string {
  const characters = [...text.replace(UNSAFE_PATTERN, " ").replace(/^[. ]+/, "")];
  return characters
    .slice(0, maxLength)
    .join("")
    .replace(/[. ]+$/, "");
}

/** Returns a name that every file system accepts, such as "Yeast growth - Wild type.csv". */
export function createCsvFileName(projectName: string, detail = ""): string {
  const cleanDetail = cleanPart(detail, MAX_STEM_LENGTH / 2);
  const suffix = cleanDetail && ` - ${cleanDetail}`;
  const name = cleanPart(projectName, MAX_STEM_LENGTH - [...suffix].length) || "Data";
  return `${WINDOWS_DEVICE_PATTERN.test(name) ? "_" : ""}${name}${suffix}.csv`;
}
