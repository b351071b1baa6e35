import { fireEvent, render, screen } from "@testing-library/react-native";
import { Camera, CameraView } from "expo-camera";
import { File, Paths } from "expo-file-system";
import { createRef } from "react";

import { camera } from "../camera";

function renderPreview(props) {
  const ref = createRef();
  render(
    <camera.Preview
      ref={ref}
      isTorchOn={false}
      onReady={jest.fn()}
      onError={jest.fn()}
      {...props}
    />,
  );
  return ref.current;
}

afterEach(() => jest.restoreAllMocks());

test.each(["granted", "denied"])(
  "reports a %s permission request",
  async (status) => {
    jest
      .spyOn(Camera, "requestCameraPermissionsAsync")
      .mockResolvedValue({ status });

    expect(await camera.permission.request()).toBe(status);
  },
);

test("takePicture returns the picture with its size", async () => {
  const picture = new File(Paths.cache, "picture.jpg");
  picture.write(new Uint8Array(64));
  jest
    .spyOn(CameraView.prototype, "takePictureAsync")
    .mockResolvedValue({ uri: picture.uri });

  expect(await renderPreview().takePicture()).toEqual({
    kind: "photo",
    uri: picture.uri,
    name: "picture.jpg",
    sizeBytes: 64,
  });
});

test("takePicture rejects with storage_full on a full disk", async () => {
  jest.spyOn(Paths, "availableDiskSpace", "get").mockReturnValue(0);
  jest
    .spyOn(CameraView.prototype, "takePictureAsync")
    .mockRejectedValue(new Error("Failed to save image"));

  await expect(renderPreview().takePicture()).rejects.toMatchObject({
    code: "storage_full",
  });
});

test("isTorchOn enables the torch", () => {
  renderPreview({ isTorchOn: true });

  expect(screen.root).toHaveProp("enableTorch", true);
});

test("a camera that cannot start calls onError", () => {
  const onError = jest.fn();
  renderPreview({ onError });

  fireEvent(screen.root, "mountError", {
    nativeEvent: { message: "Camera in use" },
  });

  expect(onError).toHaveBeenCalled();
});
