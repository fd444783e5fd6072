import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

import { deviceNetwork } from "../deviceNetwork";

jest.mock("expo-network");

it.each([
  [{ isConnected: true }, true],
  [{ isConnected: false }, false],
  [{}, true],
])("reads the state %j as online: %s", async (state, expectedIsOnline) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);

  expect(await deviceNetwork.isOnline()).toBe(expectedIsOnline);
});

it("tells a listener when the connection drops", () => {
  const listener = jest.fn();
  deviceNetwork.addListener(listener);

  jest.mocked(addNetworkStateListener).mock.lastCall![0]({ isConnected: false });

  expect(listener.mock.calls).toEqual([[false]]);
});
