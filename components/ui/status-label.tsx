import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { type Tone, TONE_ROLES } from "@/hooks/use-theme";

type StatusLabelProps = { label: string; icon: IconName; tone: Tone };

export function StatusLabel({
  label,
  icon,
  tone,
}: StatusLabelProps): ReactElement {
  const { foreground } = TONE_ROLES[tone];
  return (
    <View style={styles.row}>
      <Icon name={icon} size={13} color={foreground} />
      <Text variant="caption" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 5, flexShrink: 1 },
  label: { flexShrink: 1 },
});
