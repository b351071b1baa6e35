import type { Socket } from "@/device/socket";

import type { SyncServices } from "./context";

const INITIAL_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

type EventSocketOptions = {
  token: string;
  onEvent: () => void;
  onUnauthorized: () => void;
};

/** Keeps a socket to `/events` open, reconnecting with backoff. Returns the function that closes it. */
export function openEventSocket(
  { createSocket, clock }: Pick<SyncServices, "createSocket" | "clock">,
  { token, onEvent, onUnauthorized }: EventSocketOptions,
): () => void {
  let socket: Socket;
  let isClosed = false;
  let reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
  let cancelReconnect: (() => void) | undefined;

  function connectSocket(): void {
    socket = createSocket("/events", {
      onOpen() {
        if (!isClosed) socket.send(JSON.stringify({ token }));
      },
      onMessage() {
        // A message proves the subscription; a failing server can still accept connections.
        reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
        if (!isClosed) onEvent();
      },
      onClose(code) {
        if (isClosed) return;
        if (code === UNAUTHORIZED_CLOSE_CODE) return onUnauthorized();
        cancelReconnect = clock.startTimer(connectSocket, reconnectDelayMs);
        reconnectDelayMs = Math.min(
          reconnectDelayMs * 2,
          MAX_RECONNECT_DELAY_MS,
        );
      },
    });
  }

  connectSocket();
  return () => {
    isClosed = true;
    cancelReconnect?.();
    socket.close();
  };
}
