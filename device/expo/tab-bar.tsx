import Feather from "@expo/vector-icons/Feather";
import { NativeTabs } from "expo-router/unstable-native-tabs";
import type { ReactElement } from "react";

import type { TabBarProps } from "../tab-bar";

export function TabBar({
  tabs,
  direction,
  fontFamily,
  colors,
}: TabBarProps): ReactElement {
  return (
    <NativeTabs
      backgroundColor={colors.background}
      tintColor={colors.selected}
      indicatorColor={colors.indicator}
      iconColor={{ default: colors.unselected, selected: colors.selected }}
      labelStyle={{
        default: { fontFamily, color: colors.unselected },
        selected: { fontFamily, color: colors.selected },
      }}
      // iOS detects the scroll edge of a plain ScrollView only, not of a list.
      disableTransparentOnScrollEdge
      // The iOS tab bar follows the device's language and ignores `forceRTL`.
      unstable_nativeProps={{ direction }}
    >
      {tabs.map(({ name, label, icon }) => (
        <NativeTabs.Trigger key={name} name={name}>
          <NativeTabs.Trigger.Label>{label}</NativeTabs.Trigger.Label>
          <NativeTabs.Trigger.Icon
            src={<NativeTabs.Trigger.VectorIcon family={Feather} name={icon} />}
            renderingMode="template"
          />
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
