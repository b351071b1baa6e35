import type { PickedFile } from "@/device/files";
import type { Pickers } from "@/device/pickers";

import { createFakePermission, type FakePermission } from "./permission";

/** Each array is the result of the next call, which empties it. */
export interface FakePickers extends Pickers {
  photoPermission: FakePermission;
  nextPhotos: PickedFile[];
  nextPdfs: PickedFile[];
  pendingPhotos: PickedFile[];
}

export function createFakePickers(): FakePickers {
  const pickers: FakePickers = {
    photoPermission: createFakePermission(),
    nextPhotos: [],
    nextPdfs: [],
    pendingPhotos: [],
    pickPhotos: async () => takeFiles("nextPhotos"),
    pickPdfs: async () => takeFiles("nextPdfs"),
    recoverPendingPhotos: async () => takeFiles("pendingPhotos"),
  };

  function takeFiles(
    key: "nextPhotos" | "nextPdfs" | "pendingPhotos",
  ): PickedFile[] {
    const files = pickers[key];
    pickers[key] = [];
    return files;
  }

  return pickers;
}
