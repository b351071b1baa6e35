import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CATEGORIES } from "@/components/review/form-values";
import { useReviewField } from "@/components/review/use-review-field";
import type { ReviewForm } from "@/components/review/use-review-form";
import { CATEGORY_ICONS } from "@/components/ui/category-icons";
import { Chip } from "@/components/ui/chip";
import { Text } from "@/components/ui/text";
import { useServices } from "@/hooks/use-services";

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
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {CATEGORIES.map((category) => (
          <Chip
            key={category}
            icon={CATEGORY_ICONS[category]}
            label={t(`categories.${category}`)}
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
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: 8, marginTop: 2 },
});
