import { z } from "zod";

import { CloudError } from "@/services/cloud/cloudError";
import { encodeParameters, parseBody, requireBody, type SendRequest } from "@/services/cloud/http";

export const DRIVE_SCOPE = "https://www.googleapis.com/auth/drive.file";

export interface AuthorizationGrant {
  readonly code: string;
  readonly codeVerifier: string;
  readonly redirectUri: string;
}

export interface TokenClient {
  readonly clientId: string;
  readonly tokenUrl: string;
  readonly sendRequest: SendRequest;
}

const refreshResponseSchema = z.object({ access_token: z.string() });
const exchangeResponseSchema = refreshResponseSchema.extend({
  refresh_token: z.string(),
  scope: z.string(),
});
const errorResponseSchema = z.object({ error: z.string() });

/** The token functions of expo-auth-session have no timeout and ignore the HTTP status. */
async function requestTokens(
  { clientId, tokenUrl, sendRequest }: TokenClient,
  parameters: Record<string, string>,
  signal?: AbortSignal,
) {
  const response = await sendRequest({
    method: "POST",
    url: tokenUrl,
    headers: { "Content-Type": "application/x-www-form-urlencoded" },
    body: encodeParameters({ client_id: clientId, ...parameters }),
    signal,
  });
  const { status } = response;
  if (status === 200) return response;
  const errorCode = parseBody(response, errorResponseSchema)?.error;
  const isRejection = errorCode !== undefined && (status === 400 || status === 401);
  throw new CloudError(
    isRejection ? "signInRequired" : "unreachable",
    `The token endpoint responded with status ${status} and error "${errorCode ?? ""}"`,
  );
}

export async function exchangeGrant(client: TokenClient, grant: AuthorizationGrant) {
  const response = await requestTokens(client, {
    grant_type: "authorization_code",
    code: grant.code,
    code_verifier: grant.codeVerifier,
    redirect_uri: grant.redirectUri,
  });
  const tokens = requireBody(response, exchangeResponseSchema);
  if (!tokens.scope.split(" ").includes(DRIVE_SCOPE)) {
    throw new CloudError("signInRequired", `The granted scope lacks ${DRIVE_SCOPE}`);
  }
  return { accessToken: tokens.access_token, refreshToken: tokens.refresh_token };
}

export async function refreshAccessToken(
  client: TokenClient,
  refreshToken: string,
  signal: AbortSignal,
): Promise<string> {
  const parameters = { grant_type: "refresh_token", refresh_token: refreshToken };
  const response = await requestTokens(client, parameters, signal);
  return requireBody(response, refreshResponseSchema).access_token;
}
