import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { AdvanceStatus } from "@/api/generated/types.gen";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { MAX_BAR_FONT_SCALE } from "@/components/ui/typography";
import { ADVANCE_STATUSES } from "@/hooks/advance-filter";
import { useSyncStatus } from "@/hooks/use-sync-status";
import { useTheme } from "@/hooks/use-theme";

type StatusFilterProps = {
  selectedStatus: AdvanceStatus;
  counts: Record<AdvanceStatus, number>;
  onSelect: (status: AdvanceStatus) => void;
};

export function StatusFilter({
  selectedStatus,
  counts,
  onSelect,
}: StatusFilterProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasSynced = useSyncStatus().lastSyncAt !== null;
  return (
    <View
      role="tablist"
      style={[styles.segments, { backgroundColor: colors.card }]}
    >
      {ADVANCE_STATUSES.map((status) => {
        const isSelected = status === selectedStatus;
        const label = t(`advances.status.${status}`);
        const total = hasSynced ? counts[status] : "–";
        return (
          <Touchable
            key={status}
            role="tab"
            aria-selected={isSelected}
            aria-label={t("advances.countedLabel", {
              label,
              total,
            })}
            onPress={() => onSelect(status)}
            style={[
              styles.segment,
              isSelected && { backgroundColor: colors.accent },
            ]}
          >
            <Text
              variant="amount"
              color={isSelected ? "onAccent" : "text"}
              isCentered
            >
              {total}
            </Text>
            <Text
              variant="caption"
              color={isSelected ? "onAccent" : "mutedText"}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              isCentered
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  segments: { flexDirection: "row", borderRadius: 14, padding: 4 },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 76,
    borderRadius: 10,
    paddingHorizontal: 6,
    paddingTop: 4,
    paddingBottom: 7,
  },
});
