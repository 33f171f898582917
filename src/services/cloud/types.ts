/** Marks a file as the app's, and says what it holds without a download. */
export interface FileLabel {
  readonly kind: "project" | "image";
  /** The id of the project or image. In a listed file it is unvalidated text. */
  readonly key: string;
  /** The image that a project file refers to. */
  readonly imageId: string | null;
}

export interface RemoteFile {
  readonly id: string;
  readonly name: string;
  /** Changes with every upload. Revisions have no order: compare them for equality only. */
  readonly revision: string;
  readonly byteCount: number;
  readonly label: FileLabel;
}

export interface FileUpload {
  /** The file to replace or, with `isNew`, an id from `reserveId`. */
  readonly id: string;
  readonly isNew: boolean;
  readonly name: string;
  readonly mimeType: string;
  readonly label: FileLabel;
  readonly bytes: Uint8Array;
}

/** The app's files in one account. Every method rejects with a `CloudError`. */
export interface SyncStore {
  /** May lag behind writes: a file can be missing from the result or have an older revision. */
  list(): Promise<RemoteFile[]>;
  /** The trashed files, which can still be downloaded. */
  listTrash(): Promise<RemoteFile[]>;
  /** Never lags. Resolves with null if the file is absent, trashed or inaccessible. */
  find(fileId: string): Promise<RemoteFile | null>;
  reserveId(): Promise<string>;
  /** Has no precondition, so it can replace an upload that the caller has not seen. */
  upload(upload: FileUpload): Promise<RemoteFile>;
  download(fileId: string): Promise<Uint8Array>;
  trash(fileId: string): Promise<void>;
}

export interface CloudAccount {
  readonly id: string;
  /** The email address, or the account's name where the provider gives no address. */
  readonly displayName: string;
}

export interface Cloud {
  /** Resolves with null when the user cancels. */
  signIn(): Promise<CloudAccount | null>;
  /** Deletes this device's tokens. Makes no request. */
  signOut(): Promise<void>;
  /** Makes no request. */
  getAccount(): Promise<CloudAccount | null>;
  /** The store makes no further request once `signal` aborts. */
  openStore(signal: AbortSignal): SyncStore;
}
