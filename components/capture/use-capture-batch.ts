import { atom, useStore } from "jotai";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import type { FileErrorCode, PickedFile } from "@/device/files";
import { useExpenseActions } from "@/hooks/use-expense-actions";

export const MAX_BATCH_SIZE = 20;

type RefusalReason = FileErrorCode | "too_large" | "batch_full";
type RefusedFile = { advanceId: string; name: string; reason: RefusalReason };

/** Counts the files of the current batch from every source, those still being imported included. */
export const batchSizeAtom = atom(0);
/** Counts the picked files that have no queue row yet. */
export const pendingImportCountAtom = atom(0);
/** Kept until dismissed, because an import can end after the employee has left the queue. */
export const refusedFilesAtom = atom<RefusedFile[]>([]);

type CaptureBatch = {
  startBatch: () => void;
  /** Never rejects: a refused file is recorded, and does not stop the others. */
  addFiles: (files: PickedFile[]) => Promise<void>;
};

export function useCaptureBatch(advanceId: string): CaptureBatch {
  const { t } = useTranslation();
  const store = useStore();
  const { captureReceipt } = useExpenseActions();

  return useMemo(() => {
    async function addFile(file: PickedFile): Promise<RefusalReason | "added"> {
      if (store.get(batchSizeAtom) >= MAX_BATCH_SIZE) return "batch_full";

      store.set(batchSizeAtom, (size) => size + 1);
      const result = await captureReceipt(advanceId, file).catch(
        () => "unreadable" as const,
      );
      if (result !== "added")
        store.set(batchSizeAtom, (size) => Math.max(size - 1, 0));
      return result;
    }

    async function addFiles(files: PickedFile[]): Promise<void> {
      let refusedCount = 0;
      store.set(pendingImportCountAtom, (count) => count + files.length);
      // Sequential, because each import decodes a full-size photo in memory.
      for (const file of files) {
        const result = await addFile(file);
        store.set(pendingImportCountAtom, (count) => count - 1);
        if (result !== "added") {
          refusedCount += 1;
          store.set(refusedFilesAtom, (refusedFiles) => [
            ...refusedFiles,
            { advanceId, name: file.name, reason: result },
          ]);
        }
      }
      if (refusedCount > 0)
        toast.error(t("capture.refusedCount", { count: refusedCount }));
    }

    return { startBatch: () => store.set(batchSizeAtom, 0), addFiles };
  }, [advanceId, captureReceipt, store, t]);
}
