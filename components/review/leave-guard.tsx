import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useTranslation } from "react-i18next";

import { getUnsavableFields } from "@/components/review/form-values";
import { useFormSelector } from "@/components/review/use-form-selector";
import type { ReviewForm } from "@/components/review/use-review-form";
import { useServices } from "@/hooks/use-services";

/** Leaving saves the draft, so this asks only about text that a draft cannot store. */
export function LeaveGuard({ review }: { review: ReviewForm }): null {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const navigation = useNavigation();
  const unsavableName = useFormSelector(
    review.form,
    (values) => getUnsavableFields(values, review.expense).at(0) ?? null,
  );

  async function confirmLeave(): Promise<boolean> {
    if (unsavableName === null || review.isClosed()) return true;
    return dialogs.confirm({
      title: t("review.leaveTitle"),
      message: t("review.leaveMessage", {
        field: t(`review.fields.${unsavableName}`),
      }),
      confirmLabel: t("review.leave"),
      cancelLabel: t("review.keepEditing"),
      isDestructive: true,
    });
  }

  usePreventRemove(unsavableName !== null, async ({ data }) => {
    if (await confirmLeave()) navigation.dispatch(data.action);
  });
  return null;
}
