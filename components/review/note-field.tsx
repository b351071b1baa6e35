import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { toExpenseFields } from "@/components/review/form-values";
import { useFormSelector } from "@/components/review/use-form-selector";
import { useReviewField } from "@/components/review/use-review-field";
import type { ReviewForm } from "@/components/review/use-review-form";
import { Chip } from "@/components/ui/chip";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { getEditedFields } from "@/libs/expense-fields";
import { stripControlCharacters } from "@/libs/text";

const COMMON_NOTE_KEYS = [
  "misread",
  "faded",
  "handwritten",
  "partial",
] as const;

export function NoteField({ review }: { review: ReviewForm }): ReactElement {
  const { t } = useTranslation();
  const { expense, form } = review;
  // An error does not focus this input: the keyboard would cover the chips.
  const { value, error, containerRef, changeValue, handleFocus, handleBlur } =
    useReviewField(review, "correctionNote");
  const isRequired = useFormSelector(
    form,
    (values) =>
      getEditedFields(
        toExpenseFields(values, expense.currencyExponent),
        expense.prefilledFields,
      ).length > 0,
  );

  function appendNote(note: string): void {
    if (!value.includes(note))
      changeValue([value.trim(), note].filter(Boolean).join("\n"));
  }

  return (
    <View ref={containerRef} collapsable={false}>
      <TextField
        label={t("review.fields.correctionNote")}
        labelAccessory={
          <Text variant="caption" color={isRequired ? "warning" : "mutedText"}>
            {t(isRequired ? "review.required" : "review.optional")}
          </Text>
        }
        isHighlighted={isRequired && value === ""}
        value={value}
        error={error}
        multiline
        onChangeText={(text) => changeValue(stripControlCharacters(text))}
        onFocus={handleFocus}
        onBlur={handleBlur}
        footer={
          isRequired && (
            <View style={styles.chips}>
              {COMMON_NOTE_KEYS.map((key) =>
                t(`review.commonNotes.${key}`),
              ).map((note) => (
                <Chip
                  key={note}
                  icon={value.includes(note) ? "check" : "plus"}
                  label={note}
                  onPress={() => appendNote(note)}
                />
              ))}
            </View>
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
});
