import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { useErrorMessage } from "@/hooks/use-error-message";
import { useExpenseActions } from "@/hooks/use-expense-actions";
import { useServices } from "@/hooks/use-services";

type ExpenseCommands = {
  retryExpense: (expenseId: string) => void;
  retryAllExpenses: (advanceId?: string) => void;
  /** Resolves to whether the expense was deleted. */
  confirmAndDeleteExpense: (expenseId: string) => Promise<boolean>;
};

/** Expense actions for buttons: each reports its own failure in a toast. */
export function useExpenseCommands(): ExpenseCommands {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const actions = useExpenseActions();
  const getErrorMessage = useErrorMessage();

  function showError(error: unknown): void {
    toast.error(getErrorMessage(error));
  }

  async function confirmAndDeleteExpense(expenseId: string): Promise<boolean> {
    const isConfirmed = await dialogs.confirm({
      title: t("review.deleteTitle"),
      message: t("review.deleteMessage"),
      confirmLabel: t("review.delete"),
      cancelLabel: t("common.cancel"),
      isDestructive: true,
    });
    if (!isConfirmed) return false;

    try {
      await actions.deleteExpense(expenseId);
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  }

  return {
    retryExpense: (expenseId) =>
      void actions.retryExpense(expenseId).catch(showError),
    retryAllExpenses: (advanceId) =>
      void actions.retryAllExpenses(advanceId).catch(showError),
    confirmAndDeleteExpense,
  };
}
