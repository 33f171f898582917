import { AuthRequest, Prompt } from "expo-auth-session";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import * as SecureStore from "expo-secure-store";
import { Platform } from "react-native";
import { z } from "zod";

import { CloudError } from "@/services/cloud/cloudError";
import { createGoogleCloud, type SecretStorage } from "@/services/cloud/googleCloud";
import { DRIVE_SCOPE, type AuthorizationGrant } from "@/services/cloud/googleTokens";
import { createRequestSender } from "@/services/cloud/http";
import { getRedirectUri } from "@/services/cloud/oauthRedirect";
import type { Cloud } from "@/services/cloud/types";

const AUTHORIZATION_URL = "https://accounts.google.com/o/oauth2/v2/auth";
const CREDENTIALS_KEY = "googleCredentials";

/** Keeps the tokens out of backups that are restored to another iPhone. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const secretStorage: SecretStorage = {
  read: () => SecureStore.getItemAsync(CREDENTIALS_KEY, KEYCHAIN_OPTIONS),
  write: (value) => SecureStore.setItemAsync(CREDENTIALS_KEY, value, KEYCHAIN_OPTIONS),
  remove: () => SecureStore.deleteItemAsync(CREDENTIALS_KEY, KEYCHAIN_OPTIONS),
};

const oauthClientSchema = z.object({ clientId: z.string().min(1), applicationId: z.string() });

function readOAuthClient() {
  const config = Constants.expoConfig;
  const client = Platform.select({
    ios: {
      clientId: config?.extra?.googleIosClientId,
      applicationId: config?.ios?.bundleIdentifier,
    },
    android: {
      clientId: config?.extra?.googleAndroidClientId,
      applicationId: config?.android?.package,
    },
  });
  return oauthClientSchema.safeParse(client).data ?? null;
}

async function requestGrant(
  clientId: string,
  redirectUri: string,
): Promise<AuthorizationGrant | null> {
  // An AuthRequest keeps its PKCE verifier, so each attempt needs a new one.
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: [DRIVE_SCOPE],
    prompt: Prompt.SelectAccount,
  });
  const result = await request.promptAsync({ authorizationEndpoint: AUTHORIZATION_URL });
  if (result.type === "error" && result.error?.code !== "access_denied") {
    throw new CloudError("signInRequired", `Authorization failed with "${result.error?.code}"`);
  }
  if (result.type !== "success" || !request.codeVerifier) return null;
  return { code: result.params.code, codeVerifier: request.codeVerifier, redirectUri };
}

/** Returns null in a build without a Google client id for this platform. */
export function createDeviceCloud(): Cloud | null {
  const client = readOAuthClient();
  if (!client) return null;
  return createGoogleCloud({
    clientId: client.clientId,
    tokenUrl: "https://oauth2.googleapis.com/token",
    apiUrl: "https://www.googleapis.com/drive/v3",
    uploadUrl: "https://www.googleapis.com/upload/drive/v3",
    sendRequest: createRequestSender(),
    secretStorage,
    authorize: () => requestGrant(client.clientId, getRedirectUri(client.applicationId)),
    generateId: randomUUID,
  });
}
