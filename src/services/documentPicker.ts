import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

import { waitForPickerDismissal } from "@/services/pickerDismissal";

export interface PickedDocument {
  readonly fileName: string;
  readonly byteCount: number;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the picker's copy of the file. */
  discard(): void;
}

export interface DocumentPicker {
  /** Resolves with null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}

export const deviceDocumentPicker: DocumentPicker = {
  async pickDocument() {
    // Android providers give CSV files many MIME types, and a filter greys out those it misses.
    const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    await waitForPickerDismissal();
    const file = new File(asset.uri);
    return {
      fileName: asset.name,
      // `asset.size` can be missing on Android and 0 on iOS.
      byteCount: file.size,
      readBytes: () => file.bytes(),
      discard() {
        if (file.exists) file.delete();
      },
    };
  },
};
