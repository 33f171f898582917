/**
 * The statements at index N upgrade a database from version N to N + 1 (`PRAGMA user_version`).
 * A released entry never changes; append a new one.
 *
 * Measured values are stored in JSON text or blobs and never bound as numbers, because expo-sqlite
 * on Android clamps a bound magnitude above 2^63.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE projects (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    data_kind TEXT NOT NULL,
    point_count INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    revision INTEGER NOT NULL,
    image_id TEXT,
    image_format TEXT,
    preview_json TEXT NOT NULL,
    details_json TEXT NOT NULL
  );
  CREATE TABLE point_chunks (
    project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
    series_id TEXT NOT NULL,
    chunk_index INTEGER NOT NULL,
    numbers BLOB NOT NULL,
    labels_json TEXT NOT NULL,
    PRIMARY KEY (project_id, series_id, chunk_index)
  );
  CREATE TABLE fits (
    project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
    series_id TEXT NOT NULL,
    model_id TEXT NOT NULL,
    fit_json TEXT NOT NULL,
    PRIMARY KEY (project_id, series_id, model_id)
  );
  CREATE TABLE sync_projects (
    project_id TEXT PRIMARY KEY NOT NULL,
    revision INTEGER,
    version_json TEXT NOT NULL,
    remote_file_id TEXT,
    remote_revision TEXT,
    is_uploaded INTEGER NOT NULL,
    is_image_synced INTEGER NOT NULL
  );
  CREATE TABLE sync_images (
    image_id TEXT PRIMARY KEY NOT NULL,
    remote_file_id TEXT NOT NULL
  );
  CREATE TABLE sync_account (
    account_id TEXT NOT NULL
  );
  `,
];
