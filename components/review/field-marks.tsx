import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { isAmountField, toFormValue } from "@/components/review/form-values";
import { StatusLabel } from "@/components/ui/status-label";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { ExpenseView } from "@/db/expense-view";
import { useFormatters } from "@/hooks/use-formatters";
import { isolateText } from "@/libs/bidi";
import { isValueEdited, type PrefilledFieldName } from "@/libs/expense-fields";
import { parseAmount } from "@/libs/money";

type FieldProps = { expense: ExpenseView; name: PrefilledFieldName };

export function EditedLabel(): ReactElement {
  const { t } = useTranslation();
  return <StatusLabel icon="edit-2" tone="accent" label={t("review.edited")} />;
}

export function ExtractedValue({
  expense,
  name,
}: FieldProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate, formatFigure } = useFormatters();
  const value = expense.prefilledFields[name];
  if (value === null) return null;

  const formatText = name === "invoiceDate" ? formatDate : isolateText;
  return (
    <Text variant="detail" color="mutedText" style={styles.extractedValue}>
      {t("review.extractedValue", {
        value:
          typeof value === "number"
            ? formatFigure(value, expense)
            : formatText(value),
      })}
    </Text>
  );
}

type FieldMarks = {
  label: string;
  isHighlighted: boolean;
  labelAccessory: ReactNode;
  footer: ReactNode;
};

/** Returns the `FieldFrame` props that mark a field as edited, or as left empty by the extraction. */
export function useFieldMarks(
  { expense, name }: FieldProps,
  text: string,
  onRevert: (prefilledText: string) => void,
): FieldMarks {
  const { t } = useTranslation();
  const label = t(`review.fields.${name}`);
  const prefilledValue = expense.prefilledFields[name];
  const value = isAmountField(name)
    ? parseAmount(text, expense.currencyExponent).amountMinor
    : text;

  if (isValueEdited(value, prefilledValue)) {
    return {
      label,
      isHighlighted: false,
      labelAccessory: <EditedLabel />,
      footer: (
        <View style={styles.revertRow}>
          <ExtractedValue expense={expense} name={name} />
          <Touchable
            aria-label={t("review.revertField", { field: label })}
            onPress={() =>
              onRevert(toFormValue(prefilledValue, expense.currencyExponent))
            }
            style={styles.revertButton}
          >
            <Text variant="label" color="accent">
              {t("review.revert")}
            </Text>
          </Touchable>
        </View>
      ),
    };
  }

  const isHighlighted = expense.isExtractionFinished && text === "";
  const isOptional = name === "vendorTaxNo" || name === "invoiceNo";
  return {
    label,
    isHighlighted,
    labelAccessory: isHighlighted && (
      <Text variant="caption" color="warning">
        {t(isOptional ? "review.optional" : "review.required")}
      </Text>
    ),
    footer: null,
  };
}

const styles = StyleSheet.create({
  extractedValue: { flexShrink: 1 },
  // The negative margin keeps the 44-point target from spacing the fields apart.
  revertRow: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 8,
    marginTop: -6,
    marginBottom: -8,
  },
  revertButton: { alignItems: "flex-end", justifyContent: "center" },
});
