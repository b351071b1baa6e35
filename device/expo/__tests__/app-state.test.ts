import { AppState } from "react-native";

import { appState } from "../app-state";

test.each([
  ["active", "active"],
  ["background", "background"],
  ["inactive", "inactive"],
  ["unknown", "inactive"],
])("the native state %s is reported as %s", (nativeState, expectedStatus) => {
  const listener = jest.fn();
  appState.subscribe(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  emitState(nativeState);

  expect(listener).toHaveBeenCalledWith(expectedStatus);
});
