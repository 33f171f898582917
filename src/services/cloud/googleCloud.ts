import { z } from "zod";

import { CloudError } from "@/services/cloud/cloudError";
import type { DriveApi } from "@/services/cloud/driveApi";
import { checkDriveResponse } from "@/services/cloud/driveErrors";
import { createFolderResolver } from "@/services/cloud/driveFolder";
import { createDriveStore } from "@/services/cloud/driveStore";
import {
  exchangeGrant,
  refreshAccessToken,
  type AuthorizationGrant,
  type TokenClient,
} from "@/services/cloud/googleTokens";
import { encodeParameters, requireBody, type HttpRequest } from "@/services/cloud/http";
import type { Cloud, CloudAccount } from "@/services/cloud/types";

/** Holds one secret value. */
export interface SecretStorage {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  remove(): Promise<void>;
}

export interface GoogleCloudOptions extends TokenClient {
  readonly apiUrl: string;
  readonly uploadUrl: string;
  readonly secretStorage: SecretStorage;
  /** Shows the consent screen. Resolves with null when the user cancels. */
  authorize(): Promise<AuthorizationGrant | null>;
  generateId(): string;
}

const credentialsSchema = z.object({
  account: z.object({ id: z.string(), displayName: z.string() }),
  accessToken: z.string(),
  refreshToken: z.string(),
});

type Credentials = z.infer<typeof credentialsSchema>;

const aboutSchema = z.object({
  user: z.object({
    permissionId: z.string(),
    displayName: z.string().optional(),
    emailAddress: z.string().optional(),
  }),
});

async function readCredentials(storage: SecretStorage): Promise<Credentials | null> {
  const json = await storage.read();
  return json === null ? null : credentialsSchema.parse(JSON.parse(json));
}

function addAccessToken(request: HttpRequest, accessToken: string): HttpRequest {
  return { ...request, headers: { ...request.headers, Authorization: `Bearer ${accessToken}` } };
}

async function fetchAccount(
  { apiUrl, sendRequest }: GoogleCloudOptions,
  accessToken: string,
): Promise<CloudAccount> {
  const query = encodeParameters({ fields: "user(emailAddress,displayName,permissionId)" });
  const request = addAccessToken({ method: "GET", url: `${apiUrl}/about?${query}` }, accessToken);
  const { user } = requireBody(checkDriveResponse(await sendRequest(request)), aboutSchema);
  return {
    id: user.permissionId,
    displayName: user.emailAddress ?? user.displayName ?? "Google account",
  };
}

/** Callers send one request at a time, so no two refreshes overlap. */
function createDriveApi(options: GoogleCloudOptions, signal: AbortSignal): DriveApi {
  const { apiUrl, uploadUrl, secretStorage, generateId } = options;
  const sendRequest = (request: HttpRequest) => options.sendRequest({ ...request, signal });
  let credentials: Credentials | null = null;

  async function sendAuthorizedRequest(request: HttpRequest) {
    credentials ??= await readCredentials(secretStorage);
    if (!credentials) throw new CloudError("signInRequired", "No credentials are stored");
    const response = await sendRequest(addAccessToken(request, credentials.accessToken));
    if (response.status !== 401) return checkDriveResponse(response);

    const accessToken = await refreshAccessToken(options, credentials.refreshToken, signal);
    credentials = { ...credentials, accessToken };
    // After a sign-out during the refresh, writing would sign the user back in.
    if (!signal.aborted) await secretStorage.write(JSON.stringify(credentials));
    return checkDriveResponse(await sendRequest(addAccessToken(request, accessToken)));
  }

  return { apiUrl, uploadUrl, generateId, sendRequest, sendAuthorizedRequest };
}

export function createGoogleCloud(options: GoogleCloudOptions): Cloud {
  const { secretStorage } = options;
  const resolveFolderId = createFolderResolver();
  return {
    async signIn() {
      const grant = await options.authorize();
      if (!grant) return null;
      const tokens = await exchangeGrant(options, grant);
      const account = await fetchAccount(options, tokens.accessToken);
      await secretStorage.write(JSON.stringify({ account, ...tokens } satisfies Credentials));
      return account;
    },
    // Revoking the token would sign the user out on every device.
    signOut: () => secretStorage.remove(),
    getAccount: async () => (await readCredentials(secretStorage))?.account ?? null,
    openStore: (signal) => createDriveStore(createDriveApi(options, signal), resolveFolderId),
  };
}
