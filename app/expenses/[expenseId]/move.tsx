import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { MoveExpenseScreen } from "@/components/review/move-expense-screen";

export default function MoveExpenseRoute(): ReactElement {
  const { expenseId } = useLocalSearchParams<{ expenseId: string }>();
  return <MoveExpenseScreen expenseId={expenseId} />;
}
