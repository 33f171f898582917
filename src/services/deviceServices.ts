import AsyncStorage from "@react-native-async-storage/async-storage";
import { setStringAsync } from "expo-clipboard";
import { randomUUID } from "expo-crypto";
import { getLocales } from "expo-localization";
import { AppState, Linking } from "react-native";

import { deviceDocumentPicker } from "@/services/documentPicker";
import { deviceFileStorage } from "@/services/fileStorage";
import { deviceHaptics } from "@/services/haptics";
import { deviceImagePicker } from "@/services/imagePicker";
import { createImageProcessor } from "@/services/imageProcessor";
import type { Services } from "@/services/services";
import { deviceSharing } from "@/services/sharing";
import { openDeviceDatabase } from "@/services/sqlite";

export function createDeviceServices(): Services {
  return {
    openDatabase: openDeviceDatabase,
    keyValueStorage: AsyncStorage,
    files: deviceFileStorage,
    images: createImageProcessor(deviceFileStorage),
    imagePicker: deviceImagePicker,
    documentPicker: deviceDocumentPicker,
    sharing: deviceSharing,
    haptics: deviceHaptics,
    async copyText(text) {
      const isCopied = await setStringAsync(text);
      if (!isCopied) throw new Error(`The clipboard rejected ${text.length} characters`);
    },
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener("change", (status) =>
        listener(status === "active"),
      );
      return () => subscription.remove();
    },
    openSystemSettings: () => Linking.openSettings(),
    getDecimalSeparator: () => (getLocales()[0].decimalSeparator === "," ? "," : "."),
    generateId: randomUUID,
    getTime: Date.now,
  };
}
