import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import {
  getMediaLibraryPermissionsAsync,
  getPendingResultAsync,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  type ImagePickerResult,
} from "expo-image-picker";
import { Platform } from "react-native";

import type { PickedFile } from "../files";
import type { Permission } from "../permission";
import type { Pickers } from "../pickers";
import { runFileOperation } from "./storage-space";

const IOS_PICKER_DISMISSAL_MS = 600;

const iosPhotoPermission: Permission = {
  getStatus: async () => (await getMediaLibraryPermissionsAsync()).status,
  request: async () => (await requestMediaLibraryPermissionsAsync()).status,
};

// Android's photo picker needs no permission. Before Android 13, Expo would
// request the storage permissions, which the manifest does not declare.
const androidPhotoPermission: Permission = {
  getStatus: async () => "granted",
  request: async () => "granted",
};

function getPickedPhotos({ assets }: ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName }) => {
    const file = new File(uri);
    return {
      kind: "photo",
      uri,
      name: fileName ?? file.name,
      sizeBytes: file.size,
    };
  });
}

async function pickPhotos(selectionLimit: number): Promise<PickedFile[]> {
  const result = await launchImageLibraryAsync({
    mediaTypes: "images",
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit,
    shouldDownloadFromNetwork: true,
  });
  // The result can arrive during the picker's closing animation, whose end has no
  // event. Until then, UIKit can ignore a request to close the sheet under it.
  if (Platform.OS === "ios" && !result.canceled)
    await new Promise((resolve) =>
      setTimeout(resolve, IOS_PICKER_DISMISSAL_MS),
    );
  return getPickedPhotos(result);
}

export const pickers: Pickers = {
  photoPermission:
    Platform.OS === "ios" ? iosPhotoPermission : androidPhotoPermission,
  pickPhotos: (selectionLimit) =>
    runFileOperation(() => pickPhotos(selectionLimit)),
  pickPdfs: () =>
    runFileOperation(async () => {
      const { assets } = await getDocumentAsync({
        type: "application/pdf",
        multiple: true,
        // Android's content URIs are readable as they are, and one failed copy
        // would fail the whole selection.
        copyToCacheDirectory: Platform.OS === "ios",
      });
      return (assets ?? []).map(({ uri, name }) => ({
        kind: "pdf",
        uri,
        name,
        sizeBytes: new File(uri).size,
      }));
    }),
  recoverPendingPhotos: () =>
    runFileOperation(async () => {
      const result = await getPendingResultAsync();
      return result && "assets" in result ? getPickedPhotos(result) : [];
    }),
};
