import { Camera as ExpoCamera, CameraView } from "expo-camera";
import { File } from "expo-file-system";
import { useImperativeHandle, useRef, type ReactElement } from "react";

import type { Camera, CameraPreviewProps } from "../camera";
import type { PickedFile } from "../files";
import { JPEG_QUALITY } from "../photo-size";
import { runFileOperation } from "./storage-space";

async function takePicture(cameraView: CameraView | null): Promise<PickedFile> {
  if (!cameraView) {
    throw new Error(
      "takePicture was called after the camera preview unmounted",
    );
  }
  // At the default quality of 1, a picture can exceed the file size limit.
  const { uri } = await cameraView.takePictureAsync({
    quality: JPEG_QUALITY,
    shutterSound: false,
  });
  const { name, size } = new File(uri);
  return { kind: "photo", uri, name, sizeBytes: size };
}

function CameraPreview({
  ref,
  isTorchOn,
  onReady,
  onError,
  style,
}: CameraPreviewProps): ReactElement {
  const cameraViewRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    takePicture: () =>
      runFileOperation(() => takePicture(cameraViewRef.current)),
  }));

  return (
    <CameraView
      ref={cameraViewRef}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
      style={style}
    />
  );
}

export const camera: Camera = {
  permission: {
    getStatus: async () =>
      (await ExpoCamera.getCameraPermissionsAsync()).status,
    request: async () =>
      (await ExpoCamera.requestCameraPermissionsAsync()).status,
  },
  Preview: CameraPreview,
};
