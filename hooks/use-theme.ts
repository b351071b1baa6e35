import { useColorScheme } from "react-native";

import { brand } from "@/branding/brand";

const LIGHT_PALETTE = {
  page: "#F2F2F7",
  sheet: "#FFFFFF",
  card: "#FFFFFF",
  fill: "#F2F2F7",
  track: "#E3E3E8",
  separator: "#D8D8DC",
  outline: "#86868B",
  text: "#000000",
  mutedText: "#636368",
  danger: "#C90014",
  dangerTint: "#FFE8E8",
  warning: "#9E4700",
  warningTint: "#FFF0D9",
  success: "#1C7232",
  successTint: "#E2F5E7",
  fuel: "#D9730D",
  materials: "#1F6FD1",
  meals: "#C93A80",
  transport: "#159570",
  other: "#86868B",
  ...brand.colors.light,
};

export type Palette = Record<keyof typeof LIGHT_PALETTE, string>;
export type ColorRole = keyof Palette;

const DARK_PALETTE: Palette = {
  page: "#000000",
  sheet: "#000000",
  card: "#1C1C1E",
  fill: "#2C2C2E",
  track: "#3A3A3C",
  separator: "#38383A",
  outline: "#7C7C80",
  text: "#FFFFFF",
  mutedText: "#AEAEB2",
  danger: "#FF6961",
  dangerTint: "#3D1212",
  warning: "#FF9F0A",
  warningTint: "#38240A",
  success: "#30D158",
  successTint: "#0F2E18",
  fuel: "#FFA94D",
  materials: "#5AA9FF",
  meals: "#F783BC",
  transport: "#45D0A4",
  other: "#98989D",
  ...brand.colors.dark,
};

export const PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

export type Tone = "neutral" | "accent" | "success" | "warning" | "danger";

export const TONE_ROLES: Record<
  Tone,
  { foreground: ColorRole; background: ColorRole }
> = {
  neutral: { foreground: "mutedText", background: "track" },
  accent: { foreground: "accent", background: "accentTint" },
  success: { foreground: "success", background: "successTint" },
  warning: { foreground: "warning", background: "warningTint" },
  danger: { foreground: "danger", background: "dangerTint" },
};

export const PAGE_MARGIN = 16;
export const MIN_TARGET_SIZE = 44;

export function useTheme(): { colors: Palette; isDark: boolean } {
  const isDark = useColorScheme() === "dark";
  return { colors: isDark ? PALETTES.dark : PALETTES.light, isDark };
}
