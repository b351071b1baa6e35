import type { ExpenseView } from "@/db/expense-view";
import type { PrefilledFields } from "@/libs/expense-fields";

type TotalAndTax = Pick<PrefilledFields, "totalMinor" | "taxMinor">;

export function subtractTax({
  totalMinor,
  taxMinor,
}: TotalAndTax): number | null {
  return totalMinor === null || taxMinor === null || taxMinor > totalMinor
    ? null
    : totalMinor - taxMinor;
}

/** Whether the stored subtotal was neither extracted nor computed. */
export function hasTypedSubtotal({
  fields,
  prefilledFields,
}: ExpenseView): boolean {
  return ![null, prefilledFields.subtotalMinor, subtractTax(fields)].includes(
    fields.subtotalMinor,
  );
}

/** Returns the subtotal for `amounts` while the employee has not typed one. */
export function deriveSubtotal(
  amounts: TotalAndTax,
  { fields, prefilledFields }: ExpenseView,
): number | null {
  const areAmountsPrefilled =
    amounts.totalMinor === prefilledFields.totalMinor &&
    amounts.taxMinor === prefilledFields.taxMinor;
  if (!areAmountsPrefilled) return subtractTax(amounts);

  // An extracted subtotal can differ from the computed one by rounding. One that was not extracted opens empty.
  return (
    prefilledFields.subtotalMinor ??
    (fields.subtotalMinor === null ? null : subtractTax(amounts))
  );
}
