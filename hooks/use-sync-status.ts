import { useMutation } from "@tanstack/react-query";
import { atom, useAtomValue, useStore } from "jotai";
import { useCallback, useEffect, useEffectEvent } from "react";

import type { Notice, SyncStatus } from "@/sync/context";

import { useSyncEngine } from "./use-sync-engine";

export const syncStatusAtom = atom<SyncStatus>({
  isOnline: true,
  lastSyncAt: null,
  isStale: false,
});
export const lastNoticeAtom = atom<Notice | null>(null);

const isOnlineAtom = atom((get) => get(syncStatusAtom).isOnline);

/** Renders its component after every pull, so a component with a list must not call it. */
export function useSyncStatus(): SyncStatus {
  return useAtomValue(syncStatusAtom);
}

export function useIsOnline(): boolean {
  return useAtomValue(isOnlineAtom);
}

export function useRefresh(): { isRefreshing: boolean; refresh: () => void } {
  const { isPending, mutate } = useMutation({
    mutationFn: useSyncEngine().pull,
  });
  return {
    isRefreshing: isPending,
    refresh: useCallback(() => mutate(), [mutate]),
  };
}

export function useNoticeListener(listener: (notice: Notice) => void): void {
  const store = useStore();
  const handleNotice = useEffectEvent(listener);

  useEffect(
    () =>
      store.sub(lastNoticeAtom, () => {
        const notice = store.get(lastNoticeAtom);
        if (notice) handleNotice(notice);
      }),
    [store],
  );
}
