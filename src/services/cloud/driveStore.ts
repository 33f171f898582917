import { z } from "zod";

import {
  driveFileSchema,
  findDriveFile,
  getFileUrl,
  JSON_HEADERS,
  listTaggedFiles,
  type DriveApi,
  type DriveFile,
} from "@/services/cloud/driveApi";
import type { FolderResolver } from "@/services/cloud/driveFolder";
import { uploadContent } from "@/services/cloud/driveUpload";
import { requireBody } from "@/services/cloud/http";
import type { RemoteFile, SyncStore } from "@/services/cloud/types";

const generatedIdsSchema = z.object({ ids: z.array(z.string()).min(1) });

/** Returns null for a kind of file that this version does not know. */
function convertFile(file: DriveFile): RemoteFile | null {
  const { kind, key = "", imageId } = file.appProperties;
  if (kind !== "project" && kind !== "image") return null;
  const label = { kind, key, imageId: imageId || null } as const;
  return {
    id: file.id,
    name: file.name,
    revision: file.headRevisionId,
    byteCount: file.size,
    label,
  };
}

export function createDriveStore(api: DriveApi, resolveFolderId: FolderResolver): SyncStore {
  let folderId: string | null = null;

  async function getFolderId(): Promise<string> {
    folderId ??= await resolveFolderId(api);
    return folderId;
  }

  async function listFiles(filter: { isTrashed: boolean }): Promise<RemoteFile[]> {
    return (await listTaggedFiles(api, "data", filter)).flatMap((file) => convertFile(file) ?? []);
  }

  return {
    list: () => listFiles({ isTrashed: false }),
    listTrash: () => listFiles({ isTrashed: true }),
    async find(fileId) {
      const file = await findDriveFile(api, fileId);
      return file && convertFile(file);
    },
    async reserveId() {
      const url = `${api.apiUrl}/files/generateIds?count=1&space=drive`;
      const response = await api.sendAuthorizedRequest({ method: "GET", url });
      return requireBody(response, generatedIdsSchema).ids[0];
    },
    async upload(upload) {
      const { id, name, label } = upload;
      // Drive defines null, which clears a property, for an update only.
      const imageId = label.imageId ?? (upload.isNew ? undefined : null);
      const response = await uploadContent(api, upload, {
        name,
        appProperties: { unplot: "data", ...label, imageId },
        // Drive refuses `parents` in an update.
        ...(upload.isNew ? { id, parents: [await getFolderId()] } : {}),
      });
      const { headRevisionId, size } = requireBody(response, driveFileSchema);
      return { id, name, revision: headRevisionId, byteCount: size, label };
    },
    async download(fileId) {
      const url = `${getFileUrl(api.apiUrl, fileId)}?alt=media`;
      return (await api.sendAuthorizedRequest({ method: "GET", url })).body;
    },
    async trash(fileId) {
      await api.sendAuthorizedRequest({
        method: "PATCH",
        url: getFileUrl(api.apiUrl, fileId),
        headers: JSON_HEADERS,
        body: JSON.stringify({ trashed: true }),
      });
    },
  };
}
