const { version } = require("./package.json");
const { background, glow } = require("./src/theme/tokens.json");

const APP_ID = "app.groupedmail";

// Expo's template and libraries ask for these. Files come through the system picker, and contacts are only read.
const UNUSED_PERMISSIONS = [
  "WRITE_CONTACTS",
  "READ_EXTERNAL_STORAGE",
  "WRITE_EXTERNAL_STORAGE",
  "DOWNLOAD_WITHOUT_NOTIFICATION",
  "SYSTEM_ALERT_WINDOW",
  "VIBRATE",
  "WAKE_LOCK",
  "ACCESS_WIFI_STATE",
  "USE_BIOMETRIC",
  "USE_FINGERPRINT",
];

module.exports = {
  expo: {
    name: "Grouped Mail",
    slug: "grouped-mail",
    version,
    icon: "./assets/icon.png",
    orientation: "default",
    userInterfaceStyle: "dark",
    backgroundColor: background,
    ios: { bundleIdentifier: APP_ID, supportsTablet: true },
    android: {
      package: APP_ID,
      adaptiveIcon: {
        foregroundImage: "./assets/adaptive-icon.png",
        monochromeImage: "./assets/adaptive-icon.png",
        backgroundColor: glow,
      },
      // Keeps the mail database out of cloud backups.
      allowBackup: false,
      blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    },
    web: { bundler: "metro", output: "single", favicon: "./assets/favicon.png", themeColor: background },
    plugins: [
      ["expo-splash-screen", { image: "./assets/splash.png", imageWidth: 160, backgroundColor: background }],
      [
        "expo-contacts",
        {
          contactsPermission:
            "Grouped Mail reads your contacts to show their names and to group mail from all of a person's addresses. They never leave this device.",
        },
      ],
      ["expo-secure-store", { faceIDPermission: false }],
      "expo-sqlite",
      "@config-plugins/react-native-blob-util",
      "@config-plugins/react-native-pdf",
    ],
  },
};
