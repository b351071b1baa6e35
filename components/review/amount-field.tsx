import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFieldMarks } from "@/components/review/field-marks";
import {
  type AmountFieldName,
  type FormValues,
  toExpenseFields,
} from "@/components/review/form-values";
import { subtractTax } from "@/components/review/subtotal";
import { useFormSelector } from "@/components/review/use-form-selector";
import { useReviewField } from "@/components/review/use-review-field";
import type { ReviewForm } from "@/components/review/use-review-form";
import { Chip } from "@/components/ui/chip";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { FONT_FAMILIES } from "@/components/ui/typography";
import { useFormatters } from "@/hooks/use-formatters";
import { SUM_TOLERANCE_MINOR } from "@/libs/expense-validation";
import { formatAmountInput, parseAmount } from "@/libs/money";

/** Returns the amount that one tap fills in: zero for a missing tax, or the subtotal that adds up. */
function getSuggestedAmount(
  name: AmountFieldName,
  values: FormValues,
  currencyExponent: number,
): number | null {
  const fields = toExpenseFields(values, currencyExponent);
  if (name === "taxMinor")
    return values.taxMinor === "" && fields.totalMinor !== null ? 0 : null;

  const expectedMinor = subtractTax(fields);
  if (name === "totalMinor" || expectedMinor === null) return null;
  const isSumValid =
    fields.subtotalMinor !== null &&
    Math.abs(fields.subtotalMinor - expectedMinor) <= SUM_TOLERANCE_MINOR;
  return isSumValid ? null : expectedMinor;
}

type AmountFieldProps = { review: ReviewForm; name: AmountFieldName };

export function AmountField({ review, name }: AmountFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatCurrencyCode, formatFigure } = useFormatters();
  const { expense, form } = review;
  const {
    value,
    error,
    containerRef,
    inputRef,
    changeValue,
    handleFocus,
    handleBlur,
  } = useReviewField(review, name);
  const { footer, ...marks } = useFieldMarks(
    { expense, name },
    value,
    changeValue,
  );
  const suggestedMinor = useFormSelector(form, (values) =>
    getSuggestedAmount(name, values, expense.currencyExponent),
  );

  /** Shows how the typed separators were understood. */
  function formatValue(): void {
    const { amountMinor } = parseAmount(
      form.getValues(name),
      expense.currencyExponent,
    );
    if (amountMinor !== null)
      form.setValue(
        name,
        formatAmountInput(amountMinor, expense.currencyExponent),
      );
  }

  return (
    <View ref={containerRef} collapsable={false}>
      <TextField
        {...marks}
        ref={inputRef}
        value={value}
        error={error}
        isLeftToRight
        inputMode="decimal"
        selectTextOnFocus
        onChangeText={changeValue}
        onFocus={handleFocus}
        onBlur={() => {
          formatValue();
          handleBlur();
        }}
        style={name === "totalMinor" && styles.total}
        trailing={
          <Text variant="detail" color="mutedText">
            {formatCurrencyCode(expense.currency)}
          </Text>
        }
        footer={
          <>
            {footer}
            {suggestedMinor !== null && (
              <View style={styles.suggestion}>
                <Chip
                  label={
                    name === "taxMinor"
                      ? t("review.noTax")
                      : t("review.useAmount", {
                          amount: formatFigure(suggestedMinor, expense),
                        })
                  }
                  onPress={() =>
                    changeValue(
                      formatAmountInput(
                        suggestedMinor,
                        expense.currencyExponent,
                      ),
                    )
                  }
                />
              </View>
            )}
          </>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  total: { fontFamily: FONT_FAMILIES.bold, fontSize: 17 },
  suggestion: { alignItems: "flex-start" },
});
