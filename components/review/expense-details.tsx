import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Advance } from "@/api/generated/types.gen";
import { DraftActions } from "@/components/review/draft-actions";
import { StatusNotices } from "@/components/review/expense-notices";
import { EditedLabel, ExtractedValue } from "@/components/review/field-marks";
import { ReviewLayout } from "@/components/review/review-layout";
import { Banner } from "@/components/ui/banner";
import { ScrollBody } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import type { ExpenseView } from "@/db/expense-view";
import { useFormatters } from "@/hooks/use-formatters";
import { useTheme } from "@/hooks/use-theme";
import { isolateText } from "@/libs/bidi";
import { type ExpenseFieldName, getEditedFields } from "@/libs/expense-fields";

const DISPLAY_ORDER: readonly ExpenseFieldName[] = [
  "vendorName",
  "invoiceDate",
  "totalMinor",
  "taxMinor",
  "subtotalMinor",
  "category",
  "vendorTaxNo",
  "invoiceNo",
  "correctionNote",
];

function DetailRow({
  expense,
  name,
}: {
  expense: ExpenseView;
  name: ExpenseFieldName;
}): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate, formatMoney } = useFormatters();
  const { fields, prefilledFields } = expense;
  const fieldValue = fields[name];
  if (fieldValue === null || fieldValue === "") return null;

  function formatValue(value: string | number): string {
    if (typeof value === "number") return formatMoney(value, expense);
    if (name === "category" && fields.category)
      return t(`categories.${fields.category}`);
    return name === "invoiceDate" ? formatDate(value) : isolateText(value);
  }

  const editedName = getEditedFields(fields, prefilledFields).find(
    (candidate) => candidate === name,
  );
  return (
    <View
      accessible
      style={[styles.row, { borderBottomColor: colors.separator }]}
    >
      <View style={styles.line}>
        <Text variant="callout" color="mutedText">
          {t(`review.fields.${name}`)}
        </Text>
        <Text
          selectable
          variant={name === "totalMinor" ? "amount" : "body"}
          style={styles.value}
        >
          {formatValue(fieldValue)}
        </Text>
      </View>
      {editedName && (
        <View style={styles.line}>
          <EditedLabel />
          <ExtractedValue expense={expense} name={editedName} />
        </View>
      )}
    </View>
  );
}

type ExpenseDetailsProps = { expense: ExpenseView; advance: Advance };

/** The read-only review of a queued, submitted or approved expense, or of any expense on a settled advance. */
export function ExpenseDetails({
  expense,
  advance,
}: ExpenseDetailsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ReviewLayout expense={expense} subtitle={advance.projectName}>
      <ScrollBody contentContainerStyle={styles.content}>
        <StatusNotices expense={expense} />
        {advance.status === "settled" && expense.canMove && (
          <Banner
            tone="neutral"
            icon="lock"
            title={t("review.settledTitle")}
            message={t("review.settledMessage")}
          />
        )}
        <View>
          {DISPLAY_ORDER.map((name) => (
            <DetailRow key={name} expense={expense} name={name} />
          ))}
        </View>
        <DraftActions expense={expense} />
      </ScrollBody>
    </ReviewLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8, paddingTop: 8 },
  row: { paddingVertical: 11, borderBottomWidth: StyleSheet.hairlineWidth },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 16,
  },
  value: { flexShrink: 1 },
});
