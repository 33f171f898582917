import { CloudError } from "@/services/cloud/cloudError";
import { FILE_FIELDS, getFileUrl, JSON_HEADERS, type DriveApi } from "@/services/cloud/driveApi";
import { checkDriveResponse } from "@/services/cloud/driveErrors";
import { encodeParameters, type HttpResponse } from "@/services/cloud/http";
import type { FileUpload } from "@/services/cloud/types";
import { concatenateBytes } from "@/services/concatenateBytes";

/** A multiple of 256 KiB, as Drive requires, that takes under 30 s to send at 300 kbit/s. */
const UPLOAD_CHUNK_SIZE = 1024 * 1024;

const RESUME_INCOMPLETE_STATUS = 308;

function getUploadTarget(api: DriveApi, upload: FileUpload, uploadType: string) {
  const query = encodeParameters({ uploadType, fields: FILE_FIELDS });
  return upload.isNew
    ? ({ method: "POST", url: `${api.uploadUrl}/files?${query}` } as const)
    : ({ method: "PATCH", url: `${getFileUrl(api.uploadUrl, upload.id)}?${query}` } as const);
}

function uploadMultipart(api: DriveApi, upload: FileUpload, metadataJson: string) {
  const boundary = `unplot-${api.generateId()}`;
  const head =
    `--${boundary}\r\nContent-Type: ${JSON_HEADERS["Content-Type"]}\r\n\r\n${metadataJson}\r\n` +
    `--${boundary}\r\nContent-Type: ${upload.mimeType}\r\n\r\n`;
  const tail = `\r\n--${boundary}--`;
  const encoder = new TextEncoder();
  return api.sendAuthorizedRequest({
    ...getUploadTarget(api, upload, "multipart"),
    headers: { "Content-Type": `multipart/related; boundary=${boundary}` },
    body: concatenateBytes([encoder.encode(head), upload.bytes, encoder.encode(tail)]),
  });
}

function getReceivedByteCount(response: HttpResponse): number {
  const match = /^bytes=0-(\d+)$/.exec(response.headers.get("Range") ?? "");
  return match ? Number(match[1]) + 1 : 0;
}

/**
 * A chunk has no access token to refresh. Any status but 403, which can report a full Drive, means
 * that the session is over and that the next sync must start another.
 */
function checkLastChunkResponse(response: HttpResponse): HttpResponse {
  const { status } = response;
  if (status < 400 || status === 403) return checkDriveResponse(response);
  throw new CloudError("unreachable", `The upload session ended with status ${status}`);
}

async function uploadResumable(api: DriveApi, upload: FileUpload, metadataJson: string) {
  const { bytes, mimeType } = upload;
  const startResponse = await api.sendAuthorizedRequest({
    ...getUploadTarget(api, upload, "resumable"),
    headers: {
      ...JSON_HEADERS,
      "X-Upload-Content-Type": mimeType,
      "X-Upload-Content-Length": String(bytes.length),
    },
    body: metadataJson,
  });
  const sessionUrl = startResponse.headers.get("Location");
  if (!sessionUrl) throw new CloudError("unreachable", "The upload response has no Location");

  let offset = 0;
  while (true) {
    const chunk = bytes.slice(offset, offset + UPLOAD_CHUNK_SIZE);
    const response = await api.sendRequest({
      method: "PUT",
      url: sessionUrl,
      headers: {
        "Content-Type": mimeType,
        "Content-Range": `bytes ${offset}-${offset + chunk.length - 1}/${bytes.length}`,
      },
      body: chunk,
      redirect: "manual",
    });
    if (response.status !== RESUME_INCOMPLETE_STATUS) return checkLastChunkResponse(response);
    const receivedByteCount = getReceivedByteCount(response);
    if (receivedByteCount <= offset || receivedByteCount >= bytes.length) {
      throw new CloudError("unreachable", `The upload did not advance from offset ${offset}`);
    }
    offset = receivedByteCount;
  }
}

/** Resolves with the response whose body describes the stored file. */
export function uploadContent(
  api: DriveApi,
  upload: FileUpload,
  metadata: object,
): Promise<HttpResponse> {
  const sendContent = upload.bytes.length > UPLOAD_CHUNK_SIZE ? uploadResumable : uploadMultipart;
  return sendContent(api, upload, JSON.stringify(metadata));
}
