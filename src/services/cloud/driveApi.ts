import { z } from "zod";

import { CloudError, isCloudError } from "@/services/cloud/cloudError";
import { encodeParameters, requireBody, type SendRequest } from "@/services/cloud/http";

export interface DriveApi {
  readonly apiUrl: string;
  readonly uploadUrl: string;
  /** Sends no access token, and resolves with any status. */
  readonly sendRequest: SendRequest;
  /** Sends the access token, refreshes it once on status 401, and rejects on an error status. */
  readonly sendAuthorizedRequest: SendRequest;
  generateId(): string;
}

export const JSON_HEADERS = { "Content-Type": "application/json; charset=UTF-8" };
export const FILE_FIELDS = "id,name,headRevisionId,size,createdTime,trashed,appProperties";

const MAX_PAGE_SIZE = 1000;

export const driveFileSchema = z.object({
  id: z.string(),
  name: z.string(),
  headRevisionId: z.string().default(""),
  size: z.coerce.number().default(0),
  createdTime: z.string(),
  trashed: z.boolean(),
  appProperties: z.record(z.string(), z.string()).default({}),
});

export type DriveFile = z.infer<typeof driveFileSchema>;

const pageSchema = z.object({
  files: z.array(driveFileSchema).default([]),
  nextPageToken: z.string().optional(),
});

export function getFileUrl(baseUrl: string, fileId: string): string {
  return `${baseUrl}/files/${encodeURIComponent(fileId)}`;
}

async function fetchPage(api: DriveApi, filter: string, pageToken: string | undefined) {
  const query = encodeParameters({
    q: filter,
    spaces: "drive",
    pageSize: String(MAX_PAGE_SIZE),
    fields: `nextPageToken,files(${FILE_FIELDS})`,
    ...(pageToken ? { pageToken } : {}),
  });
  const url = `${api.apiUrl}/files?${query}`;
  try {
    return requireBody(await api.sendAuthorizedRequest({ method: "GET", url }), pageSchema);
  } catch (error) {
    if (!pageToken || !isCloudError(error, "refused")) throw error;
    // Drive accepted the same query for the first page, so a retry restarts the listing.
    throw new CloudError("unreachable", "Drive refused the listing's pageToken");
  }
}

/** Finds files by tag and not by parent, because the user can move them and folders can repeat. */
export async function listTaggedFiles(
  api: DriveApi,
  tag: "data" | "folder",
  { isTrashed = false } = {},
): Promise<DriveFile[]> {
  const filter = `appProperties has { key='unplot' and value='${tag}' } and trashed = ${isTrashed}`;
  const files: DriveFile[] = [];
  let pageToken: string | undefined;
  do {
    const page = await fetchPage(api, filter, pageToken);
    files.push(...page.files);
    // A page can be empty before the end.
    pageToken = page.nextPageToken;
  } while (pageToken);
  return files;
}

export async function findDriveFile(api: DriveApi, fileId: string): Promise<DriveFile | null> {
  const url = `${getFileUrl(api.apiUrl, fileId)}?${encodeParameters({ fields: FILE_FIELDS })}`;
  try {
    const response = await api.sendAuthorizedRequest({ method: "GET", url });
    const file = requireBody(response, driveFileSchema);
    return file.trashed ? null : file;
  } catch (error) {
    if (isCloudError(error, "fileUnavailable")) return null;
    throw error;
  }
}
