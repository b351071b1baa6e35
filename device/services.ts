import type { AxiosInstance } from "axios";
import type { ComponentType } from "react";

import type { AppState } from "./app-state";
import type { Biometrics } from "./biometrics";
import type { Camera } from "./camera";
import type { Clock } from "./clock";
import type { DatePickerProps } from "./date-picker";
import type { Dialogs } from "./dialogs";
import type { Files } from "./files";
import type { Haptics } from "./haptics";
import type { LayoutDirection } from "./layout-direction";
import type { Network } from "./network";
import type { Pickers } from "./pickers";
import type { SecureStore } from "./secure-store";
import type { SocketFactory } from "./socket";
import type { SqlConnection } from "./sql-connection";
import type { SystemSettings } from "./system-settings";
import type { TabBarProps } from "./tab-bar";

/** The dependencies that an entry point or a test injects into the app. */
export interface Services {
  appState: AppState;
  biometrics: Biometrics;
  camera: Camera;
  clock: Clock;
  createSocket: SocketFactory;
  createUuid: () => string;
  DatePicker: ComponentType<DatePickerProps>;
  dialogs: Dialogs;
  files: Files;
  /** Returns ISO 639 codes such as "ar", most preferred first. */
  getDeviceLanguages: () => string[];
  haptics: Haptics;
  /** Has the server's `baseURL`, and no timeout or authorization header. */
  httpClient: AxiosInstance;
  layoutDirection: LayoutDirection;
  network: Network;
  pickers: Pickers;
  secureStore: SecureStore;
  sqlConnection: SqlConnection;
  systemSettings: SystemSettings;
  TabBar: ComponentType<TabBarProps>;
}
