import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Advance } from "@/api/generated/types.gen";
import { Card } from "@/components/ui/card";
import { CATEGORY_ICONS } from "@/components/ui/category-icons";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useCategoryTotals } from "@/hooks/use-expenses";
import { useFormatters } from "@/hooks/use-formatters";
import { useTheme } from "@/hooks/use-theme";

/** Approved and pending spend per category, as one stacked bar with a legend in the same order. */
export function CategorySpend({
  advance,
}: {
  advance: Advance;
}): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatFigure, formatMoney } = useFormatters();
  const totals = useCategoryTotals(advance.id).data ?? [];
  if (totals.length === 0) return null;

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="label" color="mutedText">
        {t("advances.spendByCategory")}
      </Text>
      <View style={styles.bar}>
        {totals.map(({ category, totalMinor }) => (
          <View
            key={category}
            style={[
              styles.segment,
              { flexGrow: totalMinor, backgroundColor: colors[category] },
            ]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {totals.map(({ category, totalMinor }) => (
          <View
            key={category}
            accessible
            role="group"
            aria-label={`${t(`categories.${category}`)} ${formatMoney(totalMinor, advance)}`}
            style={styles.entry}
          >
            <Icon name={CATEGORY_ICONS[category]} size={14} color={category} />
            <Text variant="detail" color="mutedText">
              {t(`categories.${category}`)}
            </Text>
            <Text variant="label">{formatFigure(totalMinor, advance)}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingVertical: 12 },
  bar: {
    flexDirection: "row",
    gap: 2,
    height: 8,
    borderRadius: 4,
    overflow: "hidden",
  },
  segment: { minWidth: 3 },
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: 8,
    rowGap: 4,
  },
  entry: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 6,
    minWidth: "47%",
    maxWidth: "100%",
  },
});
