import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Advance, AdvanceStatus } from "@/api/generated/types.gen";
import { AmountText } from "@/components/ui/amount-text";
import { Card } from "@/components/ui/card";
import { Icon, IconCircle, type IconName } from "@/components/ui/icon";
import { ProgressBar } from "@/components/ui/progress-bar";
import { StatusLabel } from "@/components/ui/status-label";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";
import type { Tone } from "@/hooks/use-theme";
import { getBalance } from "@/libs/balance";
import { isolateText } from "@/libs/bidi";

const STATUS_ICONS: Record<AdvanceStatus, { name: IconName; tone: Tone }> = {
  pending_acceptance: { name: "file-text", tone: "warning" },
  active: { name: "briefcase", tone: "accent" },
  settled: { name: "archive", tone: "neutral" },
};

type AdvanceCardProps = {
  advance: Advance;
  onPress: (advance: Advance) => void;
};

export function AdvanceCard({
  advance,
  onPress,
}: AdvanceCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { remainingMinor, progress } = getBalance(advance);
  return (
    <Card onPress={() => onPress(advance)} style={styles.card}>
      <View style={styles.heading}>
        <IconCircle {...STATUS_ICONS[advance.status]} size={40} />
        <View style={styles.titles}>
          <Text variant="bodyStrong">{isolateText(advance.projectName)}</Text>
          <Text variant="detail" color="mutedText">
            {isolateText(advance.reference)}
          </Text>
        </View>
        <Icon name="chevron-right" color="outline" />
      </View>
      <View style={styles.balance}>
        <View style={styles.amounts}>
          <Text variant="label" color="mutedText">
            {t("advances.remaining")}
          </Text>
          <AmountText
            variant="sectionTitle"
            amountMinor={remainingMinor}
            currency={advance}
          />
        </View>
        <ProgressBar fraction={progress} label={t("advances.progressLabel")} />
        <View style={styles.amounts}>
          <Text variant="detail" color="mutedText">
            {t("advances.spent")} {formatMoney(advance.approvedMinor, advance)}
          </Text>
          <Text variant="detail" color="mutedText">
            {t("advances.budget")} {formatMoney(advance.budgetMinor, advance)}
          </Text>
        </View>
      </View>
      {advance.status === "pending_acceptance" && (
        <StatusLabel
          tone="warning"
          icon="edit-3"
          label={t("advances.readTermsToAccept")}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, marginBottom: 10 },
  heading: { flexDirection: "row", alignItems: "center", gap: 12 },
  titles: { flex: 1 },
  balance: { gap: 8 },
  amounts: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 12,
  },
});
