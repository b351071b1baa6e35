import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { useFieldMarks } from "@/components/review/field-marks";
import { useReviewField } from "@/components/review/use-review-field";
import type { ReviewForm } from "@/components/review/use-review-form";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { FieldFrame } from "@/components/ui/text-field";
import { Touchable } from "@/components/ui/touchable";
import { useLanguage } from "@/hooks/use-language";
import { useServices } from "@/hooks/use-services";
import { useTheme } from "@/hooks/use-theme";
import { addCalendarDays, formatDate, toCalendarDate } from "@/libs/dates";
import { MAX_INVOICE_AGE_DAYS } from "@/libs/expense-validation";

export function DateField({ review }: { review: ReviewForm }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { language } = useLanguage();
  const { clock, DatePicker } = useServices();
  const { value, error, containerRef, changeValue, scrollIntoView } =
    useReviewField(review, "invoiceDate");
  const marks = useFieldMarks(
    { expense: review.expense, name: "invoiceDate" },
    value,
    changeValue,
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const today = toCalendarDate(clock.now());
  const dateText = value ? formatDate(value, language) : t("review.chooseDate");

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  function selectDate(date: string): void {
    setIsPickerOpen(false);
    changeValue(date);
  }

  return (
    <View ref={containerRef} collapsable={false}>
      <FieldFrame {...marks} error={error}>
        <Touchable
          aria-label={`${marks.label}: ${dateText}`}
          aria-expanded={isPickerOpen}
          onPress={togglePicker}
          style={styles.control}
        >
          <Icon name="calendar" color="mutedText" />
          <Text color={value ? "text" : "mutedText"} style={styles.date}>
            {dateText}
          </Text>
        </Touchable>
        {!value && (
          <Button
            variant="plain"
            size="small"
            label={t("review.today")}
            onPress={() => selectDate(today)}
            style={styles.today}
          />
        )}
      </FieldFrame>
      {isPickerOpen && (
        <View onLayout={scrollIntoView}>
          <DatePicker
            value={value || today}
            minimumDate={addCalendarDays(today, -MAX_INVOICE_AGE_DAYS)}
            maximumDate={today}
            language={language}
            accentColor={colors.accent}
            confirmLabel={t("review.confirmDate")}
            cancelLabel={t("common.cancel")}
            onSelect={selectDate}
            onDismiss={() => setIsPickerOpen(false)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flex: 1, flexDirection: "row", alignItems: "center", gap: 10 },
  date: { flexShrink: 1 },
  today: { paddingHorizontal: 0 },
});
