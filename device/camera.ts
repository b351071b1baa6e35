import type { ComponentType, Ref } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import type { PickedFile } from "./files";
import type { Permission } from "./permission";

export interface CameraHandle {
  /** Rejects before `onReady`, and with a `FileError` when storage is full. */
  takePicture(): Promise<PickedFile>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  /** Called when the camera cannot start. */
  onError: () => void;
  style?: StyleProp<ViewStyle>;
}

export interface Camera {
  permission: Permission;
  /** The viewfinder. It takes no children: render controls as its siblings. */
  Preview: ComponentType<CameraPreviewProps>;
}
