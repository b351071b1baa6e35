import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/text";
import { Input } from "@/components/ui/text-field";
import { MAX_BAR_FONT_SCALE } from "@/components/ui/typography";
import { useLanguage } from "@/hooks/use-language";
import { useTheme } from "@/hooks/use-theme";
import { normalizeDigits } from "@/libs/digits";

export const CODE_LENGTH = 6;

/** Returns the digits of `text`. A pasted code, also inside a whole message, replaces `previousCode`. */
function parseCode(text: string, previousCode: string): string {
  const normalizedText = normalizeDigits(text);
  const insertedText = normalizedText.startsWith(previousCode)
    ? normalizedText.slice(previousCode.length)
    : normalizedText;
  const pastedCode = insertedText
    .split(/\D/)
    .find((digits) => digits.length === CODE_LENGTH);
  return pastedCode ?? normalizedText.replace(/\D/g, "").slice(0, CODE_LENGTH);
}

type CodeInputProps = {
  code: string;
  onChange: (code: string) => void;
  hasError: boolean;
  disabled: boolean;
};

/** Six boxes under one invisible input, which receives typing, autofill and paste. */
export function CodeInput({
  code,
  onChange,
  hasError,
  disabled,
}: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isRtl } = useLanguage();

  function getBorderColor(index: number): string {
    if (disabled) return colors.fill;
    if (hasError) return colors.danger;
    return index === code.length ? colors.accent : colors.separator;
  }

  return (
    <View>
      <View aria-hidden style={[styles.boxes, isRtl && styles.leftToRight]}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              {
                backgroundColor: colors.fill,
                borderColor: getBorderColor(index),
              },
            ]}
          >
            <Text
              variant="promptTitle"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              isCentered
            >
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      {/* `caretHidden` must stay unset: it disables the paste menu on Android. */}
      <Input
        aria-label={t("auth.codeLabel")}
        value={code}
        onChangeText={(text) => onChange(parseCode(text, code))}
        editable={!disabled}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        isLeftToRight
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: "row", gap: 8 },
  leftToRight: { flexDirection: "row-reverse" },
  box: {
    flex: 1,
    height: 60,
    justifyContent: "center",
    borderRadius: 12,
    borderWidth: 1.5,
  },
  input: {
    // iOS sends no touches, and so shows no paste menu, to a view with an opacity below 0.01.
    opacity: 0.02,
    color: "transparent",
    // Every tap is then to the right of the text, which puts the caret after the last digit.
    fontSize: 1,
    textAlign: "left",
  },
});
