import { IBMPlexSansArabic_400Regular } from "@expo-google-fonts/ibm-plex-sans-arabic/400Regular";
import { IBMPlexSansArabic_600SemiBold } from "@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold";
import { IBMPlexSansArabic_700Bold } from "@expo-google-fonts/ibm-plex-sans-arabic/700Bold";
import { Platform, type TextStyle } from "react-native";

export const FONT_SOURCES = {
  IBMPlexSansArabic_400Regular,
  IBMPlexSansArabic_600SemiBold,
  IBMPlexSansArabic_700Bold,
};

export const FONT_FAMILIES = {
  regular: "IBMPlexSansArabic_400Regular",
  semibold: "IBMPlexSansArabic_600SemiBold",
  bold: "IBMPlexSansArabic_700Bold",
} satisfies Record<string, keyof typeof FONT_SOURCES>;

/** The font's ascent plus descent. A smaller ratio clips Arabic letters. */
const LINE_HEIGHT_RATIO = 1.5;

/** The system text size enlarges text up to this factor, and no text beyond `MAX_FONT_SIZE`. */
export const MAX_FONT_SCALE = 2;
export const MAX_FONT_SIZE = 44;
/** The limit for text in a bar of fixed width, such as a header or a segmented control. */
export const MAX_BAR_FONT_SCALE = 1.3;

/** On iOS, "auto" follows the device's language, while "left" means the layout's start edge. */
export const START_TEXT_ALIGN: TextStyle["textAlign"] =
  Platform.OS === "ios" ? "left" : undefined;

function createTextStyle(
  fontSize: number,
  weight: keyof typeof FONT_FAMILIES,
): TextStyle & { fontSize: number } {
  return {
    fontFamily: FONT_FAMILIES[weight],
    fontSize,
    lineHeight: Math.ceil(fontSize * LINE_HEIGHT_RATIO),
  };
}

export const TEXT_STYLES = {
  figure: createTextStyle(36, "bold"),
  pageTitle: createTextStyle(34, "bold"),
  promptTitle: createTextStyle(28, "semibold"),
  sectionTitle: createTextStyle(20, "bold"),
  amount: createTextStyle(17, "bold"),
  headline: createTextStyle(17, "semibold"),
  bodyStrong: createTextStyle(16, "semibold"),
  body: createTextStyle(16, "regular"),
  calloutStrong: createTextStyle(14, "semibold"),
  callout: createTextStyle(14, "regular"),
  label: createTextStyle(13, "semibold"),
  detail: createTextStyle(13, "regular"),
  caption: createTextStyle(12, "semibold"),
};

export type TextVariant = keyof typeof TEXT_STYLES;
