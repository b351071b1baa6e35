import type { ReactElement } from "react";
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from "react-native";

import {
  MAX_FONT_SCALE,
  MAX_FONT_SIZE,
  START_TEXT_ALIGN,
  TEXT_STYLES,
  type TextVariant,
} from "@/components/ui/typography";
import { useLanguage } from "@/hooks/use-language";
import { type ColorRole, useTheme } from "@/hooks/use-theme";

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorRole;
  isCentered?: boolean;
};

/** Aligns to the start edge of the interface language, whatever the script of `children`. */
export function Text({
  variant = "body",
  color = "text",
  isCentered = false,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const { direction } = useLanguage();
  const textStyle = TEXT_STYLES[variant];
  return (
    <NativeText
      // Unlike View, React Native's Text ignores `aria-live`.
      accessibilityLiveRegion={
        props["aria-live"] === "polite" ? "polite" : undefined
      }
      maxFontSizeMultiplier={Math.min(
        MAX_FONT_SCALE,
        MAX_FONT_SIZE / textStyle.fontSize,
      )}
      style={[
        textStyle,
        { color: colors[color], writingDirection: direction },
        { textAlign: isCentered ? "center" : START_TEXT_ALIGN },
        // A fixed line height does not shrink with the font, so the text could never fit.
        props.adjustsFontSizeToFit && {
          lineHeight: undefined,
          includeFontPadding: false,
        },
        style,
      ]}
      {...props}
    />
  );
}
