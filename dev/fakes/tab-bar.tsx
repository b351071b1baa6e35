import Feather from "@expo/vector-icons/Feather";
import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";

import type { TabBarProps } from "@/device/tab-bar";

/** A bottom tab bar drawn with views, for Jest and the browser preview. */
export function FakeTabBar({
  tabs,
  fontFamily,
  colors,
}: TabBarProps): ReactElement {
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.selected,
        tabBarInactiveTintColor: colors.unselected,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: { fontFamily, fontSize: 12, lineHeight: 18 },
        tabBarStyle: {
          height: 66,
          paddingTop: 4,
          backgroundColor: colors.background,
          borderTopColor: "#8E8E9340",
        },
      }}
    >
      {tabs.map(({ name, label, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: label,
            tabBarAccessibilityLabel: label,
            tabBarIcon: ({ color }) => (
              <Feather name={icon} color={color} size={23} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
