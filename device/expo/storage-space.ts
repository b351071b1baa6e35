import { Paths } from "expo-file-system";

import { FileError } from "../files";

// The largest file, a temporary copy of it, and the database's next transaction.
const MINIMUM_FREE_BYTES = 30 * 1024 * 1024;

export function isStorageFull(): boolean {
  return Paths.availableDiskSpace < MINIMUM_FREE_BYTES;
}

/**
 * Runs `operation`, and rethrows its failure as a `FileError`. The free space
 * decides the code, because native errors have only a localized message.
 */
export async function runFileOperation<Result>(
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw new FileError(isStorageFull() ? "storage_full" : "unreadable", {
      cause: error,
    });
  }
}
