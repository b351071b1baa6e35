import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";

import { FileError, getImportTarget, type Files } from "../files";
import { convertToJpeg } from "./photo-conversion";
import { isStorageFull, runFileOperation } from "./storage-space";

const ROOT_DIRECTORY_NAME = "receipts";
// The rest of the cache directory holds the loaded fonts and must stay.
const TEMPORARY_DIRECTORY_NAMES = [
  "Camera",
  "DocumentPicker",
  "ImageManipulator",
  "ImagePicker",
];

function getUri(path: string): string {
  return Paths.join(Paths.document, ROOT_DIRECTORY_NAME, path);
}

function deleteEntry(uri: string): void {
  const { exists, isDirectory } = Paths.info(uri);
  if (exists) {
    (isDirectory ? new Directory(uri) : new File(uri)).delete();
  }
}

/** Renames the file that `writeContent` wrote, so that `path` is never incomplete. */
async function storeFile(
  path: string,
  writeContent: (partialFile: File) => Promise<void>,
): Promise<void> {
  // On a full disk, Android's JPEG encoder truncates its output without an error.
  if (isStorageFull()) {
    throw new FileError("storage_full");
  }
  await runFileOperation(async () => {
    const partialFile = new File(getUri(`${path}.partial`));
    partialFile.parentDirectory.create({
      intermediates: true,
      idempotent: true,
    });
    // A killed app can leave this file, and `copy` and `move` refuse an existing destination.
    deleteEntry(partialFile.uri);
    await writeContent(partialFile);
    await partialFile.move(new File(getUri(path)), { overwrite: true });
  });
}

export const files: Files = {
  async importFile(file, baseName) {
    const target = getImportTarget(file, baseName);
    await storeFile(target.path, async (partialFile) => {
      if (file.kind === "photo") {
        await new File(await convertToJpeg(file.uri)).move(partialFile);
      } else {
        await new File(file.uri).copy(partialFile);
      }
    });
    if (file.uri.startsWith(Paths.cache.uri)) {
      deleteEntry(file.uri);
    }
  },
  writeBytes: (path, bytes) =>
    storeFile(path, async (partialFile) => partialFile.write(bytes)),
  getUri,
  createUploadPart(path, mimeType) {
    // React Native's XMLHttpRequest reads such a part from disk. The DOM types lack it.
    const part = {
      uri: getUri(path),
      name: Paths.basename(path),
      type: mimeType,
    };
    return part as unknown as Blob;
  },
  exists: async (path) => Paths.info(getUri(path)).exists,
  delete: async (path) => deleteEntry(getUri(path)),
  async deleteAll() {
    deleteEntry(Paths.join(Paths.document, ROOT_DIRECTORY_NAME));
    TEMPORARY_DIRECTORY_NAMES.forEach((name) =>
      deleteEntry(Paths.join(Paths.cache, name)),
    );
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
