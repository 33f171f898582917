/**
 * Google's token endpoint and Drive v3 on the loopback interface, as their documentation describes
 * them. It shows that the client follows that description, and not that Google does.
 */
import { randomUUID } from "node:crypto";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";

import { createGoogleCloud } from "@/services/cloud/googleCloud";
import { DRIVE_SCOPE } from "@/services/cloud/googleTokens";
import { createRequestSender } from "@/services/cloud/http";

import { handleFileRequest, receiveChunk } from "./driveRoutes";
import {
  createDriveState,
  createErrorResponse,
  type ServerRequest,
  type ServerResponse,
} from "./driveState";

const CLIENT_ID = "client-id";
const GRANT = { code: "code", codeVerifier: "verifier", redirectUri: "app.test:/oauthredirect" };

/** Replaces the handling of a request. With "hang", no response is ever sent. */
type Interceptor = (
  request: ServerRequest,
  handle: () => ServerResponse,
) => ServerResponse | "hang";

export async function startDriveServer() {
  const drive = createDriveState();
  const server = {
    drive,
    requests: [] as ServerRequest[],
    accessTokens: new Set<string>(),
    refreshTokens: new Set<string>(),
    grantedScope: DRIVE_SCOPE,
    intercept: null as Interceptor | null,
  };

  function issueToken(tokens: Set<string>): string {
    const token = randomUUID();
    tokens.add(token);
    return token;
  }

  function handleTokenRequest({ headers, body }: ServerRequest): ServerResponse {
    const form = Object.fromEntries(new URLSearchParams(body.toString()));
    const isExchange =
      form.grant_type === "authorization_code" &&
      form.code === GRANT.code &&
      form.code_verifier === GRANT.codeVerifier &&
      form.redirect_uri === GRANT.redirectUri;
    const isRefresh =
      form.grant_type === "refresh_token" && server.refreshTokens.has(form.refresh_token);
    const isForm = headers["content-type"] === "application/x-www-form-urlencoded";
    if (!isForm || form.client_id !== CLIENT_ID || !(isExchange || isRefresh)) {
      return { status: 400, body: { error: "invalid_grant" } };
    }
    const tokens = {
      access_token: issueToken(server.accessTokens),
      refresh_token: isExchange ? issueToken(server.refreshTokens) : undefined,
    };
    return { status: 200, body: { ...tokens, expires_in: 3599, scope: server.grantedScope } };
  }

  function handleRequest(request: ServerRequest): ServerResponse {
    const { url, headers } = request;
    if (url.pathname === "/token") return handleTokenRequest(request);
    if (url.searchParams.has("upload_id")) return receiveChunk(drive, request);
    if (!server.accessTokens.has(`${headers.authorization}`.replace("Bearer ", ""))) {
      return createErrorResponse(401, "authError");
    }
    if (url.pathname !== "/drive/v3/about") return handleFileRequest(drive, request);
    if (!url.searchParams.has("fields")) return createErrorResponse(400, "badRequest");
    return {
      status: 200,
      body: { user: { permissionId: "42", emailAddress: "test@example.com" } },
    };
  }

  const httpServer = createServer(async (incoming, outgoing) => {
    const { method, headers } = incoming;
    const request = {
      method,
      headers,
      url: new URL(incoming.url, origin),
      body: await buffer(incoming),
    };
    server.requests.push(request);
    const handle = () => handleRequest(request);
    const response = server.intercept ? server.intercept(request, handle) : handle();
    if (response === "hang") return;
    const { status, body = "" } = response;
    outgoing.writeHead(status, response.headers);
    outgoing.end(typeof body === "string" || Buffer.isBuffer(body) ? body : JSON.stringify(body));
  });
  await new Promise<void>((resolve) => httpServer.listen(0, "127.0.0.1", resolve));
  const origin = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;

  /** Returns the real Google client of one device, and the content of its secure storage. */
  function createClient(timeoutMs?: number) {
    const secret = { value: null as string | null };
    const cloud = createGoogleCloud({
      clientId: CLIENT_ID,
      tokenUrl: `${origin}/token`,
      apiUrl: `${origin}/drive/v3`,
      uploadUrl: `${origin}/upload/drive/v3`,
      sendRequest: createRequestSender(timeoutMs),
      secretStorage: {
        read: async () => secret.value,
        write: async (value) => void (secret.value = value),
        remove: async () => void (secret.value = null),
      },
      authorize: async () => GRANT,
      generateId: randomUUID,
    });
    return { cloud, secret };
  }

  function close(): Promise<unknown> {
    httpServer.closeAllConnections();
    return new Promise((resolve) => httpServer.close(resolve));
  }

  return Object.assign(server, { origin, createClient, close });
}

export type DriveServer = Awaited<ReturnType<typeof startDriveServer>>;
