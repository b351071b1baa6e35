import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useTheme } from "@/hooks/use-theme";

type ChipProps = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** When defined, the chip is a radio button; otherwise it is a plain button. */
  isSelected?: boolean;
};

export function Chip({
  label,
  onPress,
  icon,
  isSelected,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const foreground = isSelected ? "onAccent" : "text";
  const visibleIcon = isSelected ? "check" : icon;
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          { backgroundColor: isSelected ? colors.accent : colors.fill },
        ]}
      >
        {visibleIcon && (
          <Icon name={visibleIcon} size={15} color={foreground} />
        )}
        <Text variant="calloutStrong" color={foreground} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: "center", maxWidth: "100%", paddingVertical: 4 },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    borderRadius: 18,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  label: { flexShrink: 1 },
});
