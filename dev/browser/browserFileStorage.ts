import type { FileStorage } from "@/services/fileStorage";

const STORE_NAME = "files";

function awaitRequest<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

async function fetchBytes(uri: string): Promise<Uint8Array> {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}

/** Files that survive a reload: kept in IndexedDB, and served from object URLs. */
export async function openBrowserFileStorage(): Promise<FileStorage> {
  const openRequest = indexedDB.open("unplot-files");
  openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(STORE_NAME);
  const database = await awaitRequest(openRequest);
  const getStore = () => database.transaction(STORE_NAME, "readwrite").objectStore(STORE_NAME);

  const uriByPath = new Map<string, string>();
  for (const path of await awaitRequest(getStore().getAllKeys())) {
    uriByPath.set(String(path), URL.createObjectURL(await awaitRequest(getStore().get(path))));
  }
  const getUri = (path: string) => uriByPath.get(path) ?? "blob:missing";

  async function writeFile(path: string, bytes: Uint8Array): Promise<void> {
    const blob = new Blob([new Uint8Array(bytes)]);
    await awaitRequest(getStore().put(blob, path));
    uriByPath.set(path, URL.createObjectURL(blob));
  }

  return {
    getUri,
    hasFile: (path) => uriByPath.has(path),
    listFileNames: (directoryPath) =>
      [...uriByPath.keys()]
        .filter((path) => path.startsWith(`${directoryPath}/`))
        .map((path) => path.slice(directoryPath.length + 1)),
    readFile: (path) => fetchBytes(getUri(path)),
    writeFile,
    deleteFile(path) {
      uriByPath.delete(path);
      getStore().delete(path);
    },
    readTemporaryFile: fetchBytes,
    moveTemporaryFile: async (uri, path) => writeFile(path, await fetchBytes(uri)),
    deleteTemporaryFile: (uri) => URL.revokeObjectURL(uri),
  };
}
