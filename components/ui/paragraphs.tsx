import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text, type TextProps } from "@/components/ui/text";

const ARABIC_FIRST_LETTER_PATTERN = /^[^A-Za-z]*[\u0621-\u064A]/;

type ParagraphsProps = Omit<TextProps, "children" | "style"> & { text: string };

/** Text written by a person. Each paragraph takes the direction of its own first letter. */
export function Paragraphs({ text, ...props }: ParagraphsProps): ReactElement {
  function renderParagraph(paragraph: string, index: number): ReactElement {
    if (paragraph.trim() === "")
      return <View key={index} style={styles.blankLine} />;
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
  }

  return (
    <View style={styles.paragraphs}>
      {text.trim().split(/\r?\n/).map(renderParagraph)}
    </View>
  );
}

const styles = StyleSheet.create({
  paragraphs: { gap: 6 },
  blankLine: { height: 8 },
});
