import { getDocumentAsync } from "expo-document-picker";

import type { DocumentPicker } from "@/services/documentPicker";
import { createImageProcessor } from "@/services/imageProcessor";
import type { Services } from "@/services/services";
import type { Sharing } from "@/services/sharing";

import { openBrowserFileStorage } from "./browserFileStorage";

const browserDocumentPicker: DocumentPicker = {
  async pickDocument() {
    const file = (await getDocumentAsync({ type: "*/*", base64: false })).assets?.[0].file;
    if (!file) return null;
    return {
      fileName: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      discard() {},
    };
  },
};

const downloadSharing: Sharing = {
  async shareTextFile({ fileName, mimeType, text }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = fileName;
    link.click();
  },
  deleteSharedFiles() {},
};

/** Returns `deviceServices` with stand-ins for what a browser lacks. */
export async function addBrowserStandIns(deviceServices: Services): Promise<Services> {
  const files = await openBrowserFileStorage();
  return {
    ...deviceServices,
    files,
    images: createImageProcessor(files),
    imagePicker: { ...deviceServices.imagePicker, recoverPendingImage: async () => null },
    documentPicker: browserDocumentPicker,
    sharing: downloadSharing,
    openSystemSettings: async () => alert("A phone opens its system settings here."),
  };
}
