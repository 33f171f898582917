import {
  driveFileSchema,
  FILE_FIELDS,
  findDriveFile,
  JSON_HEADERS,
  listTaggedFiles,
  type DriveApi,
  type DriveFile,
} from "@/services/cloud/driveApi";
import { encodeParameters, requireBody } from "@/services/cloud/http";

export type FolderResolver = (api: DriveApi) => Promise<string>;

const FOLDER_METADATA = {
  name: "Unplot",
  mimeType: "application/vnd.google-apps.folder",
  appProperties: { unplot: "folder" },
};

async function createFolder(api: DriveApi): Promise<DriveFile> {
  const response = await api.sendAuthorizedRequest({
    method: "POST",
    url: `${api.apiUrl}/files?${encodeParameters({ fields: FILE_FIELDS })}`,
    headers: JSON_HEADERS,
    body: JSON.stringify(FOLDER_METADATA),
  });
  return requireBody(response, driveFileSchema);
}

function isOlder(first: DriveFile, second: DriveFile): boolean {
  return first.createdTime === second.createdTime
    ? first.id < second.id
    : first.createdTime < second.createdTime;
}

/**
 * Returns a function that finds or creates the app's folder. Two devices can each create one, so
 * every device writes to the oldest.
 */
export function createFolderResolver(): FolderResolver {
  // A new folder can be missing from listings for minutes.
  let createdFolderId: string | null = null;
  return async (api) => {
    const folders = await listTaggedFiles(api, "folder");
    if (folders.length > 0) {
      return folders.reduce((oldest, folder) => (isOlder(folder, oldest) ? folder : oldest)).id;
    }
    if (createdFolderId === null || !(await findDriveFile(api, createdFolderId))) {
      createdFolderId = (await createFolder(api)).id;
    }
    return createdFolderId;
  };
}
