import {
  createErrorResponse,
  selectFields,
  type DriveState,
  type ServerFile,
  type ServerRequest,
  type ServerResponse,
} from "./driveState";

const MAX_MULTIPART_SIZE = 5_000_000;
const CHUNK_GRANULARITY = 256 * 1024;
const QUERY_PATTERN =
  /^appProperties has \{ key='(\w+)' and value='(\w+)' \}(?: and trashed = (true|false))?$/;

function listFiles(state: DriveState, { searchParams }: URL): ServerResponse {
  const query = QUERY_PATTERN.exec(searchParams.get("q") ?? "");
  const pageSize = Number(searchParams.get("pageSize") ?? 100);
  if (!query || pageSize > 1000) return createErrorResponse(400, "badRequest");
  const [, key, value, trashed] = query;
  const matches = [...state.files.values()]
    .filter((file) => file.appProperties[key] === value && !state.unlistedIds.has(file.id))
    .filter((file) => trashed === undefined || trashed === String(file.trashed));
  const pageToken = searchParams.get("pageToken");
  const startIndex = Number(pageToken ?? 0);
  const isEmptyPage = state.hasEmptyFirstPage && pageToken === null;
  const endIndex = isEmptyPage ? 0 : startIndex + Math.min(pageSize, state.maxPageSize);
  const fields = searchParams.get("fields") ?? "";
  const fileFields = /files\((.*)\)/.exec(fields)?.[1] ?? null;
  const hasNextPage = endIndex < matches.length && fields.includes("nextPageToken");
  const files = matches.slice(startIndex, endIndex).map((file) => selectFields(file, fileFields));
  return {
    status: 200,
    body: { files, nextPageToken: hasNextPage ? String(endIndex) : undefined },
  };
}

function createFile(state: DriveState, metadata: Partial<ServerFile>): ServerFile {
  const sequenceNumber = ++state.sequenceNumber;
  const createdTime = new Date(sequenceNumber * 1000).toISOString();
  const defaults = { name: "Untitled", mimeType: "", parents: [], appProperties: {} };
  return { ...defaults, id: metadata.id ?? `id${sequenceNumber}`, createdTime, trashed: false };
}

/** Creates a file or, with `fileId`, updates one. */
function writeFile(
  state: DriveState,
  url: URL,
  fileId: string | undefined,
  metadata: Partial<ServerFile>,
  content?: Buffer,
): ServerResponse {
  if (fileId && !state.files.has(fileId)) return createErrorResponse(404, "notFound");
  if (fileId && (metadata.parents || metadata.id)) {
    return createErrorResponse(403, "fieldNotWritable");
  }
  if (state.files.has(metadata.id)) return createErrorResponse(409, "duplicate");
  if (metadata.id && !state.reservedIds.has(metadata.id)) {
    return createErrorResponse(400, "badRequest");
  }
  const previous = state.files.get(fileId) ?? createFile(state, metadata);
  const properties = Object.entries({
    ...previous.appProperties,
    ...metadata.appProperties,
  }).filter(([, value]) => value !== null);
  if (properties.some(([key, value]) => Buffer.byteLength(key + value) > 124)) {
    return createErrorResponse(403, "propertyLengthLimitExceeded");
  }
  const file: ServerFile = {
    ...previous,
    ...metadata,
    appProperties: Object.fromEntries(properties),
  };
  if (content) {
    const headRevisionId = `revision${++state.sequenceNumber}`;
    Object.assign(file, { content, size: String(content.length), headRevisionId });
  }
  state.files.set(file.id, file);
  return { status: 200, body: selectFields(file, url.searchParams.get("fields")) };
}

function receiveMultipart(state: DriveState, request: ServerRequest, fileId?: string) {
  const { url, headers, body } = request;
  const boundary = /^multipart\/related; boundary=([\w-]+)$/.exec(
    `${headers["content-type"]}`,
  )?.[1];
  const parts = new RegExp(
    `^--${boundary}\r\nContent-Type: application/json; charset=UTF-8\r\n\r\n(.*?)\r\n` +
      `--${boundary}\r\nContent-Type: [\\w/]+\r\n\r\n(.*)\r\n--${boundary}--$`,
    "s",
  ).exec(body.toString("latin1"));
  if (!parts || body.length > MAX_MULTIPART_SIZE) return createErrorResponse(400, "badRequest");
  const [metadata, content] = parts.slice(1).map((part) => Buffer.from(part, "latin1"));
  return writeFile(state, url, fileId, JSON.parse(metadata.toString()), content);
}

function startResumable(state: DriveState, { url, body }: ServerRequest, fileId?: string) {
  const uploadId = `upload${++state.sequenceNumber}`;
  const metadata = JSON.parse(body.toString());
  state.uploadSessions.set(uploadId, { fileId, metadata, received: Buffer.alloc(0) });
  return { status: 200, headers: { Location: `${url.href}&upload_id=${uploadId}` } };
}

export function receiveChunk(state: DriveState, request: ServerRequest): ServerResponse {
  const { url, headers, body } = request;
  const session = state.uploadSessions.get(url.searchParams.get("upload_id"));
  if (!session) return createErrorResponse(404, "notFound");
  const range = /^bytes (\d+)-(\d+)\/(\d+)$/.exec(`${headers["content-range"]}`) ?? [];
  const [start, end, total] = range.slice(1).map(Number);
  const isSizeValid = end + 1 === total || body.length % CHUNK_GRANULARITY === 0;
  if (start !== session.received.length || end - start + 1 !== body.length || !isSizeValid) {
    return createErrorResponse(400, "badRequest");
  }
  session.received = Buffer.concat([session.received, body.subarray(0, state.maxChunkSize)]);
  if (session.received.length < total) {
    return { status: 308, headers: { Range: `bytes=0-${session.received.length - 1}` } };
  }
  return writeFile(state, url, session.fileId, session.metadata, session.received);
}

function readFile(state: DriveState, { searchParams }: URL, fileId: string): ServerResponse {
  if (fileId === "generateIds") {
    const id = `id${++state.sequenceNumber}`;
    state.reservedIds.add(id);
    return { status: 200, body: { ids: [id] } };
  }
  const file = state.files.get(fileId);
  if (!file) return createErrorResponse(404, "notFound");
  const isDownload = searchParams.get("alt") === "media";
  return {
    status: 200,
    body: isDownload ? file.content : selectFields(file, searchParams.get("fields")),
  };
}

export function handleFileRequest(state: DriveState, request: ServerRequest): ServerResponse {
  const { method, url, body } = request;
  const route = /^(\/upload)?\/drive\/v3\/files(?:\/([^/]+))?$/.exec(url.pathname);
  if (!route) return createErrorResponse(404, "notFound");
  const [, uploadPrefix, fileId] = route;
  if (method === "GET") return fileId ? readFile(state, url, fileId) : listFiles(state, url);
  if (method !== (fileId ? "PATCH" : "POST")) return createErrorResponse(400, "badRequest");
  if (!uploadPrefix) return writeFile(state, url, fileId, JSON.parse(body.toString()));
  return url.searchParams.get("uploadType") === "resumable"
    ? startResumable(state, request, fileId)
    : receiveMultipart(state, request, fileId);
}
