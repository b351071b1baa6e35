import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useTheme } from "@/hooks/use-theme";

type CheckboxProps = {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  disabled: boolean;
};

export function Checkbox({
  label,
  isChecked,
  onChange,
  disabled,
}: CheckboxProps): ReactElement {
  const { colors } = useTheme();
  const circleColors = isChecked
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { borderColor: disabled ? colors.separator : colors.outline };
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <View style={[styles.circle, circleColors]}>
        {isChecked && <Icon name="check" size={16} color="onAccent" />}
      </View>
      <Text
        variant="bodyStrong"
        color={disabled ? "mutedText" : "text"}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  circle: {
    width: 26,
    height: 26,
    borderRadius: 13,
    borderWidth: 2,
    alignItems: "center",
    justifyContent: "center",
  },
  label: { flex: 1 },
});
