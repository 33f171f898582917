import AsyncStorage from "@react-native-async-storage/async-storage";
import { setStringAsync } from "expo-clipboard";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { getLocales } from "expo-localization";
import { addNetworkStateListener } from "expo-network";
import { AppState, Linking } from "react-native";

import { createDeviceCloud } from "@/services/cloud/deviceCloud";
import { deviceCrashReporting } from "@/services/crashReporting";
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
    cloud: createDeviceCloud(),
    crashReporting: deviceCrashReporting,
    appVersion: Constants.expoConfig?.version ?? "unknown",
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
    subscribeToReconnect(listener) {
      const subscription = addNetworkStateListener(({ isConnected }) => {
        if (isConnected) listener();
      });
      return () => subscription.remove();
    },
    openSystemSettings: () => Linking.openSettings(),
    getDecimalSeparator: () => (getLocales()[0].decimalSeparator === "," ? "," : "."),
    generateId: randomUUID,
    getTime: Date.now,
  };
}
