import {
  FileError,
  getImportTarget,
  type Files,
  type PickedFile,
} from "@/device/files";
import { getDownscaledSize, JPEG_QUALITY } from "@/device/photo-size";

import { switches } from "./switches";

async function convertToJpeg(photo: Blob): Promise<Blob> {
  // `createImageBitmap` applies the EXIF orientation.
  const bitmap = await createImageBitmap(photo);
  const { width, height } = getDownscaledSize(bitmap);
  const canvas = Object.assign(document.createElement("canvas"), {
    width,
    height,
  });
  const context = canvas.getContext("2d", { willReadFrequently: true })!;
  context.imageSmoothingQuality = "high";
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  // `toBlob` would wait for an idle period, which is rare while a batch is importing.
  return (await fetch(canvas.toDataURL("image/jpeg", JPEG_QUALITY))).blob();
}

async function readPickedFile(file: PickedFile): Promise<Blob> {
  try {
    const blob = await (await fetch(file.uri)).blob();
    return file.kind === "photo" ? await convertToJpeg(blob) : blob;
  } catch (error) {
    throw new FileError("unreadable", { cause: error });
  }
}

/** Persists files in Cache Storage, and indexes them because `getUri` is synchronous. */
export async function createBrowserFiles(): Promise<Files> {
  const cache = await caches.open("raseed.files");
  const entries = new Map<string, { blob: Blob; uri: string }>();

  function indexBlob(path: string, blob: Blob): void {
    entries.set(path, { blob, uri: URL.createObjectURL(blob) });
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    if (switches.getValue().isStorageFull) {
      throw new FileError("storage_full");
    }
    await cache.put(`/${path}`, new Response(blob));
    indexBlob(path, blob);
  }

  async function deleteByPrefix(prefix: string): Promise<void> {
    for (const [path, { uri }] of entries) {
      if (`${path}/`.startsWith(prefix)) {
        entries.delete(path);
        URL.revokeObjectURL(uri);
        await cache.delete(`/${path}`);
      }
    }
  }

  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    indexBlob(new URL(request.url).pathname.slice(1), await response!.blob());
  }

  return {
    async importFile(file, baseName) {
      const target = getImportTarget(file, baseName);
      const blob = await readPickedFile(file);
      await writeBlob(target.path, blob);
    },
    writeBytes: (path, bytes) => writeBlob(path, new Blob([bytes.slice()])),
    getUri: (path) => entries.get(path)?.uri ?? "data:,",
    createUploadPart(path, mimeType) {
      const entry = entries.get(path);
      if (!entry) {
        throw new FileError("unreadable");
      }
      return new File([entry.blob], path, { type: mimeType });
    },
    exists: async (path) => entries.has(path),
    delete: (path) => deleteByPrefix(`${path}/`),
    deleteAll: () => deleteByPrefix(""),
  };
}
