import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";

import { Text } from "@/components/ui/text";
import { useServices } from "@/hooks/use-services";
import { useTheme } from "@/hooks/use-theme";
import { normalizeDigits } from "@/libs/digits";

export const CODE_LENGTH = 6;

/** Returns the code's digits from typed text, or from a pasted message that has other numbers too. */
function parseCode(text: string): string {
  const digitRuns = normalizeDigits(text).match(/\d+/g) ?? [];
  return (
    digitRuns.find((digits) => digits.length === CODE_LENGTH) ??
    digitRuns.join("").slice(-CODE_LENGTH)
  );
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
  const { layoutDirection } = useServices();

  function getBorderColor(index: number): string {
    if (disabled) return colors.fill;
    if (hasError) return colors.danger;
    return index === code.length ? colors.accent : colors.separator;
  }

  return (
    <View>
      <View
        aria-hidden
        style={[
          styles.boxes,
          layoutDirection.getCurrent() === "rtl" && styles.leftToRight,
        ]}
      >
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
            <Text variant="promptTitle" maxFontSizeMultiplier={1.3} isCentered>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t("auth.codeLabel")}
        value={code}
        onChangeText={(text) => onChange(parseCode(text))}
        readOnly={disabled}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        caretHidden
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
  // iOS sends no touches, and so shows no paste menu, to a view with an opacity below 0.01.
  input: { opacity: 0.02, color: "transparent" },
});
