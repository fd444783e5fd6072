import "react-native-gesture-handler/jestSetup";

import { setUpTests } from "react-native-reanimated";

import { createSeededRandom } from "@/domain/random";
import { installIdleCallbacks } from "@/test/fakes/idleCallbacks";

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/lib/module/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
// jest-expo's mock of the native module lacks this method.
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  performAndroidHapticsAsync: async () => {},
}));

setUpTests();
installIdleCallbacks();

// Each test sees the same shuffles and generated questions on every run. Set TEST_SEED to try others.
beforeEach(() => {
  Math.random = createSeededRandom(`${process.env.TEST_SEED ?? ""}${expect.getState().currentTestName}`);
});
