import { useEffect, useMemo, useRef } from "react";

import { useServices } from "@/hooks/use-services";

const AUTOSAVE_DELAY_MS = 1500;

type Autosave = {
  scheduleSave: () => void;
  /** Saves unsaved changes now. Resolves to false if that failed. */
  flushChanges: () => Promise<boolean>;
  discardChanges: () => void;
};

/**
 * Calls `save` after a pause in typing, when the app leaves the foreground, and
 * on unmount. `save` resolves to whether it succeeded.
 */
export function useAutosave(save: () => Promise<boolean>): Autosave {
  const { appState, clock } = useServices();
  const saveRef = useRef(save);
  const hasChangesRef = useRef(false);
  const cancelTimerRef = useRef<() => void>(null);

  useEffect(() => {
    saveRef.current = save;
  });

  const autosave = useMemo(() => {
    function discardChanges(): void {
      cancelTimerRef.current?.();
      hasChangesRef.current = false;
    }

    async function flushChanges(): Promise<boolean> {
      if (!hasChangesRef.current) return true;
      discardChanges();
      const isSaved = await saveRef.current();
      if (!isSaved) hasChangesRef.current = true;
      return isSaved;
    }

    function scheduleSave(): void {
      cancelTimerRef.current?.();
      hasChangesRef.current = true;
      cancelTimerRef.current = clock.startTimer(
        () => void flushChanges(),
        AUTOSAVE_DELAY_MS,
      );
    }

    return { scheduleSave, flushChanges, discardChanges };
  }, [clock]);

  useEffect(() => {
    const unsubscribe = appState.subscribe((status) => {
      if (status !== "active") void autosave.flushChanges();
    });
    return () => {
      unsubscribe();
      void autosave.flushChanges();
    };
  }, [appState, autosave]);

  return autosave;
}
