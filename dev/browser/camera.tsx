import {
  useImperativeHandle,
  useSyncExternalStore,
  type ReactElement,
} from "react";
import { View } from "react-native";

import { createObservable } from "@/dev/fakes/observable";
import type { Camera, CameraPreviewProps } from "@/device/camera";
import type { PickedFile } from "@/device/files";

import { createSwitchedPermission } from "./permission";

const SAMPLE_INDEX_STORAGE_KEY = "raseed.sampleIndex";

/** An image that replaces the sample receipts for one picture. */
export const customImageUrl = createObservable<string | null>(null);
const sampleIndex = createObservable(
  Number(localStorage.getItem(SAMPLE_INDEX_STORAGE_KEY)),
);

async function fetchBlob(url: string): Promise<Blob> {
  return (await fetch(url)).blob();
}

/** Loads the samples into memory, so that the camera works in an offline browser. */
async function loadSampleUrls(): Promise<string[]> {
  const response = await fetch("/samples/index.json");
  // The index is missing until `npm run dev` has written the samples.
  const names: string[] = await response.json().catch(() => []);
  const photos = await Promise.all(
    names
      .filter((name) => name.endsWith(".jpg"))
      .map((name) => fetchBlob(`/samples/${name}`)),
  );
  return photos.map((photo) => URL.createObjectURL(photo));
}

/** Creates a camera that shows and photographs the sample receipts in turn. */
export async function createBrowserCamera(): Promise<Camera> {
  const sampleUrls = await loadSampleUrls();

  function getImageUrl(): string {
    // An empty image fails to load, which the preview reports through `onError`.
    return (
      customImageUrl.getValue() ??
      sampleUrls[sampleIndex.getValue() % sampleUrls.length] ??
      "data:,"
    );
  }

  async function takePicture(): Promise<PickedFile> {
    const uri = getImageUrl();
    if (customImageUrl.getValue()) {
      customImageUrl.setValue(null);
    } else {
      sampleIndex.setValue(sampleIndex.getValue() + 1);
      localStorage.setItem(
        SAMPLE_INDEX_STORAGE_KEY,
        String(sampleIndex.getValue()),
      );
    }
    const { size } = await fetchBlob(uri);
    return { kind: "photo", uri, name: "photo.jpg", sizeBytes: size };
  }

  function Preview({
    ref,
    isTorchOn,
    onReady,
    onError,
    style,
  }: CameraPreviewProps): ReactElement {
    useSyncExternalStore(customImageUrl.subscribe, getImageUrl);
    const imageUrl = useSyncExternalStore(sampleIndex.subscribe, getImageUrl);
    useImperativeHandle(ref, () => ({ takePicture }));

    return (
      <View style={style}>
        <img
          className="viewfinder"
          data-torch={isTorchOn}
          src={imageUrl}
          alt=""
          onLoad={onReady}
          onError={onError}
        />
      </View>
    );
  }

  return { permission: createSwitchedPermission("isCameraDenied"), Preview };
}
