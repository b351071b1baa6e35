/** A temporary file from the camera or a picker. */
export interface PickedFile {
  kind: "photo" | "pdf";
  uri: string;
  name: string;
  sizeBytes: number;
}

interface StoredFile {
  /** Relative, because iOS moves the app's container on every update. */
  path: string;
  mimeType: "image/jpeg" | "application/pdf";
}

export type FileErrorCode = "storage_full" | "unreadable";

export class FileError extends Error {
  readonly code: FileErrorCode;

  constructor(code: FileErrorCode, options?: ErrorOptions) {
    super(`File operation failed: ${code}`, options);
    this.name = "FileError";
    this.code = code;
  }
}

/** Persistent private storage. Every `path` is relative to its root directory. */
export interface Files {
  /**
   * Stores `file` as `<baseName>.jpg` or `<baseName>.pdf`. A photo of any
   * format becomes an upright, downscaled JPEG. Rejects with a `FileError`.
   */
  importFile(file: PickedFile, baseName: string): Promise<void>;
  /** Writes atomically and creates parent directories. Rejects with a `FileError`. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Returns a URI for display. It is valid for this launch only: never store it. */
  getUri(path: string): string;
  /** Returns the value for `formData.append("file", part)`, file name included. */
  createUploadPart(path: string, mimeType: string): Blob;
  exists(path: string): Promise<boolean>;
  /** Deletes a file, or a directory with its contents. Ignores a missing `path`. */
  delete(path: string): Promise<void>;
  /** Deletes every stored file, temporary file and cached image. */
  deleteAll(): Promise<void>;
}

/** Returns the path and type under which `Files.importFile` stores `file`. */
export function getImportTarget(
  file: PickedFile,
  baseName: string,
): StoredFile {
  return file.kind === "pdf"
    ? { path: `${baseName}.pdf`, mimeType: "application/pdf" }
    : { path: `${baseName}.jpg`, mimeType: "image/jpeg" };
}
