import type { PickedFile } from "@/device/files";
import type { Pickers } from "@/device/pickers";

import { createSwitchedPermission } from "./permission";

function chooseFiles(
  kind: PickedFile["kind"],
  accept: string,
): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement("input"), {
    type: "file",
    accept,
    multiple: true,
    hidden: true,
  });
  document.body.append(input);

  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(
        Array.from(input.files ?? [], (file) => ({
          kind,
          uri: URL.createObjectURL(file),
          name: file.name,
          sizeBytes: file.size,
        })),
      );
    };
    input.click();
  });
}

export const pickers: Pickers = {
  photoPermission: createSwitchedPermission("isPhotoAccessDenied"),
  pickPhotos: () => chooseFiles("photo", "image/*"),
  pickPdfs: () => chooseFiles("pdf", "application/pdf"),
  recoverPendingPhotos: async () => [],
};
