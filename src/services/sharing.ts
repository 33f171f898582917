import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export interface SharedTextFile {
  /** Without path separators or other characters that a file system rejects. */
  readonly fileName: string;
  readonly mimeType: "text/csv" | "text/plain";
  readonly text: string;
}

export interface Sharing {
  /** Writes the file and opens the share sheet. Also resolves when the user cancels the sheet. */
  shareTextFile(file: SharedTextFile): Promise<void>;
  /** Call at launch only: a receiving app may still be reading a file after its sheet closes. */
  deleteSharedFiles(): void;
}

const SHARE_DIRECTORY = "shared";

/** Characters that `Paths.join` leaves in a URI, and that `java.net.URI` rejects on Android. */
const UNESCAPED_PATTERN = /[[\]^|]/g;

const TYPE_IDENTIFIERS = {
  "text/csv": "public.comma-separated-values-text",
  "text/plain": "public.plain-text",
};

export const deviceSharing: Sharing = {
  async shareTextFile({ fileName, mimeType, text }) {
    const directory = new Directory(Paths.cache, SHARE_DIRECTORY, randomUUID());
    directory.create({ intermediates: true });
    const file = new File(
      Paths.join(directory, fileName).replace(UNESCAPED_PATTERN, encodeURIComponent),
    );
    file.create();
    file.write(text);
    // Without an `anchor`, an iPad points the popover at the bottom of the sheet that opened it.
    await shareAsync(file.uri, {
      mimeType,
      UTI: TYPE_IDENTIFIERS[mimeType],
      dialogTitle: fileName,
    });
  },
  deleteSharedFiles() {
    const directory = new Directory(Paths.cache, SHARE_DIRECTORY);
    if (directory.exists) directory.delete();
  },
};
