import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ReviewScreen } from "@/components/review/review-screen";

export default function ReviewRoute(): ReactElement {
  const { expenseId } = useLocalSearchParams<{ expenseId: string }>();
  return <ReviewScreen expenseId={expenseId} />;
}
