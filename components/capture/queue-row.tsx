import type { TFunction } from "i18next";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { DeleteButton } from "@/components/capture/delete-button";
import { ExpenseSummary } from "@/components/capture/expense-summary";
import { RecoveryButton } from "@/components/capture/recovery-button";
import { Card } from "@/components/ui/card";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import type { ExpenseView } from "@/db/expense-view";
import { useErrorMessage } from "@/hooks/use-error-message";
import { useUploadProgress } from "@/hooks/use-expenses";

type QueueRowProps = { expense: ExpenseView };

function getProgressDetail(
  expense: ExpenseView,
  t: TFunction,
): string | undefined {
  if (expense.status === "draft" && !expense.isExtractionFinished)
    return t("queue.waitingToUpload");
  if (expense.status === "review" && expense.extractionError === "no_invoice")
    return t("errors.no_invoice");
  return undefined;
}

/** The only subscriber to an upload's progress, so that a progress event renders nothing else. */
function UploadProgress({ expenseId }: { expenseId: string }): ReactElement {
  const { t } = useTranslation();
  const fraction = useUploadProgress(expenseId);
  return (
    <ProgressBar fraction={fraction ?? 0} label={t("queue.uploadProgress")} />
  );
}

function FailureDetails({ expense }: QueueRowProps): ReactElement {
  const getErrorMessage = useErrorMessage();
  return (
    <>
      <Text variant="callout" color="danger">
        {getErrorMessage(expense.failure, expense)}
      </Text>
      <View style={styles.actions}>
        <RecoveryButton
          expense={expense}
          variant="secondary"
          style={styles.action}
        />
        {expense.canDelete && (
          <DeleteButton expenseId={expense.id} style={styles.action} />
        )}
      </View>
    </>
  );
}

export const QueueRow = memo(function QueueRow({
  expense,
}: QueueRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <ExpenseSummary
        expense={expense}
        detail={getProgressDetail(expense, t)}
      />
      {expense.status === "uploading" && (
        <UploadProgress expenseId={expense.id} />
      )}
      {expense.failure && <FailureDetails expense={expense} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 10, marginTop: 10, paddingVertical: 12 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  action: { flexGrow: 1 },
});
