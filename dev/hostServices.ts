import Constants from "expo-constants";
import * as SecureStore from "expo-secure-store";

import { expoAudioPlayer } from "@/src/services/audio/expoAudioPlayer";
import { createNativeAudioSession } from "@/src/services/audio/nativeAudioSession";
import { createNativeSynthEngine } from "@/src/services/audio/nativeSynthEngine";
import { secureTokenStore } from "@/src/services/auth/secureTokenStore";
import { systemScreenReader } from "@/src/services/screenReader";
import type { Services } from "@/src/services/services";

import { createBrowserAudio } from "./audio/browserAudio";
import { FakeAudioSession } from "./FakeAudioSession";
import { FakeScreenReader } from "./FakeScreenReader";
import { FakeTokenStore } from "./FakeTokenStore";
import type { KeyValueStorage } from "./keyValueStorage";

/** What differs between development in a browser and on a phone. */
type HostServices = Pick<Services, "synthEngine" | "audioPlayer" | "screenReader" | "tokenStore"> & {
  audioSession: FakeAudioSession;
  storage: KeyValueStorage;
  /** The computer that runs Metro also runs the development server. */
  metroHostname: string;
};

export function createBrowserServices(): HostServices {
  return {
    ...createBrowserAudio(),
    audioSession: new FakeAudioSession(),
    screenReader: new FakeScreenReader(),
    tokenStore: new FakeTokenStore(localStorage),
    storage: localStorage,
    metroHostname: location.hostname,
  };
}

export function createPhoneServices(): HostServices {
  return {
    synthEngine: createNativeSynthEngine(),
    audioPlayer: expoAudioPlayer,
    audioSession: new FakeAudioSession(createNativeAudioSession()),
    screenReader: systemScreenReader,
    tokenStore: secureTokenStore,
    storage: SecureStore,
    metroHostname: new URL(`http://${Constants.expoConfig?.hostUri}`).hostname,
  };
}
