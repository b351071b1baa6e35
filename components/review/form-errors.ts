import type { TFunction } from "i18next";

import type { Advance } from "@/api/generated/types.gen";
import {
  type FormValues,
  isAmountField,
  isTextField,
  toExpenseFields,
} from "@/components/review/form-values";
import { getExcessMinor } from "@/libs/balance";
import {
  EXPENSE_FIELD_NAMES,
  type ExpenseFieldName,
  getEditedFields,
  type PrefilledFields,
} from "@/libs/expense-fields";
import {
  type FieldErrorCode,
  TEXT_LENGTH_LIMITS,
  validateExpense,
} from "@/libs/expense-validation";
import { formatAmount, formatAmountInput, parseAmount } from "@/libs/money";

type FormError = { type: string; message: string };
export type FormErrors = Partial<Record<ExpenseFieldName, FormError>>;

type ValidationContext = {
  advance: Advance;
  prefilledFields: PrefilledFields;
  today: string;
  t: TFunction;
};

export function getExcessMessage(
  excessMinor: number,
  advance: Advance,
  t: TFunction,
): string {
  return t("errors.exceedsAvailableBy", {
    amount: formatAmount(excessMinor, advance.currencyExponent),
  });
}

function getRuleMessage(
  name: ExpenseFieldName,
  code: FieldErrorCode,
  value: string,
  { today, t }: ValidationContext,
): string {
  if (code === "required" || code === "invalid")
    return t(`validation.required.${name}`);
  if (isTextField(name)) {
    const { min, max } = TEXT_LENGTH_LIMITS[name];
    return min > 0
      ? t("validation.lengthRange", { min, max })
      : t("validation.maxLength", { max });
  }
  if (name === "invoiceDate")
    return t(value > today ? "validation.futureDate" : "validation.oldDate");
  if (name === "totalMinor") return t("validation.totalNotPositive");
  return t(
    name === "taxMinor" ? "validation.taxOverTotal" : "validation.sumMismatch",
  );
}

/** Returns each field's first error among amount syntax, the submission rules and the available balance. */
export function getFormErrors(
  values: FormValues,
  context: ValidationContext,
): FormErrors {
  const { advance, prefilledFields, today, t } = context;
  const { currencyExponent } = advance;
  const fields = toExpenseFields(values, currencyExponent);
  const ruleCodes = validateExpense(
    fields,
    getEditedFields(fields, prefilledFields),
    today,
  );
  const errors: FormErrors = {};

  for (const name of EXPENSE_FIELD_NAMES) {
    const syntaxCode =
      isAmountField(name) && parseAmount(values[name], currencyExponent).error;
    const ruleCode = ruleCodes[name];
    if (syntaxCode) {
      const example = formatAmountInput(
        1250 * 10 ** currencyExponent,
        currencyExponent,
      );
      errors[name] = {
        type: syntaxCode,
        message: t(`validation.amount.${syntaxCode}`, { example }),
      };
    } else if (ruleCode) {
      errors[name] = {
        type: ruleCode,
        message: getRuleMessage(name, ruleCode, values[name], context),
      };
    }
  }

  const excessMinor = getExcessMinor(advance, fields.totalMinor ?? 0);
  if (excessMinor > 0) {
    errors.totalMinor ??= {
      type: "exceeds_available",
      message: getExcessMessage(excessMinor, advance, t),
    };
  }
  return errors;
}
