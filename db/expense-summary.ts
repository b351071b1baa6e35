import { getDuplicateKeys } from "@/libs/duplicates";
import { formatAmount, formatAmountInput } from "@/libs/money";
import { getVendorKey, normalizeSearchText } from "@/libs/text";

import type { AdvanceContext } from "./advances";
import {
  getExpenseView,
  type ExpenseGroup,
  type ExpenseView,
} from "./expense-view";
import { findItem } from "./outbox";
import type { ExpenseState, ExpenseSummary } from "./schema";

/** The history lists the highest priority first. These values are stored. */
export const GROUP_PRIORITIES: Record<ExpenseGroup, number> = {
  rejected: 3,
  draft: 2,
  submitted: 1,
  approved: 0,
};

function getSearchText({ fields, currencyExponent }: ExpenseView): string {
  const { vendorName, vendorTaxNo, invoiceNo, correctionNote, totalMinor } =
    fields;
  const amounts =
    totalMinor === null
      ? []
      : [
          formatAmount(totalMinor, currencyExponent),
          formatAmountInput(totalMinor, currencyExponent),
        ];
  return normalizeSearchText(
    [
      vendorName,
      vendorTaxNo,
      invoiceNo,
      correctionNote,
      ...new Set(amounts),
    ].join(" "),
  );
}

export function getExpenseSummary(
  state: ExpenseState,
  advance: AdvanceContext,
): ExpenseSummary {
  const view = getExpenseView(state, advance);
  return {
    id: view.id,
    advanceId: view.advanceId,
    createdAt: view.createdAt,
    status: view.status,
    groupPriority: GROUP_PRIORITIES[view.group],
    isInQueue: view.group === "draft" || state.items.length > 0,
    isUnsent: findItem(state, "upload", "save", "submit") !== undefined,
    hasQueuedSubmit: view.isWaitingToSend,
    category: view.fields.category,
    totalMinor: view.fields.totalMinor ?? 0,
    vendorKey: getVendorKey(view.fields.vendorName),
    ...getDuplicateKeys(view.fields),
    searchText: getSearchText(view),
  };
}
