import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Category } from "@/api/generated/types.gen";
import { CATEGORIES } from "@/components/review/form-values";
import { useReviewField } from "@/components/review/use-review-field";
import type { ReviewForm } from "@/components/review/use-review-form";
import { CATEGORY_ICONS } from "@/components/ui/category-icons";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useServices } from "@/hooks/use-services";
import { useTheme } from "@/hooks/use-theme";

type CategoryTileProps = {
  category: Category;
  isSelected: boolean;
  onPress: () => void;
};

function CategoryTile({
  category,
  isSelected,
  onPress,
}: CategoryTileProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t(`categories.${category}`);
  const foreground = isSelected ? "onAccent" : "text";
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.tile,
        { backgroundColor: isSelected ? colors.accent : colors.fill },
      ]}
    >
      <Icon
        name={isSelected ? "check" : CATEGORY_ICONS[category]}
        color={foreground}
      />
      <Text variant="caption" color={foreground}>
        {label}
      </Text>
    </Touchable>
  );
}

export function CategoryField({
  review,
}: {
  review: ReviewForm;
}): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { value, changeValue } = useReviewField(review, "category");
  const label = t("review.fields.category");

  return (
    <View>
      <Text variant="label" color="mutedText">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} style={styles.tiles}>
        {CATEGORIES.map((category) => (
          <CategoryTile
            key={category}
            category={category}
            isSelected={category === value}
            onPress={() => {
              haptics.play("selection");
              changeValue(category);
            }}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: 6, marginTop: 6 },
  tile: {
    flexGrow: 1,
    minWidth: "15.5%",
    alignItems: "center",
    gap: 2,
    borderRadius: 12,
    paddingHorizontal: 3,
    paddingTop: 10,
    paddingBottom: 6,
  },
});
