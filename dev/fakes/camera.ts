import { useEffect, useEffectEvent, useImperativeHandle } from "react";

import type { Camera, CameraPreviewProps } from "@/device/camera";
import type { PickedFile } from "@/device/files";

import { createPickedFile } from "./files";
import { createFakePermission, type FakePermission } from "./permission";

export interface FakeCamera extends Camera {
  permission: FakePermission;
  /** The next results, in order. Once it is empty, each picture is "receipt.jpg". */
  nextPictures: (PickedFile | Error)[];
  /** When false, the preview calls `onError` instead of `onReady`. */
  isAvailable: boolean;
  isTorchOn: boolean;
}

export function createFakeCamera(): FakeCamera {
  const camera: FakeCamera = {
    permission: createFakePermission(),
    nextPictures: [],
    isAvailable: true,
    isTorchOn: false,
    Preview: FakePreview,
  };

  async function takePicture(): Promise<PickedFile> {
    const result = camera.nextPictures.shift() ?? createPickedFile();
    if (result instanceof Error) {
      throw result;
    }
    return result;
  }

  function FakePreview({
    ref,
    isTorchOn,
    onReady,
    onError,
  }: CameraPreviewProps): null {
    const reportStart = useEffectEvent(() =>
      camera.isAvailable ? onReady() : onError(),
    );
    useImperativeHandle(ref, () => ({ takePicture }));
    useEffect(() => {
      reportStart();
    }, []);
    useEffect(() => {
      camera.isTorchOn = isTorchOn;
    }, [isTorchOn]);
    return null;
  }

  return camera;
}
