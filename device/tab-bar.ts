import type Feather from "@expo/vector-icons/Feather";

import type { Direction } from "./layout-direction";

export interface Tab {
  /** The route's file name in the layout's directory, such as "index". */
  name: string;
  label: string;
  icon: keyof typeof Feather.glyphMap;
}

/** The tab bar is the whole navigator: a layout route returns it. */
export interface TabBarProps {
  tabs: Tab[];
  direction: Direction;
  fontFamily: string;
  colors: {
    background: string;
    selected: string;
    unselected: string;
    /** The pill behind the selected icon on Android. */
    indicator: string;
  };
}
