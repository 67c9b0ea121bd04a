import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = "app.warmdown.journal";
const BACKGROUND_COLOR = "#000000";
const ACCENT_COLOR = "#D4AF37";

const googleIosClientId = process.env.GOOGLE_IOS_CLIENT_ID;

/** Google's iOS redirect scheme is the client id with its dot-separated parts reversed. */
const googlePlugins: ExpoConfig["plugins"] = googleIosClientId
  ? [["@react-native-google-signin/google-signin", { iosUrlScheme: googleIosClientId.split(".").reverse().join(".") }]]
  : [];

const config: ExpoConfig = {
  name: "Warmdown",
  slug: "warmdown",
  version: "0.1.0",
  scheme: "warmdown",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: BACKGROUND_COLOR,
  primaryColor: ACCENT_COLOR,
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    usesAppleSignIn: true,
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // A backup would keep transcripts after the athlete deletes the account.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: BACKGROUND_COLOR,
    },
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    "expo-apple-authentication",
    ["expo-splash-screen", { image: "./assets/splash-icon.png", imageWidth: 160, backgroundColor: BACKGROUND_COLOR }],
    [
      "expo-audio",
      {
        microphonePermission: "Warmdown uses the microphone only while you record a journal entry.",
        enableBackgroundPlayback: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    // Plugins modify the native projects in reverse order, so this one precedes the one that it corrects.
    "./plugins/withoutPushEntitlement",
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: ACCENT_COLOR }],
    "./plugins/withAsyncStorageSize",
    ...googlePlugins,
  ],
  extra: {
    apiBaseUrl: process.env.EXPO_PUBLIC_API_URL,
    googleWebClientId: process.env.GOOGLE_WEB_CLIENT_ID,
    googleIosClientId,
    appleTeamId: process.env.APPLE_TEAM_ID,
  },
};

export default config;
