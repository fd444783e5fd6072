import { setAudioModeAsync } from "expo-audio";
import { Platform } from "react-native";

import { installNativeModule } from "@/test/fakes/nativeModule";

import { createNativeAudioSession } from "../nativeAudioSession";

jest.mock("expo-audio", () => ({ setAudioModeAsync: jest.fn() }));

function createSession() {
  const nativeSession = installNativeModule("AudioSession", { activate: jest.fn(), deactivate: jest.fn() });
  const session = createNativeAudioSession();
  const events: unknown[] = [];
  const unsubscribe = session.addListener((event) => events.push(event));
  return { nativeSession, session, events, unsubscribe };
}

it("plays in silent mode, and leaves Android's audio focus to the native module", async () => {
  await createSession().session.activate();

  expect(setAudioModeAsync).toHaveBeenLastCalledWith({
    playsInSilentMode: true,
    interruptionMode: Platform.select({ ios: "doNotMix", android: "mixWithOthers" }),
    shouldPlayInBackground: false,
  });
});

it("rejects when the system refuses audio focus", async () => {
  const { session, nativeSession } = createSession();
  nativeSession.activate.mockRejectedValue(new Error("A call is in progress"));

  await expect(session.activate()).rejects.toThrow("A call is in progress");
});

it("takes no audio focus when it is deactivated during activation", async () => {
  const { session, nativeSession } = createSession();

  await Promise.all([session.activate(), session.deactivate()]);

  expect(nativeSession.activate).not.toHaveBeenCalled();
});

it.each([
  ["onInterrupted", { cause: "focusLost" }, { type: "interrupted", cause: "focusLost" }],
  ["onRouteChanged", { route: "speaker" }, { type: "routeChanged", route: "speaker" }],
])("forwards %s", (eventName, nativeEvent, expectedEvent) => {
  const { nativeSession, events } = createSession();

  nativeSession.emit(eventName, nativeEvent);

  expect(events).toEqual([expectedEvent]);
});

it("forwards nothing after unsubscribing", () => {
  const { nativeSession, events, unsubscribe } = createSession();
  unsubscribe();

  nativeSession.emit("onRouteChanged", { route: "speaker" });

  expect(events).toEqual([]);
});
