import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Input } from "@/components/ui/text-field";
import { MIN_TARGET_SIZE, useTheme } from "@/hooks/use-theme";

type SearchFieldProps = {
  searchText: string;
  onChange: (searchText: string) => void;
  onFocusChange: (isFocused: boolean) => void;
};

export function SearchField({
  searchText,
  onChange,
  onFocusChange,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.field, { backgroundColor: colors.card }]}>
      <View style={styles.icon}>
        <Icon name="search" color="mutedText" />
      </View>
      <Input
        role="searchbox"
        aria-label={t("advances.search")}
        placeholder={t("advances.search")}
        value={searchText}
        onChangeText={onChange}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
        autoCorrect={false}
        enterKeyHint="search"
      />
      {searchText !== "" && (
        <IconButton
          icon="x"
          color="mutedText"
          label={t("advances.clearSearch")}
          onPress={() => onChange("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: "row", alignItems: "center", borderRadius: 12 },
  icon: { width: MIN_TARGET_SIZE, alignItems: "center" },
});
