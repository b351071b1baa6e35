import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text, type TextProps } from "@/components/ui/text";

const ARABIC_FIRST_LETTER_PATTERN = /^[^A-Za-z]*[\u0621-\u064A]/;

/** Text written by a person. Each paragraph takes the direction of its own first letter. */
export function Paragraphs({
  text,
  ...props
}: Omit<TextProps, "children" | "style"> & { text: string }): ReactElement {
  const paragraphs = text.split(/[\r\n]+/).filter((line) => line.trim() !== "");
  return (
    <View style={styles.paragraphs}>
      {paragraphs.map((paragraph, index) => {
        const direction = ARABIC_FIRST_LETTER_PATTERN.test(paragraph)
          ? "rtl"
          : "ltr";
        return (
          <Text
            key={index}
            style={{ direction, writingDirection: direction }}
            {...props}
          >
            {paragraph}
          </Text>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  paragraphs: { gap: 12 },
});
