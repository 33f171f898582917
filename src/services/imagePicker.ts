import * as ExpoImagePicker from "expo-image-picker";

import { waitForPickerDismissal } from "@/services/pickerDismissal";

export type ImageSource = "gallery" | "camera";

export interface PickedImage {
  /** A temporary file. */
  readonly uri: string;
  readonly fileName: string | null;
  readonly mimeType: string | null;
}

export interface ImagePicker {
  /** Prompts if the system still allows it. Limited photo access counts as granted. */
  requestPermission(source: ImageSource): Promise<boolean>;
  /** Checks without prompting. */
  hasPermission(source: ImageSource): Promise<boolean>;
  /** Resolves with null when the user cancels. Rejects on a device without a camera. */
  pickImage(source: ImageSource): Promise<PickedImage | null>;
  /** Returns, once, a picture that was taken while Android had destroyed the app's activity. */
  recoverPendingImage(): Promise<PickedImage | null>;
}

const PICKER_OPTIONS: ExpoImagePicker.ImagePickerOptions = { mediaTypes: ["images"], quality: 1 };

function convertResult({ assets }: ExpoImagePicker.ImagePickerResult): PickedImage | null {
  const asset = assets?.[0];
  if (!asset) return null;
  return { uri: asset.uri, fileName: asset.fileName ?? null, mimeType: asset.mimeType ?? null };
}

export const deviceImagePicker: ImagePicker = {
  async requestPermission(source) {
    const { granted } = await (source === "camera"
      ? ExpoImagePicker.requestCameraPermissionsAsync()
      : ExpoImagePicker.requestMediaLibraryPermissionsAsync());
    return granted;
  },
  async hasPermission(source) {
    const { granted } = await (source === "camera"
      ? ExpoImagePicker.getCameraPermissionsAsync()
      : ExpoImagePicker.getMediaLibraryPermissionsAsync());
    return granted;
  },
  async pickImage(source) {
    const pickedImage = convertResult(
      await (source === "camera"
        ? ExpoImagePicker.launchCameraAsync(PICKER_OPTIONS)
        : ExpoImagePicker.launchImageLibraryAsync(PICKER_OPTIONS)),
    );
    if (pickedImage) await waitForPickerDismissal();
    return pickedImage;
  },
  async recoverPendingImage() {
    const result = await ExpoImagePicker.getPendingResultAsync();
    return result && "assets" in result ? convertResult(result) : null;
  },
};
