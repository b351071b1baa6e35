export interface SocketListeners {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also called after a failed connection attempt, and after `close`. */
  onClose(code: number): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

/** Opens a WebSocket to `path` (such as "/events") on the server. */
export type SocketFactory = (
  path: string,
  listeners: SocketListeners,
) => Socket;

export function createSocketFactory(apiUrl: string): SocketFactory {
  const baseUrl = apiUrl.replace(/^http/, "ws").replace(/\/$/, "");

  return (path, listeners) => {
    const socket = new WebSocket(baseUrl + path);
    socket.onopen = () => listeners.onOpen();
    socket.onmessage = (event) => listeners.onMessage(event.data);
    socket.onclose = (event) => listeners.onClose(event.code);
    return socket;
  };
}
