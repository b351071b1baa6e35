import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Advance } from "@/api/generated/types.gen";
import { AmountText } from "@/components/ui/amount-text";
import { Card } from "@/components/ui/card";
import { CATEGORY_ICONS } from "@/components/ui/category-icons";
import { Icon } from "@/components/ui/icon";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { useCategoryTotals } from "@/hooks/use-expenses";

/** Approved and pending spend per category. Each bar is a share of their sum. */
export function CategorySpend({
  advance,
}: {
  advance: Advance;
}): ReactElement | null {
  const { t } = useTranslation();
  const totals = useCategoryTotals(advance.id).data ?? [];
  const spendMinor = totals.reduce(
    (sum, { totalMinor }) => sum + totalMinor,
    0,
  );
  if (spendMinor === 0) return null;

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="label" color="mutedText">
        {t("advances.spendByCategory")}
      </Text>
      {totals.map(({ category, totalMinor }) => (
        <View key={category} style={styles.category}>
          <View style={styles.row}>
            <Icon name={CATEGORY_ICONS[category]} size={15} color="accent" />
            <Text variant="callout" style={styles.name}>
              {t(`categories.${category}`)}
            </Text>
            <AmountText
              variant="calloutStrong"
              amountMinor={totalMinor}
              currency={advance}
            />
          </View>
          <ProgressBar
            isThin
            fraction={totalMinor / spendMinor}
            label={t(`categories.${category}`)}
          />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingTop: 12 },
  category: { gap: 3 },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 8,
  },
  name: { flexGrow: 1 },
});
