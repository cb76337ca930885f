import type { ExpoConfig } from "expo/config";
import english from "./assets/permissions/en.json";
import manifest from "./package.json";

// Two ids, so that a dev build installs beside the store's.
const isRelease = process.env.APP_VARIANT === "release";
const appId = (process.env.APP_ID || "app.nefes") + (isRelease ? "" : ".dev");

const serverUrl = isRelease ? process.env.PUBLIC_URL : undefined;
if (isRelease && !serverUrl?.startsWith("https://")) {
  throw new Error("A release build needs PUBLIC_URL, the server's https address.");
}

// A topic's link opens in the app once the host vouches for it (docs/release.md).
const linkHosts = serverUrl ? [new URL(serverUrl).hostname] : [];

const DEEP_SEA = "#06283D";
const reasons = english.ios;

export default {
  name: isRelease ? "Nefes" : "Nefes Dev",
  slug: "nefes",
  version: manifest.version,
  scheme: isRelease ? "nefes" : "nefes-dev",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  locales: { en: "./assets/permissions/en.json", tr: "./assets/permissions/tr.json" },
  ios: {
    bundleIdentifier: appId,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: isRelease ? {} : { NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: appId,
    allowBackup: false,
    intentFilters: linkHosts.map((host) => ({
      action: "VIEW",
      autoVerify: true,
      category: ["BROWSABLE", "DEFAULT"],
      data: [{ scheme: "https", host, pathPrefix: "/topics/" }],
    })),
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/adaptive-icon.png",
      backgroundColor: DEEP_SEA,
    },
    blockedPermissions: isRelease ? ["android.permission.SYSTEM_ALERT_WINDOW"] : [],
  },
  web: { name: "Nefes", output: "single", favicon: "./assets/images/favicon.png", themeColor: DEEP_SEA },
  plugins: [
    "expo-router",
    "expo-background-task",
    "expo-font",
    "expo-image",
    "expo-video",
    "@react-native-community/datetimepicker",
    ["expo-dev-client", { addGeneratedScheme: !isRelease }],
    ["expo-localization", { supportedLocales: ["tr", "en"] }],
    [
      "expo-splash-screen",
      { image: "./assets/images/splash.png", imageWidth: 160, backgroundColor: DEEP_SEA },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-notifications", { icon: "./assets/images/notification-icon.png", color: "#0A66B8" }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: reasons.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      "expo-camera",
      {
        cameraPermission: reasons.NSCameraUsageDescription,
        microphonePermission: reasons.NSMicrophoneUsageDescription,
        barcodeScannerEnabled: false,
      },
    ],
    ["expo-image-picker", { photosPermission: reasons.NSPhotoLibraryUsageDescription }],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: { serverUrl },
} satisfies ExpoConfig;
