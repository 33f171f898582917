import type { Cloud, SyncStore } from "@/services/cloud/types";

import { startDriveServer, type DriveServer } from "../../fakes/driveServer/driveServer";
import { createErrorResponse } from "../../fakes/driveServer/driveState";
import { createBytes, createFile, isContentEqual } from "./uploads";

let server: DriveServer;
let cloud: Cloud;
let secret: { value: string | null };
let store: SyncStore;

const openStore = (client = cloud) => client.openStore(new AbortController().signal);
const countRefreshes = () => server.requests.filter(({ url }) => url.pathname === "/token").length;
const getFolders = () =>
  [...server.drive.files.values()].filter(({ mimeType }) => mimeType.endsWith(".folder"));

beforeEach(async () => {
  server = await startDriveServer();
  ({ cloud, secret } = server.createClient());
  await cloud.signIn();
  store = openStore();
  server.requests.length = 0;
});
afterEach(() => server.close());

describe("sign-in", () => {
  it("keeps the account without another request", async () => {
    expect(await cloud.getAccount()).toEqual({ id: "42", displayName: "test@example.com" });
    expect(server.requests).toEqual([]);
  });

  it("stores nothing when the Drive scope was not granted", async () => {
    server.grantedScope = "openid";
    const client = server.createClient();

    await expect(client.cloud.signIn()).rejects.toMatchObject({ kind: "signInRequired" });
    expect(client.secret.value).toBeNull();
  });

  it("signs out without revoking the tokens of other devices", async () => {
    await cloud.signOut();

    expect([secret.value, server.requests]).toEqual([null, []]);
  });
});

describe("tokens", () => {
  it("refreshes an expired access token once for all later requests", async () => {
    server.accessTokens.clear();
    await store.list();
    await openStore().list();

    expect(countRefreshes()).toBe(1);
  });

  it("keeps requests out of the HTTP cache", async () => {
    await store.list();

    expect(server.requests[0].headers["cache-control"]).toBe("no-store");
  });

  it("keeps the refresh token for the next expiry", async () => {
    server.accessTokens.clear();
    await store.list();
    server.accessTokens.clear();

    await expect(openStore().list()).resolves.toEqual([]);
  });

  it("requires sign-in when the refreshed token is refused too", async () => {
    server.intercept = ({ url }, handle) =>
      url.pathname === "/token" ? handle() : createErrorResponse(401, "authError");

    await expect(store.list()).rejects.toMatchObject({ kind: "signInRequired" });
    expect(countRefreshes()).toBe(1);
  });

  it("requires sign-in when the refresh token is revoked", async () => {
    server.accessTokens.clear();
    server.refreshTokens.clear();

    await expect(store.list()).rejects.toMatchObject({ kind: "signInRequired" });
  });

  it("keeps the tokens when the token endpoint fails", async () => {
    const storedValue = secret.value;
    server.accessTokens.clear();
    server.intercept = ({ url }, handle) =>
      url.pathname === "/token" ? { status: 503 } : handle();

    await expect(store.list()).rejects.toMatchObject({ kind: "unreachable" });
    expect(secret.value).toBe(storedValue);
  });
});

