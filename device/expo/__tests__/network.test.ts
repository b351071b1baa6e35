import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

import { network } from "../network";

jest.mock("expo-network");

test.each([
  ["airplane mode", false, { isConnected: false, isInternetReachable: false }],
  [
    "a company network without internet",
    true,
    { isConnected: true, isInternetReachable: false },
  ],
  ["an unknown state", true, {}],
])("isOnline for %s is %s", async (_name, expectedIsOnline, state) => {
  getNetworkStateAsync.mockResolvedValue(state);

  expect(await network.isOnline()).toBe(expectedIsOnline);
});

test("repeated events with the same state notify once", () => {
  const listener = jest.fn();
  network.subscribe(listener);
  const [emitState] = addNetworkStateListener.mock.lastCall;

  [true, true, false, false, true].forEach((isConnected) =>
    emitState({ isConnected }),
  );

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});
