import { createVersion } from "@/projects/sync/versions";
import type { Project } from "@/projects/types";
import { readProjectFile } from "@/sync/format/readProjectFile";
import { writeProjectFile } from "@/sync/format/writeProjectFile";
import { runTaskSync } from "@/tasks/task";

import { listStoredFiles, type MemoryDrive, type StoredFile } from "./memoryCloud";

export function listProjectFiles(drive: MemoryDrive): StoredFile[] {
  return listStoredFiles(drive).filter(({ label }) => label.kind === "project");
}

export function replaceFileContent(drive: MemoryDrive, file: StoredFile, bytes: Uint8Array): void {
  const revision = `revision-${++drive.sequenceNumber}`;
  drive.files.set(file.id, { ...file, revision, byteCount: bytes.length, bytes });
}

/** Applies `edit` to every project in `drive`, as another device would. */
export function editOnOtherDevice(drive: MemoryDrive, edit: (project: Project) => Project): void {
  for (const file of listProjectFiles(drive)) {
    const { projectId, version, project } = runTaskSync(readProjectFile(file.bytes));
    if (!project) continue;
    const updatedAt = Date.now();
    const editId = { writerId: "other-device", counter: ++drive.sequenceNumber };
    const editedFile = {
      projectId,
      version: createVersion(version, editId, updatedAt),
      project: { ...edit(project), updatedAt },
    };
    replaceFileContent(drive, file, runTaskSync(writeProjectFile(editedFile)));
  }
}
