import type { FileUpload, RemoteFile, SyncStore } from "@/services/cloud/types";

export function buildUpload(id: string, overrides: Partial<FileUpload> = {}): FileUpload {
  return {
    id,
    isNew: true,
    name: "Run 3.json",
    mimeType: "application/json",
    label: { kind: "project", key: "project-1", imageId: "image-1" },
    bytes: Uint8Array.of(1, 2, 3),
    ...overrides,
  };
}

export async function createFile(
  store: SyncStore,
  overrides: Partial<FileUpload> = {},
): Promise<RemoteFile> {
  return store.upload(buildUpload(await store.reserveId(), overrides));
}

/** Returns every byte value, in a pattern that does not repeat at a chunk boundary. */
export function createBytes(byteCount: number): Uint8Array {
  return new Uint8Array(byteCount).map((_, index) => index % 257);
}

export async function isContentEqual(store: SyncStore, fileId: string, expectedBytes: Uint8Array) {
  return Buffer.from(await store.download(fileId)).equals(expectedBytes);
}
