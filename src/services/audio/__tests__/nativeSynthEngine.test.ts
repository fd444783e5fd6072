import { AppState, TurboModuleRegistry } from "react-native";

import { createNativeSynthEngine } from "../nativeSynthEngine";

it.each([
  ["background", 1],
  ["inactive", 0],
] as const)("in the app state %s, suspends the output %i times", (appState, expectedCallCount) => {
  const suspendOutput = jest.fn();
  const addEventListener = jest.spyOn(AppState, "addEventListener");
  jest.spyOn(TurboModuleRegistry, "getEnforcing").mockReturnValueOnce({ suspendOutput } as never);
  createNativeSynthEngine();

  addEventListener.mock.lastCall![1](appState);

  expect(suspendOutput).toHaveBeenCalledTimes(expectedCallCount);
});
