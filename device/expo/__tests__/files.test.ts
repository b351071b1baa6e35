import { File, Paths } from "expo-file-system";
import { Image } from "expo-image";

import { files } from "../files";
import { convertToJpeg } from "../photo-conversion";

jest.mock("../photo-conversion", () => ({ convertToJpeg: jest.fn() }));
jest.mock("expo-image", () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));

const BYTES = Uint8Array.of(1, 2, 3);

function writeFile(directory, path, content) {
  const file = new File(directory, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

function pickPdf(directory = Paths.cache) {
  const { uri } = writeFile(directory, "DocumentPicker/picked.pdf", "%PDF-1.7");
  return { kind: "pdf", uri, name: "فاتورة #1.pdf", sizeBytes: 8 };
}

function pickPhoto() {
  const { uri } = writeFile(
    Paths.cache,
    "ImagePicker/picked.heic",
    "heic data",
  );
  return { kind: "photo", uri, name: "IMG_0001.HEIC", sizeBytes: 9 };
}

function setFreeBytes(byteCount) {
  jest.spyOn(Paths, "availableDiskSpace", "get").mockReturnValue(byteCount);
}

beforeEach(async () => {
  await files.deleteAll();
  jest.clearAllMocks();
  setFreeBytes(1_000_000_000);
  convertToJpeg.mockImplementation(
    async () =>
      writeFile(Paths.cache, "ImageManipulator/output.jpg", "jpeg").uri,
  );
});

describe("importFile", () => {
  test("stores a PDF unchanged", async () => {
    await files.importFile(pickPdf(), "document-1");

    expect(new File(files.getUri("document-1.pdf")).textSync()).toBe(
      "%PDF-1.7",
    );
  });

  test("stores a HEIC photo as a JPEG", async () => {
    await files.importFile(pickPhoto(), "document-1");

    expect(new File(files.getUri("document-1.jpg")).textSync()).toBe("jpeg");
  });

  test("replaces the partial file of an interrupted import", async () => {
    writeFile(Paths.document, "receipts/document-1.pdf.partial", "%P");

    await files.importFile(pickPdf(), "document-1");

    expect(new File(files.getUri("document-1.pdf")).textSync()).toBe(
      "%PDF-1.7",
    );
  });

  test("deletes the picker's temporary copy", async () => {
    const photo = pickPhoto();

    await files.importFile(photo, "document-1");

    expect(new File(photo.uri).exists).toBe(false);
  });

  test("keeps a source outside the cache directory", async () => {
    const pdf = pickPdf(Paths.document);

    await files.importFile(pdf, "document-1");

    expect(new File(pdf.uri).exists).toBe(true);
  });

  test("rejects a photo that cannot be decoded as unreadable", async () => {
    convertToJpeg.mockRejectedValue(new Error("Could not load the image"));

    await expect(
      files.importFile(pickPhoto(), "document-1"),
    ).rejects.toMatchObject({ code: "unreadable" });
  });

  test("rejects with storage_full when little space is free", async () => {
    setFreeBytes(1_000_000);

    await expect(
      files.importFile(pickPhoto(), "document-1"),
    ).rejects.toMatchObject({ code: "storage_full" });
  });

  test("rejects with storage_full when the disk fills during the write", async () => {
    convertToJpeg.mockImplementation(async () => {
      setFreeBytes(0);
      throw new Error("لا توجد مساحة كافية");
    });

    await expect(
      files.importFile(pickPhoto(), "document-1"),
    ).rejects.toMatchObject({ code: "storage_full" });
  });
});

describe("writeBytes", () => {
  test("replaces an existing file", async () => {
    await files.writeBytes("pages/1.jpg", Uint8Array.of(9));
    await files.writeBytes("pages/1.jpg", BYTES);

    expect([...new File(files.getUri("pages/1.jpg")).bytesSync()]).toEqual([
      1, 2, 3,
    ]);
  });

  test("leaves no file at the path after an interrupted write", async () => {
    jest.spyOn(File.prototype, "write").mockImplementationOnce(function () {
      this.create();
      throw new Error("Write interrupted");
    });

    await expect(files.writeBytes("page.jpg", BYTES)).rejects.toThrow();

    expect(await files.exists("page.jpg")).toBe(false);
  });
});

test("getUri follows the document directory when the container moves", () => {
  jest
    .spyOn(Paths, "document", "get")
    .mockReturnValueOnce("file:///new-container/Documents/");

  expect(files.getUri("document-1.jpg")).toBe(
    "file:///new-container/Documents/receipts/document-1.jpg",
  );
});

describe("delete", () => {
  test.each(["pages/1.jpg", "pages"])(
    "of %s removes the file",
    async (path) => {
      await files.writeBytes("pages/1.jpg", BYTES);

      await files.delete(path);

      expect(await files.exists("pages/1.jpg")).toBe(false);
    },
  );

  test("ignores a missing path", async () => {
    await expect(files.delete("missing.jpg")).resolves.toBeUndefined();
  });
});

describe("deleteAll", () => {
  test("deletes stored files", async () => {
    await files.writeBytes("page.jpg", BYTES);

    await files.deleteAll();

    expect(await files.exists("page.jpg")).toBe(false);
  });

  test("deletes a picked file that was never imported", async () => {
    const photo = pickPhoto();

    await files.deleteAll();

    expect(new File(photo.uri).exists).toBe(false);
  });

  test("clears the image caches", async () => {
    await files.deleteAll();

    expect(Image.clearDiskCache).toHaveBeenCalled();
    expect(Image.clearMemoryCache).toHaveBeenCalled();
  });

  test("keeps a cached font", async () => {
    const font = writeFile(Paths.cache, "ExponentAsset-1.ttf", "font");

    await files.deleteAll();

    expect(font.exists).toBe(true);
  });
});
