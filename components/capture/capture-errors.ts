import type { TFunction } from "i18next";

import { FileError } from "@/device/files";

/** Translates a rejection of the camera or a picker. */
export function getCaptureErrorMessage(error: unknown, t: TFunction): string {
  return error instanceof FileError && error.code === "storage_full"
    ? t("capture.refusals.storage_full")
    : t("capture.sourceFailed");
}
