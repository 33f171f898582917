import { Directory, File, Paths } from "expo-file-system";

/**
 * The app's own files. A `path` is relative to the documents directory, whose location changes
 * between app updates on iOS. A temporary file is one that a picker or the image processor made.
 */
export interface FileStorage {
  getUri(path: string): string;
  hasFile(path: string): boolean;
  listFileNames(directoryPath: string): string[];
  readFile(path: string): Promise<Uint8Array>;
  /** Replaces the file whole, or not at all. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile(path: string): void;
  readTemporaryFile(uri: string): Promise<Uint8Array>;
  moveTemporaryFile(uri: string, path: string): Promise<void>;
  deleteTemporaryFile(uri: string): void;
}

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function deleteIfPresent(file: File): void {
  if (file.exists) file.delete();
}

async function moveIntoStorage(source: File, path: string): Promise<void> {
  const target = getFile(path);
  target.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(target, { overwrite: true });
}

export const deviceFileStorage: FileStorage = {
  getUri: (path) => getFile(path).uri,
  hasFile: (path) => getFile(path).exists,
  listFileNames(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  readFile: (path) => getFile(path).bytes(),
  async writeFile(path, bytes) {
    // `File.write` is not atomic, but a move is.
    const partialFile = new File(Paths.cache, `${encodeURIComponent(getFile(path).name)}.partial`);
    partialFile.create({ overwrite: true });
    partialFile.write(bytes);
    await moveIntoStorage(partialFile, path);
  },
  deleteFile: (path) => deleteIfPresent(getFile(path)),
  readTemporaryFile: (uri) => new File(uri).bytes(),
  moveTemporaryFile: (uri, path) => moveIntoStorage(new File(uri), path),
  deleteTemporaryFile(uri) {
    // Android can return a URI that belongs to another app's storage.
    if (uri.startsWith(Paths.cache.uri)) deleteIfPresent(new File(uri));
  },
};
