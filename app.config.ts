import type { ExpoConfig } from "expo/config";

/** The two variants install side by side. A local build is never the production one by accident. */
const VARIANTS = {
  development: { name: "Unplot Dev", identifier: "app.unplot.mobile.dev", scheme: "unplot-dev" },
  production: { name: "Unplot", identifier: "app.unplot.mobile", scheme: "unplot" },
};

const variant = VARIANTS[process.env.APP_VARIANT === "production" ? "production" : "development"];

const BRAND_COLOR = "#2450E0";

/** The reason codes that React Native and the Expo modules need for Apple's required-reason APIs. */
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryUserDefaults: ["CA92.1"],
  NSPrivacyAccessedAPICategoryFileTimestamp: ["C617.1", "3B52.1", "0A2A.1"],
  NSPrivacyAccessedAPICategoryDiskSpace: ["E174.1", "85F4.1"],
  NSPrivacyAccessedAPICategorySystemBootTime: ["35F9.1"],
};

const config: ExpoConfig = {
  name: variant.name,
  slug: "unplot",
  version: "1.0.0",
  platforms: ["ios", "android"],
  // Google's OAuth redirect uses the application identifier as its scheme.
  scheme: [variant.scheme, variant.identifier],
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  ios: {
    bundleIdentifier: variant.identifier,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // AsyncStorage holds the preferences, which iOS leaves out of backups by default.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([type, reasons]) => ({
        NSPrivacyAccessedAPIType: type,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: variant.identifier,
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/monochrome-icon.png",
      backgroundColor: BRAND_COLOR,
    },
    // The template adds the first, and the biometric library of expo-secure-store the others.
    blockedPermissions: [
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_FINGERPRINT",
    ],
  },
  plugins: [
    "expo-router",
    "expo-font",
    "expo-image",
    "expo-sqlite",
    "expo-web-browser",
    // A mirrored layout would move the chart image away from the coordinates of its touches.
    ["expo-localization", { supportsRTL: false }],
    [
      "expo-image-picker",
      {
        cameraPermission: "Unplot uses the camera to photograph the chart that you want to read.",
        photosPermission: "Unplot opens the picture of the chart that you choose.",
        microphonePermission: false,
      },
    ],
    ["expo-secure-store", { configureAndroidBackup: false, faceIDPermission: false }],
    "./plugins/withAndroidBackupRules",
    [
      "expo-splash-screen",
      { image: "./assets/images/splash-icon.png", imageWidth: 200, backgroundColor: BRAND_COLOR },
    ],
  ],
  extra: {
    googleIosClientId: process.env.GOOGLE_IOS_CLIENT_ID,
    googleAndroidClientId: process.env.GOOGLE_ANDROID_CLIENT_ID,
  },
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
