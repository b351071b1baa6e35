import "./preview.css";

import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Direction } from "@/device/layout-direction";

import { DevicePanel } from "./device-panel";
import { ConfirmationAlert } from "./dialogs";

export function PreviewFrame({
  direction,
  children,
}: PropsWithChildren<{ direction: Direction }>): ReactElement {
  // react-native-web resolves start and end from `dir`, which React Native's types lack.
  const directionProps = { dir: direction };

  return (
    <div className="preview" dir="ltr">
      <DevicePanel />
      <div className="phone" dir={direction}>
        <View style={StyleSheet.absoluteFill} {...directionProps}>
          {children}
        </View>
        <ConfirmationAlert />
      </div>
    </div>
  );
}
