import { createEmployeeApi } from "@/api/employee-api";

import type { SessionContext, SyncContext } from "./context";
import { createPagePrefetcher } from "./documents";
import { openEventSocket } from "./event-socket";
import { createOutboxRunner } from "./outbox-runner";
import { createPullScheduler } from "./pull-scheduler";

/** The outbox runner, pulls and event socket of one session. */
export interface SessionSync {
  context: SessionContext;
  runOutbox(): void;
  pull(): Promise<boolean>;
  /** Aborts every request. No response is stored afterwards. */
  stop(): void;
}

type SessionSyncOptions = { token: string; onUnauthorized: () => void };

export function startSessionSync(
  syncContext: SyncContext,
  { token, ...options }: SessionSyncOptions,
): SessionSync {
  const { appState, network, callbacks } = syncContext;
  const controller = new AbortController();
  const { signal } = controller;
  // Null until the first report of the network.
  let isOnline: boolean | null = null;
  let isInForeground = appState.getStatus() !== "background";
  let closeSocket: (() => void) | undefined;

  const onUnauthorized = (): void => {
    if (!signal.aborted) options.onUnauthorized();
  };
  const api = createEmployeeApi(syncContext, { token, signal, onUnauthorized });
  const context = { ...syncContext, api, signal };
  const prefetchPages = createPagePrefetcher(context);
  const pull = createPullScheduler(context, {
    canRetry: () => isOnline === true && isInForeground,
    onPulled() {
      runOutbox();
      prefetchPages();
    },
  });
  const runOutbox = createOutboxRunner({ ...context, pull, prefetchPages });

  function applyConnectivity(): void {
    closeSocket?.();
    closeSocket = undefined;
    runOutbox();
    if (signal.aborted || !isOnline || !isInForeground) return;

    void pull();
    closeSocket = openEventSocket(context, {
      token,
      onEvent: pull,
      onUnauthorized,
    });
  }

  function setOnline(value: boolean): void {
    if (value === isOnline || signal.aborted) return;
    isOnline = value;
    callbacks.onStatusChange({ isOnline });
    applyConnectivity();
  }

  const unsubscribeNetwork = network.subscribe(setOnline);
  const unsubscribeAppState = appState.subscribe((status) => {
    if (isInForeground === (status !== "background")) return;
    isInForeground = !isInForeground;
    applyConnectivity();
    // A suspended app receives no network events.
    if (isInForeground) network.isOnline().then(setOnline, callbacks.onError);
  });
  network.isOnline().then(setOnline, callbacks.onError);

  return {
    context,
    runOutbox,
    pull,
    stop() {
      controller.abort();
      unsubscribeNetwork();
      unsubscribeAppState();
      applyConnectivity();
    },
  };
}
