import { addCalendarDays, isCalendarDate } from "@/libs/dates";
import {
  EXPENSE_FIELD_NAMES,
  type ExpenseFieldName,
  type ExpenseFields,
} from "@/libs/expense-fields";
import { MAX_AMOUNT_MINOR } from "@/libs/money";
import { countCodePoints } from "@/libs/text";

export const TEXT_LENGTH_LIMITS = {
  vendorName: { min: 2, max: 120 },
  vendorTaxNo: { min: 0, max: 64 },
  invoiceNo: { min: 0, max: 64 },
  correctionNote: { min: 5, max: 500 },
};
export const MAX_INVOICE_AGE_DAYS = 365;
export const SUM_TOLERANCE_MINOR = 1;

/** The server's codes in a `validation_failed` response. */
export type FieldErrorCode =
  | "required"
  | "invalid"
  | "too_short"
  | "too_long"
  | "out_of_range"
  | "sum_mismatch";
export type ExpenseFieldErrors = Partial<
  Record<ExpenseFieldName, FieldErrorCode>
>;

type Bounds = { min: number; max: number };

function validateText(
  text: string | null,
  { min, max }: Bounds,
): FieldErrorCode | undefined {
  const length = countCodePoints(text?.trim() ?? "");
  if (length < min) return length === 0 ? "required" : "too_short";
  return length > max ? "too_long" : undefined;
}

function validateDate(
  invoiceDate: string | null,
  today: string,
): FieldErrorCode | undefined {
  if (!invoiceDate) return "required";
  if (!isCalendarDate(invoiceDate)) return "invalid";
  const earliestDate = addCalendarDays(today, -MAX_INVOICE_AGE_DAYS);
  return invoiceDate < earliestDate || invoiceDate > today
    ? "out_of_range"
    : undefined;
}

function validateAmount(
  amountMinor: number | null,
  { min, max }: Bounds,
): FieldErrorCode | undefined {
  if (amountMinor === null) return "required";
  return amountMinor < min || amountMinor > max ? "out_of_range" : undefined;
}

/** Compares amounts with each other only if each is valid alone, so one mistake gives one error. */
function validateAmounts({
  subtotalMinor,
  taxMinor,
  totalMinor,
}: ExpenseFields): ExpenseFieldErrors {
  const errors = {
    subtotalMinor: validateAmount(subtotalMinor, {
      min: 0,
      max: MAX_AMOUNT_MINOR,
    }),
    taxMinor: validateAmount(taxMinor, { min: 0, max: MAX_AMOUNT_MINOR }),
    totalMinor: validateAmount(totalMinor, { min: 1, max: MAX_AMOUNT_MINOR }),
  };
  if (
    totalMinor === null ||
    taxMinor === null ||
    errors.totalMinor ||
    errors.taxMinor
  )
    return errors;
  if (taxMinor > totalMinor) return { ...errors, taxMinor: "out_of_range" };
  if (subtotalMinor === null || errors.subtotalMinor) return errors;

  const differenceMinor = Math.abs(subtotalMinor + taxMinor - totalMinor);
  return differenceMinor > SUM_TOLERANCE_MINOR
    ? { subtotalMinor: "sum_mismatch" }
    : {};
}

/** Applies the submission rules. `today` is `YYYY-MM-DD`; the result has a key only for invalid fields. */
export function validateExpense(
  fields: ExpenseFields,
  editedFields: readonly string[],
  today: string,
): ExpenseFieldErrors {
  const noteLimits = TEXT_LENGTH_LIMITS.correctionNote;
  const errors: ExpenseFieldErrors = {
    vendorName: validateText(fields.vendorName, TEXT_LENGTH_LIMITS.vendorName),
    vendorTaxNo: validateText(
      fields.vendorTaxNo,
      TEXT_LENGTH_LIMITS.vendorTaxNo,
    ),
    invoiceNo: validateText(fields.invoiceNo, TEXT_LENGTH_LIMITS.invoiceNo),
    invoiceDate: validateDate(fields.invoiceDate, today),
    ...validateAmounts(fields),
    category: fields.category ? undefined : "required",
    correctionNote: validateText(
      fields.correctionNote,
      editedFields.length > 0 ? noteLimits : { ...noteLimits, min: 0 },
    ),
  };
  return Object.fromEntries(
    EXPENSE_FIELD_NAMES.filter((name) => errors[name]).map((name) => [
      name,
      errors[name],
    ]),
  );
}
