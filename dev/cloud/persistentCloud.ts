import type { Services } from "@/services/services";

import { createMemoryCloud, type MemoryCloud, type StoredFile } from "../../test/fakes/memoryCloud";

const STORAGE_KEY = "devCloud";

interface SavedCloud {
  isSignedIn: boolean;
  sequenceNumber: number;
  files: Omit<StoredFile, "bytes">[];
}

function getContentPath(fileId: string): string {
  return `dev-drive/${fileId}`;
}

/** Returns the in-memory cloud, and the function that saves it so that it outlasts a reload. */
export async function openPersistentCloud({ keyValueStorage, files }: Services) {
  const cloud: MemoryCloud = createMemoryCloud();
  const { drive } = cloud;
  const saved: SavedCloud | null = JSON.parse(
    (await keyValueStorage.getItem(STORAGE_KEY)) ?? "null",
  );
  cloud.isSignedIn = saved?.isSignedIn ?? false;
  drive.sequenceNumber = saved?.sequenceNumber ?? 0;
  for (const file of saved?.files ?? []) {
    drive.files.set(file.id, { ...file, bytes: await files.readFile(getContentPath(file.id)) });
  }
  const savedFiles = new WeakSet(drive.files.values());

  async function saveCloud(): Promise<void> {
    const storedFiles = [...drive.files.values()];
    for (const file of storedFiles.filter((storedFile) => !savedFiles.has(storedFile))) {
      await files.writeFile(getContentPath(file.id), file.bytes);
      savedFiles.add(file);
    }
    const { isSignedIn } = cloud;
    const fileList = storedFiles.map((file) => ({ ...file, bytes: undefined }));
    await keyValueStorage.setItem(
      STORAGE_KEY,
      JSON.stringify({ isSignedIn, sequenceNumber: drive.sequenceNumber, files: fileList }),
    );
  }

  return { cloud, saveCloud };
}
