import type { Category } from "@/api/generated/types.gen";
import type { ExpenseView } from "@/db/expense-view";
import {
  EXPENSE_FIELD_NAMES,
  type ExpenseFieldName,
  type ExpenseFields,
  type PrefilledFields,
} from "@/libs/expense-fields";
import { TEXT_LENGTH_LIMITS } from "@/libs/expense-validation";
import { formatAmountInput, parseAmount } from "@/libs/money";
import { countCodePoints, trimToNull } from "@/libs/text";

/** The text of each control. */
export type FormValues = Record<ExpenseFieldName, string>;
export type AmountFieldName = "subtotalMinor" | "taxMinor" | "totalMinor";
type TextFieldName = keyof typeof TEXT_LENGTH_LIMITS;

export const CATEGORIES: readonly Category[] = [
  "fuel",
  "materials",
  "meals",
  "transport",
  "other",
];

export function isAmountField(name: ExpenseFieldName): name is AmountFieldName {
  return name.endsWith("Minor");
}

export function isTextField(name: ExpenseFieldName): name is TextFieldName {
  return name in TEXT_LENGTH_LIMITS;
}

export function toFormValue(
  value: string | number | null,
  currencyExponent: number,
): string {
  return typeof value === "number"
    ? formatAmountInput(value, currencyExponent)
    : (value ?? "");
}

export function toFormValues(
  fields: ExpenseFields,
  currencyExponent: number,
): FormValues {
  return Object.fromEntries(
    EXPENSE_FIELD_NAMES.map((name) => [
      name,
      toFormValue(fields[name], currencyExponent),
    ]),
  ) as FormValues;
}

/** Blank text and an amount that cannot be parsed become null. */
export function toExpenseFields(
  values: FormValues,
  currencyExponent: number,
): ExpenseFields {
  return {
    vendorName: trimToNull(values.vendorName),
    vendorTaxNo: trimToNull(values.vendorTaxNo),
    invoiceNo: trimToNull(values.invoiceNo),
    invoiceDate: trimToNull(values.invoiceDate),
    subtotalMinor: parseAmount(values.subtotalMinor, currencyExponent)
      .amountMinor,
    taxMinor: parseAmount(values.taxMinor, currencyExponent).amountMinor,
    totalMinor: parseAmount(values.totalMinor, currencyExponent).amountMinor,
    category:
      CATEGORIES.find((category) => category === values.category) ?? null,
    correctionNote: trimToNull(values.correctionNote),
  };
}

function isAmountUnsavable(
  name: AmountFieldName,
  text: string,
  { currencyExponent, prefilledFields }: ExpenseView,
): boolean {
  const { amountMinor, error } = parseAmount(text, currencyExponent);
  // A cleared amount would reopen with its prefilled value. An empty subtotal is computed again.
  const isCleared =
    amountMinor === null &&
    prefilledFields[name] !== null &&
    name !== "subtotalMinor";
  return error !== null || isCleared;
}

/** Returns the fields whose text a draft cannot store as typed. */
export function getUnsavableFields(
  values: FormValues,
  expense: ExpenseView,
): ExpenseFieldName[] {
  return EXPENSE_FIELD_NAMES.filter((name) =>
    isAmountField(name)
      ? isAmountUnsavable(name, values[name], expense)
      : isTextField(name) &&
        countCodePoints(values[name].trim()) > TEXT_LENGTH_LIMITS[name].max,
  );
}

/**
 * Returns what a draft stores. Null stands for the prefilled value, so cleared
 * text is stored as "". Text is cut to the length that the server accepts.
 */
export function toDraftFields(
  fields: ExpenseFields,
  prefilledFields: PrefilledFields,
): ExpenseFields {
  const defaults: ExpenseFields = {
    ...prefilledFields,
    category: null,
    correctionNote: null,
  };
  const getDraftValue = (name: ExpenseFieldName): string | number | null => {
    if (fields[name] === defaults[name]) return null;
    if (!isTextField(name)) return fields[name];
    return Array.from(fields[name] ?? "")
      .slice(0, TEXT_LENGTH_LIMITS[name].max)
      .join("");
  };
  return Object.fromEntries(
    EXPENSE_FIELD_NAMES.map((name) => [name, getDraftValue(name)]),
  ) as ExpenseFields;
}
