import type { ExpoConfig } from "expo/config";

import brand from "./branding/brand.json";
import { version } from "./package.json";

const PERMISSION_TEXTS = {
  ar: {
    NSCameraUsageDescription:
      "تُستخدم الكاميرا لتصوير إيصالات مصروفاتك وفواتيرها.",
    NSPhotoLibraryUsageDescription:
      "تُستخدم الصور التي تختارها لإرفاق الإيصالات بمصروفاتك.",
    NSFaceIDUsageDescription: "تُستخدم بصمة الوجه لفتح التطبيق دون رمز تحقق.",
  },
  en: {
    NSCameraUsageDescription:
      "The camera is used to photograph your receipts and invoices.",
    NSPhotoLibraryUsageDescription:
      "The photos you choose are attached to your expenses as receipts.",
    NSFaceIDUsageDescription:
      "Face ID unlocks the app without a verification code.",
  },
};

// Expo's template and modules declare these, and the app uses none of them.
const UNUSED_ANDROID_PERMISSIONS = [
  "android.permission.ACCESS_WIFI_STATE",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.VIBRATE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
];

function getNativeStrings(language: "ar" | "en"): Record<string, object> {
  const appName = brand.appName[language];
  return {
    ios: { CFBundleDisplayName: appName, ...PERMISSION_TEXTS[language] },
    android: { app_name: appName },
  };
}

// Both platforms require a higher build number for each update.
const [major, minor, patch] = version.split(".").map(Number);
const buildNumber = major * 1_000_000 + minor * 1_000 + patch;

const config: ExpoConfig = {
  name: brand.appName.en,
  slug: brand.scheme,
  scheme: brand.scheme,
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  primaryColor: brand.colors.light.accent,
  icon: "./branding/images/icon.png",
  locales: { ar: getNativeStrings("ar"), en: getNativeStrings("en") },
  ios: {
    bundleIdentifier: brand.iosBundleIdentifier,
    buildNumber: String(buildNumber),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      ...PERMISSION_TEXTS.en,
    },
  },
  android: {
    package: brand.androidPackage,
    versionCode: buildNumber,
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: "./branding/images/adaptive-icon.png",
      monochromeImage: "./branding/images/adaptive-icon.png",
      backgroundColor: brand.colors.light.accent,
    },
  },
  plugins: [
    // Without scene support, an app built with Xcode 27 crashes at launch.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    [
      "expo-camera",
      {
        barcodeScannerEnabled: false,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ["expo-image-picker", { microphonePermission: false }],
    "expo-local-authentication",
    // `supportsRTL` must stay unset: it overrides the language chosen in Settings.
    ["expo-localization", { supportedLocales: ["en", "ar"] }],
    ["expo-router", { sitemap: false }],
    "expo-secure-store",
    [
      "expo-splash-screen",
      {
        image: "./branding/images/splash.png",
        imageWidth: 112,
        backgroundColor: "#F2F2F7",
        dark: { backgroundColor: "#000000" },
      },
    ],
    "./device/config-plugins/with-android-recents-privacy",
    "./device/config-plugins/with-ios-backup-exclusion",
  ],
};

export default config;
