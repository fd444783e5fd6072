import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";

import { App } from "./src/App";
import { createApiClient } from "./src/services/api/apiClient";
import { expoAudioPlayer } from "./src/services/audio/expoAudioPlayer";
import { createNativeAudioSession } from "./src/services/audio/nativeAudioSession";
import { createNativeSynthEngine } from "./src/services/audio/nativeSynthEngine";
import { createAppleAuthSession } from "./src/services/auth/appleAuthSession";
import { secureTokenStore } from "./src/services/auth/secureTokenStore";
import { createStoreBilling } from "./src/services/billing/storeBilling";
import { systemClock } from "./src/services/clock";
import { APP_LINK_PREFIX, BUILD_SETTINGS } from "./src/services/config/appConfig";
import { createBugsnagReporter } from "./src/services/crash-reporting/bugsnagReporter";
import { deviceNetwork } from "./src/services/network/deviceNetwork";
import { localPushService } from "./src/services/push/localPushService";
import { systemScreenReader } from "./src/services/screenReader";
import type { Services } from "./src/services/services";
import { sqliteDatabase } from "./src/storage/sqliteDatabase";

const { apiUrl, appleServicesId, bugsnagApiKey } = BUILD_SETTINGS;

const services: Services = {
  // First, so that it reports a failure in creating the others.
  crashReporter: createBugsnagReporter(bugsnagApiKey, deviceNetwork),
  synthEngine: createNativeSynthEngine(),
  audioPlayer: expoAudioPlayer,
  audioSession: createNativeAudioSession(),
  apiClient: createApiClient({ baseUrl: apiUrl, tokenStore: secureTokenStore }),
  tokenStore: secureTokenStore,
  database: sqliteDatabase,
  appleAuth: createAppleAuthSession({ appLinkPrefix: APP_LINK_PREFIX, appleServicesId }),
  billing: createStoreBilling(deviceNetwork, systemClock),
  push: localPushService,
  network: deviceNetwork,
  screenReader: systemScreenReader,
  clock: systemClock,
};

// The app hides the splash screen once its fonts and data have loaded.
void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
