import { ImageManipulator } from "expo-image-manipulator";

import { convertToJpeg } from "../photo-conversion";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

function mockDecodedImage(uprightSize = { width: 3024, height: 4032 }) {
  const original = { ...uprightSize, release: jest.fn() };
  const downscaled = {
    saveAsync: jest.fn(async ({ format }) => ({
      uri: `file:///cache/output.${format}`,
    })),
    release: jest.fn(),
  };
  const context = {
    renderAsync: jest
      .fn()
      .mockResolvedValueOnce(original)
      .mockResolvedValueOnce(downscaled),
    resize: jest.fn().mockReturnThis(),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, original, downscaled };
}

test("a HEIC photo is saved as JPEG even when it needs no downscaling", async () => {
  mockDecodedImage({ width: 600, height: 800 });

  expect(await convertToJpeg("file:///cache/photo.heic")).toBe(
    "file:///cache/output.jpeg",
  );
});

test("a photo stored sideways is resized by its upright dimensions", async () => {
  const { context } = mockDecodedImage({ width: 3024, height: 4032 });

  await convertToJpeg("file:///cache/4032x3024-orientation-6.jpg");

  expect(context.resize).toHaveBeenCalledWith({ width: 1920, height: 2560 });
});

test("releases every bitmap when saving fails", async () => {
  const { context, original, downscaled } = mockDecodedImage();
  downscaled.saveAsync.mockRejectedValue(new Error("Write failed"));

  await expect(convertToJpeg("file:///cache/photo.jpg")).rejects.toThrow();

  for (const sharedObject of [context, original, downscaled]) {
    expect(sharedObject.release).toHaveBeenCalledTimes(1);
  }
});
