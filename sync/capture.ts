import { writeExpenseStates } from "@/db/expenses";
import type { ExpenseState } from "@/db/schema";
import {
  FileError,
  type FileErrorCode,
  type PickedFile,
  type StoredFile,
} from "@/device/files";

import type { SyncContext } from "./context";
import { addItem } from "./outbox-items";

const MAX_FILE_SIZE_BYTES = 10 * 1024 * 1024;

export type CaptureResult = "added" | "too_large" | FileErrorCode;

type Capture = { advanceId: string; file: PickedFile; createdAt: number };

/** Copies the file, then stores the expense, its document and its upload in one transaction. */
export async function storeCapture(
  { database, files, createUuid, callbacks }: SyncContext,
  { advanceId, file, createdAt }: Capture,
): Promise<CaptureResult> {
  if (file.sizeBytes > MAX_FILE_SIZE_BYTES) return "too_large";

  const expenseId = createUuid();
  const documentId = createUuid();
  let storedFile: StoredFile;
  try {
    storedFile = await files.importFile(file, documentId);
  } catch (error) {
    if (error instanceof FileError) return error.code;
    throw error;
  }

  const { path, mimeType } = storedFile;
  const state: ExpenseState = {
    id: expenseId,
    advanceId,
    createdAt,
    isDeleted: false,
    record: null,
    extractResponse: null,
    document: {
      id: documentId,
      expenseId,
      path,
      mimeType,
      fileName: file.name,
      thumbnailPath: file.kind === "photo" ? path : null,
      pages: null,
    },
    items: [],
  };
  try {
    await database.write((executor) =>
      writeExpenseStates(executor, [
        addItem(state, { id: createUuid(), kind: "upload" }),
      ]),
    );
    return "added";
  } catch (error) {
    // The copy can take the last free space, which then fails the transaction.
    callbacks.onError(error);
    await files.delete(path);
    return "storage_full";
  }
}
