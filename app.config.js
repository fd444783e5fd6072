const tsx = require("tsx/cjs/api");

const { version } = require("./package.json");

const { parseBuildSettings } = tsx.require("./src/services/config/buildSettings.ts", __filename);

const APP_ID = "com.earshape.app";

// An empty variable counts as unset. See docs/phone-builds.md.
const settings = parseBuildSettings({
  apiUrl: process.env.EARSHAPE_API_URL || undefined,
  appLinkHost: process.env.EARSHAPE_APP_LINK_HOST || undefined,
  appleServicesId: process.env.EARSHAPE_APPLE_SERVICES_ID || undefined,
  bugsnagApiKey: process.env.EARSHAPE_BUGSNAG_API_KEY || undefined,
});

/** @type {import("expo/config").ExpoConfig} */
module.exports = {
  name: "Earshape",
  slug: "earshape",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "light",
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: { package: APP_ID },
  extra: { settings },
};
