import type { Advance, Expense, Extraction } from "@/api/generated/types.gen";
import { convertDecimalToMinor } from "@/libs/money";
import { trimToNull } from "@/libs/text";

const MIN_PREFILL_CONFIDENCE = 0.6;

const PREFILLED_FIELD_NAMES = [
  "vendorName",
  "vendorTaxNo",
  "invoiceNo",
  "invoiceDate",
  "subtotalMinor",
  "taxMinor",
  "totalMinor",
] as const;

export type PrefilledFieldName = (typeof PREFILLED_FIELD_NAMES)[number];
/** The fields that extraction can fill. */
export type PrefilledFields = Pick<Expense, PrefilledFieldName>;
/** The fields that the employee reviews. */
export type ExpenseFields = PrefilledFields &
  Pick<Expense, "category" | "correctionNote">;
export type ExpenseFieldName = keyof ExpenseFields;
export type AdvanceCurrency = Pick<Advance, "currency" | "currencyExponent">;

type ExtractedAmountName = "subtotal" | "tax" | "total";
type ExtractedFieldName =
  | "vendorName"
  | "vendorTaxNo"
  | "invoiceNo"
  | "invoiceDate"
  | ExtractedAmountName;

export const EXPENSE_FIELD_NAMES: readonly ExpenseFieldName[] = [
  ...PREFILLED_FIELD_NAMES,
  "category",
  "correctionNote",
];

const EMPTY_PREFILLED_FIELDS: PrefilledFields = {
  vendorName: null,
  vendorTaxNo: null,
  invoiceNo: null,
  invoiceDate: null,
  subtotalMinor: null,
  taxMinor: null,
  totalMinor: null,
};

export const EMPTY_EXPENSE_FIELDS: ExpenseFields = {
  ...EMPTY_PREFILLED_FIELDS,
  category: null,
  correctionNote: null,
};

export function hasCurrencyMismatch(
  extraction: Extraction,
  advance: AdvanceCurrency,
): boolean {
  return (
    Boolean(extraction.currency) && extraction.currency !== advance.currency
  );
}

function getConfidentValue(
  extraction: Extraction,
  name: ExtractedFieldName,
): string | null {
  const confidence = extraction.fieldConfidence[name] ?? extraction.confidence;
  return confidence >= MIN_PREFILL_CONFIDENCE
    ? trimToNull(extraction[name])
    : null;
}

export function getPrefilledFields(
  extraction: Extraction | null,
  advance: AdvanceCurrency,
): PrefilledFields {
  if (!extraction) return EMPTY_PREFILLED_FIELDS;

  const canPrefillAmounts =
    !hasCurrencyMismatch(extraction, advance) &&
    !extraction.warnings.includes("credit_note");
  const getAmount = (name: ExtractedAmountName): number | null => {
    const decimal = canPrefillAmounts
      ? getConfidentValue(extraction, name)
      : null;
    return decimal === null
      ? null
      : convertDecimalToMinor(decimal, advance.currencyExponent);
  };

  return {
    vendorName: getConfidentValue(extraction, "vendorName"),
    vendorTaxNo: getConfidentValue(extraction, "vendorTaxNo"),
    invoiceNo: getConfidentValue(extraction, "invoiceNo"),
    invoiceDate: getConfidentValue(extraction, "invoiceDate"),
    subtotalMinor: getAmount("subtotal"),
    taxMinor: getAmount("tax"),
    totalMinor: getAmount("total"),
  };
}

/** Whether a prefilled value was changed. Filling an empty field is not an edit. */
export function isValueEdited(
  value: string | number | null,
  prefilledValue: string | number | null,
): boolean {
  return (
    prefilledValue !== null &&
    (typeof value === "string" ? value.trim() : value) !== prefilledValue
  );
}

export function getEditedFields(
  fields: PrefilledFields,
  prefilledFields: PrefilledFields,
): PrefilledFieldName[] {
  return PREFILLED_FIELD_NAMES.filter((name) =>
    isValueEdited(fields[name], prefilledFields[name]),
  );
}
