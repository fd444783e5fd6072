import Constants from "expo-constants";

import { APP_LINK_PATH, parseBuildSettings } from "./buildSettings";

export const BUILD_SETTINGS = parseBuildSettings({ ...Constants.expoConfig?.extra?.settings });

/** The verified HTTPS links that open the app all start with this. */
export const APP_LINK_PREFIX = `https://${BUILD_SETTINGS.appLinkHost}${APP_LINK_PATH}`;
