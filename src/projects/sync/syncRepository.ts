/** Reads and writes the sync tables. Call these functions inside `Database.runTransaction`. */
import type { ProjectVersion } from "@/projects/sync/versions";
import type { SqlConnection } from "@/services/sqlite";

/** What sync knows of one project. It outlives the project, as the record of its deletion. */
export interface SyncRecord {
  readonly projectId: string;
  /** The local revision that `version` describes, or null if the project is deleted. */
  readonly revision: number | null;
  readonly version: ProjectVersion;
  /** Stored before the file is created, so that a create whose response was lost is found. */
  readonly remoteFileId: string | null;
  /** The revision of that file which was last merged or uploaded. */
  readonly remoteRevision: string | null;
  /** True if `remoteRevision` holds `version`. */
  readonly isUploaded: boolean;
  /** True if the project has no image, or its image is both on the device and remote. */
  readonly isImageSynced: boolean;
}

type RecordRow = Omit<SyncRecord, "version" | "isUploaded" | "isImageSynced"> & {
  versionJson: string;
  isUploaded: number;
  isImageSynced: number;
};

export async function readSyncRecords(connection: SqlConnection): Promise<SyncRecord[]> {
  const rows = await connection.getRows<RecordRow>(
    `SELECT project_id AS projectId, revision, version_json AS versionJson,
       remote_file_id AS remoteFileId, remote_revision AS remoteRevision,
       is_uploaded AS isUploaded, is_image_synced AS isImageSynced
     FROM sync_projects`,
  );
  return rows.map(({ versionJson, isUploaded, isImageSynced, ...columns }) => ({
    ...columns,
    version: JSON.parse(versionJson),
    isUploaded: isUploaded === 1,
    isImageSynced: isImageSynced === 1,
  }));
}

export function writeSyncRecord(connection: SqlConnection, record: SyncRecord): Promise<void> {
  return connection.run("INSERT OR REPLACE INTO sync_projects VALUES (?, ?, ?, ?, ?, ?, ?)", [
    record.projectId,
    record.revision,
    JSON.stringify(record.version),
    record.remoteFileId,
    record.remoteRevision,
    Number(record.isUploaded),
    Number(record.isImageSynced),
  ]);
}

/** Returns null if the project does not exist. */
export async function readProjectRevision(
  connection: SqlConnection,
  projectId: string,
): Promise<number | null> {
  const [row] = await connection.getRows<{ revision: number }>(
    "SELECT revision FROM projects WHERE id = ?",
    [projectId],
  );
  return row?.revision ?? null;
}

export async function readImageFileId(
  connection: SqlConnection,
  imageId: string,
): Promise<string | null> {
  const [row] = await connection.getRows<{ fileId: string }>(
    "SELECT remote_file_id AS fileId FROM sync_images WHERE image_id = ?",
    [imageId],
  );
  return row?.fileId ?? null;
}

export function writeImageFileId(
  connection: SqlConnection,
  imageId: string,
  fileId: string,
): Promise<void> {
  return connection.run("INSERT OR REPLACE INTO sync_images VALUES (?, ?)", [imageId, fileId]);
}

/** Forgets the remote files of any other account. Versions do not depend on the account. */
export async function writeAccountId(connection: SqlConnection, accountId: string): Promise<void> {
  const [row] = await connection.getRows<{ accountId: string }>(
    "SELECT account_id AS accountId FROM sync_account",
  );
  if (row?.accountId === accountId) return;
  await connection.execute(
    `UPDATE sync_projects
       SET remote_file_id = NULL, remote_revision = NULL, is_uploaded = 0, is_image_synced = 0;
     DELETE FROM sync_images;
     DELETE FROM sync_account`,
  );
  await connection.run("INSERT INTO sync_account VALUES (?)", [accountId]);
}
