import { AxiosError, getAdapter, type AxiosAdapter } from "axios";
import { Platform } from "react-native";

import { createApiClient } from "@/src/services/api/apiClient";
import { deviceNetwork } from "@/src/services/network/deviceNetwork";
import type { Services } from "@/src/services/services";
import { sqliteDatabase } from "@/src/storage/sqliteDatabase";

import { consoleCrashReporter } from "./consoleCrashReporter";
import { FakeAppleAuth } from "./FakeAppleAuth";
import type { FakeAudioSession } from "./FakeAudioSession";
import { FakeBilling } from "./FakeBilling";
import { FakeNetwork } from "./FakeNetwork";
import { FakePush } from "./FakePush";
import { createBrowserServices, createPhoneServices } from "./hostServices";
import { ShiftableClock } from "./ShiftableClock";

const SERVER_PORT = process.env.EXPO_PUBLIC_DEV_SERVER_PORT ?? "3000";

/** `Services`, with the stand-ins' own types, so that the dev menu can control them. */
export type DevServices = Services & {
  audioSession: FakeAudioSession;
  appleAuth: FakeAppleAuth;
  billing: FakeBilling;
  push: FakePush;
  network: FakeNetwork;
  clock: ShiftableClock;
};

export function createDevServices(): DevServices {
  const { storage, metroHostname, ...hostServices } =
    Platform.OS === "web" ? createBrowserServices() : createPhoneServices();
  const clock = new ShiftableClock(storage);
  const network = new FakeNetwork();
  deviceNetwork.addListener((isOnline) => network.setOnline(isOnline));

  return {
    ...hostServices,
    apiClient: createApiClient({
      baseUrl: `http://${metroHostname}:${SERVER_PORT}`,
      tokenStore: hostServices.tokenStore,
      adapter: createSwitchedAdapter(network),
    }),
    database: sqliteDatabase,
    appleAuth: new FakeAppleAuth(),
    billing: new FakeBilling({ clock, network, storage }),
    push: new FakePush(storage),
    crashReporter: consoleCrashReporter,
    network,
    clock,
  };
}

/** Makes requests fail while `network` is switched off, as they would without a connection. */
function createSwitchedAdapter(network: FakeNetwork): AxiosAdapter {
  return async (request) => {
    if (!network.isConnected)
      throw new AxiosError("Network Error (simulated)", AxiosError.ERR_NETWORK, request);
    return getAdapter("xhr")(request);
  };
}
