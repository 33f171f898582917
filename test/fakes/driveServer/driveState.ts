export interface ServerRequest {
  readonly method: string;
  readonly url: URL;
  readonly headers: Record<string, string | string[]>;
  readonly body: Buffer;
}

export interface ServerResponse {
  readonly status: number;
  readonly headers?: Record<string, string>;
  /** An object is sent as JSON. */
  readonly body?: object | Buffer | string;
}

export interface ServerFile {
  id: string;
  name: string;
  mimeType: string;
  parents: string[];
  appProperties: Record<string, string>;
  createdTime: string;
  trashed: boolean;
  headRevisionId?: string;
  size?: string;
  content?: Buffer;
}

export function createDriveState() {
  return {
    files: new Map<string, ServerFile>(),
    reservedIds: new Set<string>(),
    uploadSessions: new Map<string, { fileId?: string; metadata: object; received: Buffer }>(),
    sequenceNumber: 0,
    /** The most files on a page, whatever the request asks for. */
    maxPageSize: 1000,
    hasEmptyFirstPage: false,
    /** Files that a listing does not show yet. */
    unlistedIds: new Set<string>(),
    /** The most bytes that one request of a resumable upload stores. */
    maxChunkSize: Infinity,
  };
}

export type DriveState = ReturnType<typeof createDriveState>;

export function createErrorResponse(status: number, reason: string, message = reason) {
  return { status, body: { error: { code: status, message, errors: [{ reason, message }] } } };
}

/** Returns only the fields that the request names. */
export function selectFields(file: ServerFile, fields: string | null): object {
  return Object.fromEntries((fields ?? "id,name").split(",").map((field) => [field, file[field]]));
}
