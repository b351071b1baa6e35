import { AppState as NativeAppState, type AppStateStatus } from "react-native";

import type { AppState, AppStatus } from "../app-state";

function toAppStatus(status: AppStateStatus): AppStatus {
  return status === "active" || status === "background" ? status : "inactive";
}

export const appState: AppState = {
  getStatus: () => toAppStatus(NativeAppState.currentState),
  subscribe(listener) {
    const subscription = NativeAppState.addEventListener("change", (status) =>
      listener(toAppStatus(status)),
    );
    return () => subscription.remove();
  },
};
