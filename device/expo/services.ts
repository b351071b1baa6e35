import { create as createHttpClient } from "axios";
import { randomUUID } from "expo-crypto";
import { openSettings } from "expo-linking";

import { systemClock } from "../clock";
import type { Services } from "../services";
import { createSocketFactory } from "../socket";
import { appState } from "./app-state";
import { biometrics } from "./biometrics";
import { camera } from "./camera";
import { DatePicker } from "./date-picker";
import { getDeviceLanguages } from "./device-languages";
import { dialogs } from "./dialogs";
import { files } from "./files";
import { haptics } from "./haptics";
import { layoutDirection } from "./layout-direction";
import { network } from "./network";
import { pickers } from "./pickers";
import { secureStore } from "./secure-store";
import { createSqlConnection } from "./sql-connection";
import { TabBar } from "./tab-bar";

export function createExpoServices(apiUrl: string): Services {
  return {
    appState,
    biometrics,
    camera,
    clock: systemClock,
    createSocket: createSocketFactory(apiUrl),
    createUuid: randomUUID,
    DatePicker,
    dialogs,
    files,
    getDeviceLanguages,
    haptics,
    // Only XMLHttpRequest uploads a file by URI and reports its progress.
    httpClient: createHttpClient({ baseURL: apiUrl, adapter: "xhr" }),
    layoutDirection,
    network,
    pickers,
    secureStore,
    sqlConnection: createSqlConnection(),
    systemSettings: { open: openSettings },
    TabBar,
  };
}
