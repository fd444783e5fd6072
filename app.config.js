const tsx = require("tsx/cjs/api");

const { version } = require("./package.json");
const blockedPermissions = require("./plugins/blockedPermissions");

const { COLORS } = tsx.require("./src/components/ui/tokens.ts", __filename);
const { APP_LINK_PATH, parseBuildSettings } = tsx.require(
  "./src/services/config/buildSettings.ts",
  __filename,
);

const APP_ID = "com.earshape.app";
const FIREBASE_PERMISSION = "com.google.android.c2dm.permission.RECEIVE";

/** An empty variable counts as unset. docs/phone-builds.md lists the variables. */
function readVariable(name) {
  return process.env[name]?.trim() || undefined;
}

const settings = parseBuildSettings({
  apiUrl: readVariable("EARSHAPE_API_URL"),
  appLinkHost: readVariable("EARSHAPE_APP_LINK_HOST"),
  appleServicesId: readVariable("EARSHAPE_APPLE_SERVICES_ID"),
  bugsnagApiKey: readVariable("EARSHAPE_BUGSNAG_API_KEY"),
});
const googleServicesFile = readVariable("EARSHAPE_GOOGLE_SERVICES_FILE");

/** @type {import("expo/config").ExpoConfig} */
module.exports = {
  name: "Earshape",
  slug: "earshape",
  version,
  platforms: ["ios", "android"],
  // Opens a development build on Android. Any app can claim a scheme, so sign-in uses only HTTPS app links.
  scheme: "earshape",
  orientation: "portrait",
  userInterfaceStyle: "light",
  primaryColor: COLORS.brand,
  backgroundColor: COLORS.background,
  icon: "./assets/icons/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: "1",
    // The first version on which an authentication session can return to an HTTPS app link.
    deploymentTarget: "17.4",
    supportsTablet: true,
    // An iPad app that allows multitasking must support every orientation.
    requireFullScreen: true,
    // The authentication session checks `webcredentials`, and the emailed link `applinks`.
    associatedDomains: [`applinks:${settings.appLinkHost}`, `webcredentials:${settings.appLinkHost}`],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: "./assets/icons/adaptive-icon.png",
      monochromeImage: "./assets/icons/monochrome-icon.png",
      backgroundColor: COLORS.brand,
    },
    googleServicesFile,
    blockedPermissions: googleServicesFile
      ? blockedPermissions
      : [...blockedPermissions, FIREBASE_PERMISSION],
    intentFilters: [
      {
        action: "VIEW",
        autoVerify: true,
        category: ["BROWSABLE", "DEFAULT"],
        data: [{ scheme: "https", host: settings.appLinkHost, pathPrefix: `${APP_LINK_PATH}/` }],
      },
    ],
  },
  plugins: [
    [
      "expo-audio",
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ["expo-notifications", { icon: "./assets/icons/notification-icon.png", color: COLORS.brand }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      { image: "./assets/icons/splash-icon.png", imageWidth: 200, backgroundColor: COLORS.brand },
    ],
    "./plugins/withSynth",
  ],
  experiments: { reactCompiler: true },
  extra: { settings },
};