describe("errors", () => {
  it.each([
    [403, "storageQuotaExceeded", "storageFull"],
    [403, "userRateLimitExceeded", "rateLimited"],
    [429, "rateLimitExceeded", "rateLimited"],
    [403, "insufficientPermissions", "signInRequired"],
    [403, "domainPolicy", "refused"],
    [503, "backendError", "unreachable"],
  ])("classifies status %i with reason %s as %s", async (status, reason, kind) => {
    server.intercept = () => createErrorResponse(status, reason, "Explanation");

    await expect(store.list()).rejects.toMatchObject({ kind, providerMessage: "Explanation" });
  });

  it.each([200, 403, 404])("treats an HTML page with status %i as unreachable", async (status) => {
    server.intercept = () => ({ status, body: "<html>Accept the terms</html>" });

    await expect(store.find("file")).rejects.toMatchObject({ kind: "unreachable" });
  });

  it("times out when no response arrives", async () => {
    const client = server.createClient(50);
    client.secret.value = secret.value;
    server.intercept = () => "hang";

    await expect(openStore(client.cloud).list()).rejects.toMatchObject({ kind: "unreachable" });
  });

  it("times out when a body's stream neither ends nor follows its signal", async () => {
    const client = server.createClient(50);
    client.secret.value = secret.value;
    jest.spyOn(globalThis, "fetch").mockResolvedValueOnce(new Response(new ReadableStream()));

    await expect(openStore(client.cloud).list()).rejects.toMatchObject({ kind: "unreachable" });
  });

  it("treats a refused page token as a failure to retry", async () => {
    server.drive.hasEmptyFirstPage = true;
    await createFile(store);
    server.intercept = ({ url }, handle) =>
      url.searchParams.has("pageToken") ? createErrorResponse(400, "invalid") : handle();

    await expect(store.list()).rejects.toMatchObject({ kind: "unreachable" });
  });

  it.each([
    [400, "badRequest", "unreachable"],
    [401, "authError", "unreachable"],
    [410, "gone", "unreachable"],
    [403, "storageQuotaExceeded", "storageFull"],
  ])("classifies status %i with reason %s of a chunk as %s", async (status, reason, kind) => {
    server.intercept = ({ method }, handle) =>
      method === "PUT" ? createErrorResponse(status, reason) : handle();

    await expect(createFile(store, { bytes: createBytes(1_500_000) })).rejects.toMatchObject({
      kind,
    });
  });

  it("is unreachable when the connection is refused", async () => {
    await server.close();

    await expect(store.list()).rejects.toMatchObject({ kind: "unreachable" });
  });

  it("keeps a file id inside its path segment", async () => {
    await store.find("../about?fields=user");

    expect(server.requests[0].url.pathname).toBe("/drive/v3/files/..%2Fabout%3Ffields%3Duser");
  });
});

describe("files", () => {
  it("reads past empty and short pages", async () => {
    for (let index = 0; index < 5; index++) await createFile(store);
    Object.assign(server.drive, { hasEmptyFirstPage: true, maxPageSize: 2 });

    expect(await store.list()).toHaveLength(5);
  });

  it("creates a file without a null property", async () => {
    await createFile(store, { label: { kind: "project", key: "project-1", imageId: null } });

    expect(server.requests.at(-1).body.toString()).not.toContain("imageId");
  });

  it("continues a resumable upload from the range that the server confirms", async () => {
    server.drive.maxChunkSize = 256 * 1024;
    const bytes = createBytes(1_500_000);
    const { id } = await createFile(store, { bytes });

    expect(await isContentEqual(store, id, bytes)).toBe(true);
  });

  it("ends a resumable upload that does not advance", async () => {
    server.intercept = ({ method }, handle) => (method === "PUT" ? { status: 308 } : handle());

    await expect(createFile(store, { bytes: createBytes(1_500_000) })).rejects.toMatchObject({
      kind: "unreachable",
    });
  });

  it("reuses its new folder while listings lack it", async () => {
    await createFile(store);
    server.drive.unlistedIds.add(getFolders()[0].id);
    await createFile(openStore());

    expect(getFolders()).toHaveLength(1);
  });

  describe("after two devices each created the folder", () => {
    let otherCloud: Cloud;

    beforeEach(async () => {
      otherCloud = server.createClient().cloud;
      await otherCloud.signIn();
      await createFile(store);
      server.drive.unlistedIds.add(getFolders()[0].id);
      await createFile(openStore(otherCloud));
      server.drive.unlistedIds.clear();
    });

    it("lists the files of both folders", async () => {
      expect([getFolders().length, (await store.list()).length]).toEqual([2, 2]);
    });

    it("writes to the older folder", async () => {
      const { id } = await createFile(openStore(otherCloud));

      expect(server.drive.files.get(id).parents).toEqual([getFolders()[0].id]);
    });
  });
});
