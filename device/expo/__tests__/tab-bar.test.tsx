import Feather from "@expo/vector-icons/Feather";
import { act, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { Tabs } from "react-native-screens";

import { TabBar } from "../tab-bar";

const TABS = [
  { name: "index", label: "العهد", icon: "briefcase" },
  { name: "settings", label: "الإعدادات", icon: "settings" },
];
const COLORS = {
  background: "white",
  selected: "green",
  unselected: "gray",
  indicator: "lightgreen",
};

async function renderTabBar() {
  jest
    .spyOn(Feather, "getImageSource")
    .mockImplementation(async (name) => ({ uri: `${name}.png` }));
  renderRouter({
    _layout: () => (
      <TabBar tabs={TABS} direction="rtl" fontFamily="System" colors={COLORS} />
    ),
    index: () => null,
    settings: () => null,
  });
  // The icons are rasterized asynchronously.
  await act(async () => {});
}

test("creates one labelled native tab per route", async () => {
  await renderTabBar();

  const titles = screen
    .UNSAFE_getAllByType(Tabs.Screen)
    .map((tab) => tab.props.title);
  expect(titles).toEqual(["العهد", "الإعدادات"]);
});

test("passes the direction to the native tab bar", async () => {
  await renderTabBar();

  expect(screen.UNSAFE_getByType(Tabs.Host).props.direction).toBe("rtl");
});
