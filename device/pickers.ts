import type { PickedFile } from "./files";
import type { Permission } from "./permission";

/** Each picker resolves to an empty array when it is cancelled. */
export interface Pickers {
  /** Access to selected photos only counts as "granted". */
  photoPermission: Permission;
  /** `selectionLimit` must be at least 1. */
  pickPhotos(selectionLimit: number): Promise<PickedFile[]>;
  pickPdfs(): Promise<PickedFile[]>;
  /**
   * Resolves, once, to the photos of a pick during which Android destroyed the
   * app's activity. Otherwise it resolves to an empty array.
   */
  recoverPendingPhotos(): Promise<PickedFile[]>;
}
