import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ExpenseDetails } from "@/components/review/expense-details";
import { ExpenseEditor } from "@/components/review/expense-editor";
import { Header } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import {
  EmptyState,
  ErrorState,
  LoadingState,
} from "@/components/ui/screen-states";
import type { ExpenseView } from "@/db/expense-view";
import { useAdvance } from "@/hooks/use-advances";
import { useExpense } from "@/hooks/use-expenses";

type QueryState = {
  status: "pending" | "error" | "success";
  refetch: () => void;
};

/** Shown while `query` has no record. */
function ReviewFallback({ query }: { query: QueryState }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen background="sheet" header={<Header title={t("review.title")} />}>
      {query.status === "pending" && <LoadingState />}
      {query.status === "error" && <ErrorState onRetry={query.refetch} />}
      {query.status === "success" && (
        <EmptyState
          icon="file"
          tone="neutral"
          title={t("review.missingTitle")}
          hint={t("review.missingHint")}
        />
      )}
    </Screen>
  );
}

function ExpenseReview({ expense }: { expense: ExpenseView }): ReactElement {
  const advanceQuery = useAdvance(expense.advanceId);
  const advance = advanceQuery.data;
  if (!advance) return <ReviewFallback query={advanceQuery} />;
  return expense.isEditable ? (
    <ExpenseEditor expense={expense} advance={advance} />
  ) : (
    <ExpenseDetails expense={expense} advance={advance} />
  );
}

export function ReviewScreen({
  expenseId,
}: {
  expenseId: string;
}): ReactElement {
  const expenseQuery = useExpense(expenseId);
  const expense = expenseQuery.data;
  if (!expense) return <ReviewFallback query={expenseQuery} />;

  // A move can change the currency, so it starts a new form.
  return (
    <ExpenseReview
      key={`${expense.id}/${expense.advanceId}`}
      expense={expense}
    />
  );
}
