import type { SocketFactory } from "@/device/socket";

import { findSessionAccount } from "./auth";
import type { Store } from "./store";

const NORMAL_CLOSE_CODE = 1000;
const ABNORMAL_CLOSE_CODE = 1006;
const UNAUTHORIZED_CLOSE_CODE = 4401;

export type FakeSockets = {
  createSocket: SocketFactory;
  countOpenSockets: () => number;
  /** While unavailable, open sockets are dropped and new ones fail to connect. */
  setSocketsAvailable: (isAvailable: boolean) => void;
};

function deferCall(callback: () => void): void {
  void Promise.resolve().then(callback);
}

export function createFakeSockets(store: Store): FakeSockets {
  const closeFunctions = new Set<(code: number) => void>();
  let areSocketsAvailable = true;

  return {
    createSocket(_path, listeners) {
      let token = "";

      function closeSocket(code: number): void {
        store.accounts.forEach(({ changeListeners }) =>
          changeListeners.delete(sendChangedEvent),
        );
        if (closeFunctions.delete(closeSocket))
          deferCall(() => listeners.onClose(code));
      }

      function sendChangedEvent(): void {
        deferCall(() => {
          if (!findSessionAccount(store, token))
            closeSocket(UNAUTHORIZED_CLOSE_CODE);
          if (closeFunctions.has(closeSocket))
            listeners.onMessage(JSON.stringify({ type: "changed" }));
        });
      }

      closeFunctions.add(closeSocket);
      deferCall(() => {
        if (!areSocketsAvailable) closeSocket(ABNORMAL_CLOSE_CODE);
        if (closeFunctions.has(closeSocket)) listeners.onOpen();
      });
      return {
        send(text) {
          token = JSON.parse(text).token;
          findSessionAccount(store, token)?.changeListeners.add(
            sendChangedEvent,
          );
          sendChangedEvent();
        },
        close: () => closeSocket(NORMAL_CLOSE_CODE),
      };
    },
    countOpenSockets: () => closeFunctions.size,
    setSocketsAvailable(isAvailable) {
      areSocketsAvailable = isAvailable;
      if (!isAvailable)
        closeFunctions.forEach((closeSocket) =>
          closeSocket(ABNORMAL_CLOSE_CODE),
        );
    },
  };
}
