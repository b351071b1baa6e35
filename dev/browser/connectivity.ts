import { AxiosError, create as createHttpClient } from "axios";

import { createFakeNetwork } from "@/dev/fakes/network";
import type { Services } from "@/device/services";
import { createSocketFactory, type Socket } from "@/device/socket";

import { switches } from "./switches";

function isOnline(): boolean {
  return navigator.onLine && !switches.getValue().isOffline;
}

/** Connects to `apiUrl` such that the offline switch fails requests and closes sockets. */
export function createConnectivity(
  apiUrl: string,
): Pick<Services, "createSocket" | "httpClient" | "network"> {
  const network = createFakeNetwork();
  const httpClient = createHttpClient({ baseURL: apiUrl });
  const openSocket = createSocketFactory(apiUrl);
  const sockets: Socket[] = [];
  let wasOnline = true;

  function applyOnlineState(): void {
    if (!isOnline()) {
      sockets.splice(0).forEach((socket) => socket.close());
    }
    if (isOnline() !== wasOnline) {
      wasOnline = isOnline();
      network.setOnline(wasOnline);
    }
  }

  httpClient.interceptors.request.use((config) => {
    if (!isOnline()) {
      throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
    }
    return config;
  });
  switches.subscribe(applyOnlineState);
  window.addEventListener("online", applyOnlineState);
  window.addEventListener("offline", applyOnlineState);
  applyOnlineState();

  return {
    network,
    httpClient,
    createSocket(path, listeners) {
      const socket = openSocket(path, listeners);
      sockets.push(socket);
      applyOnlineState();
      return socket;
    },
  };
}
