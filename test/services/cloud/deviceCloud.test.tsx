import Constants from "expo-constants";
import { openAuthSessionAsync } from "expo-web-browser";

import { redirectSystemPath } from "@/app/+native-intent";
import { createDeviceCloud } from "@/services/cloud/deviceCloud";

jest.mock("expo-constants", () => ({ __esModule: true, default: {}, ExecutionEnvironment: {} }));
jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  getRandomValues: (bytes: Uint8Array) => bytes.fill(7),
  digestStringAsync: async () => "challenge",
}));

function setClientId(clientId: string | undefined) {
  Object.assign(Constants, {
    expoConfig: {
      ios: { bundleIdentifier: "app.unplot.test" },
      android: { package: "app.unplot.test" },
      extra: { googleIosClientId: clientId, googleAndroidClientId: clientId },
    },
  });
}

beforeEach(() => {
  global.fetch = jest.fn(() => Promise.reject(new Error("This test sends no request")));
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: "dismiss" } as never);
});

it.each([undefined, ""])("is unavailable with the client id %p", (clientId) => {
  setClientId(clientId);

  expect(createDeviceCloud()).toBeNull();
});

it("asks for a code with PKCE and the drive.file scope alone", async () => {
  setClientId("client-id");
  await createDeviceCloud().signIn();

  const [authorizationUrl] = jest.mocked(openAuthSessionAsync).mock.lastCall;
  expect(Object.fromEntries(new URL(authorizationUrl).searchParams)).toMatchObject({
    client_id: "client-id",
    response_type: "code",
    code_challenge_method: "S256",
    redirect_uri: "app.unplot.test:/oauthredirect",
    scope: "https://www.googleapis.com/auth/drive.file",
  });
});

it("treats a closed browser as a cancelled sign-in", async () => {
  setClientId("client-id");

  expect(await createDeviceCloud().signIn()).toBeNull();
});

it("does not exchange a code whose state differs from the request's", async () => {
  setClientId("client-id");
  const url = "app.unplot.test:/oauthredirect?code=code&state=other";
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: "success", url });

  await expect(createDeviceCloud().signIn()).rejects.toMatchObject({ kind: "signInRequired" });
  expect(fetch).not.toHaveBeenCalled();
});

it.each([
  ["app.unplot.test:/oauthredirect?code=1", false, null],
  ["app.unplot.test:/oauthredirect?code=1", true, "/"],
  ["unplot://project/1", false, "unplot://project/1"],
])("maps the link %s (initial: %p) to %p", (path, initial, expectedPath) => {
  expect(redirectSystemPath({ path, initial })).toBe(expectedPath);
});
