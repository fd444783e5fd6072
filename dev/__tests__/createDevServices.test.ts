import { getAdapter } from "axios";
import { NativeModules } from "react-native";

import { installNativeModule } from "@/test/fakes/nativeModule";

import { createDevServices } from "../createDevServices";

jest.mock("axios", () => ({ ...jest.requireActual("axios"), getAdapter: jest.fn() }));
jest.mock("expo-constants", () => ({ expoConfig: { hostUri: "laptop.test:8081" } }));
jest.mock("expo-audio", () => ({}));
jest.mock("expo-secure-store", () => ({ getItem: () => null, getItemAsync: async () => null }));
jest.mock("expo-sqlite", () => ({}));
jest.mock("../audio/browserAudio", () => ({}));

function createServicesOnPhone() {
  NativeModules.NativeSynth = {};
  const nativeSession = installNativeModule("AudioSession", { getOutputRoute: async () => "speaker" });
  const sendRequest = jest.fn().mockResolvedValue({ status: 204 });
  jest.mocked(getAdapter).mockReturnValue(sendRequest);
  return { services: createDevServices(), nativeSession, sendRequest };
}

it("calls the development server on the computer that runs Metro", async () => {
  const { services, sendRequest } = createServicesOnPhone();

  await services.apiClient.signOut();

  expect(sendRequest.mock.lastCall[0].baseURL).toBe("http://laptop.test:3000");
});

it("fails API calls while the network is switched off", async () => {
  const { services } = createServicesOnPhone();

  services.network.setOnline(false);

  await expect(services.apiClient.signOut()).rejects.toMatchObject({ code: "offline" });
});

it("reports the phone's real interruptions", () => {
  const { services, nativeSession } = createServicesOnPhone();
  const listener = jest.fn();
  services.audioSession.addListener(listener);

  nativeSession.emit("onInterrupted", { cause: "focusLost" });

  expect(listener.mock.calls).toEqual([[{ type: "interrupted", cause: "focusLost" }]]);
});
