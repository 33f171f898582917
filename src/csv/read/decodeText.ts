import { assertByteCount, CsvRefusalError } from "@/csv/read/refusal";
import type { Task } from "@/tasks/task";

/** On the phone `TextDecoder` is JavaScript, so a large file is decoded in steps. */
const CHUNK_BYTE_COUNT = 65_536;
const CARRIAGE_RETURN = 0x0d;
const LINE_FEED = 0x0a;
/** ZIP (xlsx, ods, Numbers) and OLE (xls). */
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];

function decodeChunk(decoder: TextDecoder, chunk: Uint8Array, isLast: boolean): string {
  try {
    return decoder.decode(chunk, { stream: !isLast });
  } catch {
    throw new CsvRefusalError("notUtf8");
  }
}

/** Returns the file's text without a BOM and with "\n" line ends, or throws `CsvRefusalError`. */
export function* decodeText(bytes: Uint8Array): Task<string> {
  assertByteCount(bytes.length);
  const isWorkbook = WORKBOOK_SIGNATURES.some((signature) =>
    signature.every((byte, index) => bytes[index] === byte),
  );
  if (isWorkbook) throw new CsvRefusalError("workbook");
  // ASCII text in UTF-16 without a BOM is valid UTF-8, with a NUL in every second byte.
  if (bytes[0] === 0 || bytes[1] === 0) throw new CsvRefusalError("notUtf8");

  const decoder = new TextDecoder("utf-8", { fatal: true });
  const chunks: string[] = [];
  let start = 0;
  while (start < bytes.length) {
    let end = start + CHUNK_BYTE_COUNT;
    if (bytes[end - 1] === CARRIAGE_RETURN && bytes[end] === LINE_FEED) end++;
    const chunk = decodeChunk(decoder, bytes.subarray(start, end), end >= bytes.length);
    chunks.push(chunk.includes("\r") ? chunk.replace(/\r\n?/g, "\n") : chunk);
    start = end;
    yield Math.min(1, start / bytes.length);
  }
  return chunks.join("");
}
