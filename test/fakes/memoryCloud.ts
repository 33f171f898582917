import { CloudError } from "@/services/cloud/cloudError";
import type { Cloud, CloudAccount, RemoteFile, SyncStore } from "@/services/cloud/types";

export type CloudFault = "offline" | "timeout" | "401" | "403";

export interface StoredFile extends RemoteFile {
  readonly bytes: Uint8Array;
  readonly isTrashed: boolean;
}

/** The files of one account, shared by every device that signs in to it. */
export interface MemoryDrive {
  readonly account: CloudAccount;
  readonly files: Map<string, StoredFile>;
  /** The last number used in an id or a revision. */
  sequenceNumber: number;
}

export function createMemoryDrive(email = "test@example.com"): MemoryDrive {
  return { account: { id: email, displayName: email }, files: new Map(), sequenceNumber: 0 };
}

function createFaultError(fault: CloudFault): CloudError {
  if (fault === "401") return new CloudError("signInRequired", "Status 401");
  if (fault === "403") {
    return new CloudError("refused", "Status 403", "The daily limit has been exceeded.");
  }
  return new CloudError("unreachable", `The request failed: ${fault}`);
}

function describeFile({ id, name, revision, byteCount, label }: StoredFile): RemoteFile {
  return { id, name, revision, byteCount, label };
}

export function listStoredFiles(drive: MemoryDrive): StoredFile[] {
  return [...drive.files.values()].filter((file) => !file.isTrashed);
}

/** Applies `operation` to the drive, as one request. */
export type RunRequest = <Result>(operation: () => Result) => Promise<Result>;

export function createMemorySyncStore(drive: MemoryDrive, runRequest: RunRequest): SyncStore {
  function getFile(fileId: string): StoredFile {
    const file = drive.files.get(fileId);
    if (!file) throw new CloudError("fileUnavailable", `No file has the id ${fileId}`);
    return file;
  }

  return {
    list: () => runRequest(() => listStoredFiles(drive).map(describeFile)),
    listTrash: () =>
      runRequest(() =>
        [...drive.files.values()].filter((file) => file.isTrashed).map(describeFile),
      ),
    find: (fileId) =>
      runRequest(() => {
        const file = drive.files.get(fileId);
        return file && !file.isTrashed ? describeFile(file) : null;
      }),
    reserveId: () => runRequest(() => `${drive.account.id}-file-${++drive.sequenceNumber}`),
    upload: ({ id, isNew, name, label, bytes }) =>
      runRequest(() => {
        if (isNew && drive.files.has(id)) {
          throw new CloudError("fileUnavailable", `A file already has the id ${id}`);
        }
        const isTrashed = !isNew && getFile(id).isTrashed;
        const revision = `revision-${++drive.sequenceNumber}`;
        const file = { id, revision, byteCount: bytes.length, label, name, bytes, isTrashed };
        drive.files.set(id, file);
        return describeFile(file);
      }),
    download: (fileId) => runRequest(() => getFile(fileId).bytes),
    trash: (fileId) =>
      runRequest(() => void drive.files.set(fileId, { ...getFile(fileId), isTrashed: true })),
  };
}

export interface MemoryCloud extends Cloud {
  /** The account that `signIn` selects. */
  drive: MemoryDrive;
  isSignedIn: boolean;
  isSignInCancelled: boolean;
  /** Fails every request. With "timeout", the request takes effect and its response is lost. */
  fault: CloudFault | null;
  requestCount: number;
}

/** One device's connection to `drive`, with a test login that asks for nothing. */
export function createMemoryCloud(drive = createMemoryDrive()): MemoryCloud {
  const cloud: MemoryCloud = {
    drive,
    isSignedIn: false,
    isSignInCancelled: false,
    fault: null,
    requestCount: 0,
    async signIn() {
      cloud.requestCount++;
      if (cloud.isSignInCancelled) return null;
      if (cloud.fault === "offline" || cloud.fault === "timeout") {
        throw createFaultError(cloud.fault);
      }
      if (cloud.fault === "401") cloud.fault = null;
      cloud.isSignedIn = true;
      return cloud.drive.account;
    },
    signOut: async () => void (cloud.isSignedIn = false),
    getAccount: async () => (cloud.isSignedIn ? cloud.drive.account : null),
    openStore: (signal) =>
      createMemorySyncStore(cloud.drive, async (operation) => {
        if (signal.aborted) throw new CloudError("unreachable", "The signal has aborted");
        cloud.requestCount++;
        if (cloud.fault === "timeout") operation();
        if (cloud.fault) throw createFaultError(cloud.fault);
        return operation();
      }),
  };
  return cloud;
}
