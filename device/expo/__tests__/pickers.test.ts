import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
} from "expo-image-picker";
import { Platform } from "react-native";

import { pickers } from "../pickers";

jest.mock("expo-document-picker");
jest.mock("expo-image-picker");

const CANCELLED_RESULT = { canceled: true, assets: null };

function writeCacheFile(name, sizeBytes) {
  const file = new File(Paths.cache, name);
  file.write(new Uint8Array(sizeBytes));
  return file.uri;
}

describe("photoPermission", () => {
  test("limited access is granted", async () => {
    requestMediaLibraryPermissionsAsync.mockResolvedValue({
      status: "granted",
      accessPrivileges: "limited",
    });

    expect(await pickers.photoPermission.request()).toBe("granted");
  });

  test("denied library access blocks the picker on iOS only", async () => {
    requestMediaLibraryPermissionsAsync.mockResolvedValue({
      status: "denied",
      accessPrivileges: "none",
    });

    expect(await pickers.photoPermission.request()).toBe(
      Platform.select({ ios: "denied", android: "granted" }),
    );
  });
});

describe("pickPhotos", () => {
  afterEach(() => jest.useRealTimers());

  test("returns each photo with its name and size", async () => {
    const uri = writeCacheFile("copy.heic", 120);
    launchImageLibraryAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri, fileName: "IMG_0001.HEIC" }],
    });

    expect(await pickers.pickPhotos(20)).toEqual([
      { kind: "photo", uri, name: "IMG_0001.HEIC", sizeBytes: 120 },
    ]);
  });

  test("uses the copy's name when limited access hides the original's", async () => {
    launchImageLibraryAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri: writeCacheFile("copy.jpg", 1), fileName: null }],
    });

    expect(await pickers.pickPhotos(20)).toMatchObject([{ name: "copy.jpg" }]);
  });

  test("waits for the picker's closing animation on iOS only", async () => {
    jest.useFakeTimers();
    launchImageLibraryAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri: writeCacheFile("copy.png", 1) }],
    });
    const onPicked = jest.fn();

    void pickers.pickPhotos(20).then(onPicked);
    await jest.advanceTimersByTimeAsync(500);

    expect(onPicked).toHaveBeenCalledTimes(
      Platform.select({ ios: 0, android: 1 }),
    );
  });

  test("allows several photos up to selectionLimit", async () => {
    launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);

    await pickers.pickPhotos(7);

    expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({
        allowsMultipleSelection: true,
        selectionLimit: 7,
      }),
    );
  });

  test("returns no photo when cancelled", async () => {
    launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);

    expect(await pickers.pickPhotos(20)).toEqual([]);
  });

  test("rejects as unreadable when a cloud photo cannot be loaded", async () => {
    launchImageLibraryAsync.mockRejectedValue(
      new Error("Failed to read picked image"),
    );

    await expect(pickers.pickPhotos(20)).rejects.toMatchObject({
      code: "unreadable",
    });
  });
});

describe("pickPdfs", () => {
  test("returns each PDF with its name and size", async () => {
    const uri = writeCacheFile("copy.pdf", 300);
    getDocumentAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri, name: "فاتورة.pdf" }],
    });

    expect(await pickers.pickPdfs()).toEqual([
      { kind: "pdf", uri, name: "فاتورة.pdf", sizeBytes: 300 },
    ]);
  });

  test("returns no PDF when cancelled", async () => {
    getDocumentAsync.mockResolvedValue(CANCELLED_RESULT);

    expect(await pickers.pickPdfs()).toEqual([]);
  });
});

describe("recoverPendingPhotos", () => {
  test("returns the photos picked before the activity was destroyed", async () => {
    const uri = writeCacheFile("pending.jpg", 50);
    getPendingResultAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri }],
    });

    expect(await pickers.recoverPendingPhotos()).toMatchObject([{ uri }]);
  });

  test.each([
    ["no result", null],
    [
      "an error result",
      { code: "ERR_FAILED_TO_PICK_MEDIA", message: "Failed" },
    ],
  ])("returns no photo for %s", async (_name, result) => {
    getPendingResultAsync.mockResolvedValue(result);

    expect(await pickers.recoverPendingPhotos()).toEqual([]);
  });
});
