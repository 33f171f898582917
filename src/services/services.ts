import type { Cloud } from "@/services/cloud/types";
import type { CrashReporting } from "@/services/crashReporting";
import type { DocumentPicker } from "@/services/documentPicker";
import type { FileStorage } from "@/services/fileStorage";
import type { Haptics } from "@/services/haptics";
import type { ImagePicker } from "@/services/imagePicker";
import type { ImageProcessor } from "@/services/imageProcessor";
import type { Sharing } from "@/services/sharing";
import type { SqlConnection } from "@/services/sqlite";

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** Every device capability that the app uses. An entry point builds it and hands it to `App`. */
export interface Services {
  openDatabase(): Promise<SqlConnection>;
  readonly keyValueStorage: KeyValueStorage;
  readonly files: FileStorage;
  readonly images: ImageProcessor;
  readonly imagePicker: ImagePicker;
  readonly documentPicker: DocumentPicker;
  readonly sharing: Sharing;
  readonly haptics: Haptics;
  /** Null in a build without a Google client id. */
  readonly cloud: Cloud | null;
  readonly crashReporting: CrashReporting;
  readonly appVersion: string;
  copyText(text: string): Promise<void>;
  /** Calls `listener` when the app enters or leaves the foreground. Returns the unsubscriber. */
  subscribeToForeground(listener: (isForeground: boolean) => void): () => void;
  /** Calls `listener` when the device joins a network. Returns the unsubscriber. */
  subscribeToReconnect(listener: () => void): () => void;
  openSystemSettings(): Promise<void>;
  /** The separator of the device's region, which decides how a typed "1,500" is read. */
  getDecimalSeparator(): "." | ",";
  generateId(): string;
  /** Milliseconds since the epoch. */
  getTime(): number;
}
