import type { FileStorage } from "@/services/fileStorage";

const DOCUMENTS_URI = "file:///documents/";

export interface MemoryFileStorage extends FileStorage {
  /** Stored and temporary files, by URI. */
  readonly bytesByUri: Map<string, Uint8Array>;
}

export function createMemoryFileStorage(): MemoryFileStorage {
  const bytesByUri = new Map<string, Uint8Array>();
  const getUri = (path: string) => DOCUMENTS_URI + path;

  async function readBytes(uri: string): Promise<Uint8Array> {
    const bytes = bytesByUri.get(uri);
    if (!bytes) throw new Error(`No file exists at ${uri}`);
    return bytes;
  }

  return {
    bytesByUri,
    getUri,
    hasFile: (path) => bytesByUri.has(getUri(path)),
    listFileNames(directoryPath) {
      const prefix = `${getUri(directoryPath)}/`;
      return [...bytesByUri.keys()]
        .filter((uri) => uri.startsWith(prefix))
        .map((uri) => uri.slice(prefix.length));
    },
    readFile: (path) => readBytes(getUri(path)),
    writeFile: async (path, bytes) => void bytesByUri.set(getUri(path), bytes),
    deleteFile: (path) => void bytesByUri.delete(getUri(path)),
    readTemporaryFile: readBytes,
    async moveTemporaryFile(uri, path) {
      bytesByUri.set(getUri(path), await readBytes(uri));
      bytesByUri.delete(uri);
    },
    deleteTemporaryFile: (uri) => void bytesByUri.delete(uri),
  };
}
