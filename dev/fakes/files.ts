import {
  FileError,
  getImportTarget,
  type Files,
  type PickedFile,
} from "@/device/files";

export interface FakeFiles extends Files {
  /** File contents by relative path. An imported file contains its picked name. */
  contents: Map<string, Uint8Array>;
  /** The prefix of every URI, which iOS changes on an update. */
  rootUri: string;
  isStorageFull: boolean;
  /** Names of the picked files that `importFile` fails to read. */
  unreadableNames: Set<string>;
}

/** Creates a picked file, which is a PDF when `name` ends in ".pdf". */
export function createPickedFile(
  name = "receipt.jpg",
  sizeBytes = 200_000,
): PickedFile {
  return {
    kind: name.endsWith(".pdf") ? "pdf" : "photo",
    uri: `file:///cache/${name}`,
    name,
    sizeBytes,
  };
}

export function createFakeFiles(): FakeFiles {
  const pickedNames = new Map<string, string>();

  const files: FakeFiles = {
    contents: new Map(),
    rootUri: "file:///documents/",
    isStorageFull: false,
    unreadableNames: new Set(),
    async importFile(file, baseName) {
      if (files.unreadableNames.has(file.name)) {
        throw new FileError("unreadable");
      }
      const target = getImportTarget(file, baseName);
      await files.writeBytes(target.path, Buffer.from(file.name));
      pickedNames.set(target.path, file.name);
    },
    async writeBytes(path, bytes) {
      if (files.isStorageFull) {
        throw new FileError("storage_full");
      }
      files.contents.set(path, bytes);
    },
    getUri: (path) => files.rootUri + path,
    createUploadPart(path, mimeType) {
      const bytes = files.contents.get(path);
      if (!bytes) {
        throw new FileError("unreadable");
      }
      return new File([Uint8Array.from(bytes)], pickedNames.get(path) ?? path, {
        type: mimeType,
      });
    },
    exists: async (path) => files.contents.has(path),
    async delete(path) {
      for (const storedPath of files.contents.keys()) {
        if (`${storedPath}/`.startsWith(`${path}/`)) {
          files.contents.delete(storedPath);
        }
      }
    },
    deleteAll: async () => files.contents.clear(),
  };
  return files;
}
