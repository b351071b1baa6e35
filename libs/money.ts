import { stripBidiControls } from "@/libs/bidi";
import { normalizeDigits } from "@/libs/digits";

export const MAX_AMOUNT_MINOR = 10 ** 13;

export type AmountErrorCode =
  "invalid" | "ambiguous" | "too_many_decimals" | "out_of_range";

/** Blank text has neither an amount nor an error. */
export type ParsedAmount =
  | { amountMinor: number | null; error: null }
  | { amountMinor: null; error: AmountErrorCode };

// The first notation that matches wins. Groups of two allow Indian grouping (1,23,456).
const NOTATION_PATTERNS = [
  /^([1-9]\d{0,2}(?:[,٬]\d{2,3})*[,٬]\d{3})(?:[.٫](\d*))?$/,
  /^(\d*)(?:[.,٫](\d*))?$/,
  /^([1-9]\d{0,2}(?:[.٬]\d{3})+)(?:[,٫](\d*))?$/,
];
const SINGLE_GROUP_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;

function normalizeAmountText(text: string): string {
  return normalizeDigits(stripBidiControls(text))
    .trim()
    .replace(/،/g, ",")
    .replace(/[\s'’]/g, "٬");
}

/** Whether the only separator could mark either thousands or decimals in this currency. */
function isAmbiguousAmount(text: string, currencyExponent: number): boolean {
  const separator = SINGLE_GROUP_PATTERN.exec(text)?.[1];
  return separator === (currencyExponent >= 3 ? "," : ".");
}

function joinMinorUnits(
  integerDigits: string,
  fractionDigits: string,
  currencyExponent: number,
): number {
  return Number(
    integerDigits +
      fractionDigits.padEnd(currencyExponent, "0").slice(0, currencyExponent),
  );
}

/** Parses an amount as people type it: in any digits, with either decimal separator, grouped or not. */
export function parseAmount(
  text: string,
  currencyExponent: number,
): ParsedAmount {
  const normalizedText = normalizeAmountText(text);
  if (normalizedText === "") return { amountMinor: null, error: null };
  if (isAmbiguousAmount(normalizedText, currencyExponent)) {
    return { amountMinor: null, error: "ambiguous" };
  }

  const match = NOTATION_PATTERNS.map((pattern) =>
    pattern.exec(normalizedText),
  ).find(Boolean);
  if (!match || !/\d/.test(normalizedText))
    return { amountMinor: null, error: "invalid" };

  const [, integerPart = "", fractionDigits = ""] = match;
  if (/[1-9]/.test(fractionDigits.slice(currencyExponent))) {
    return { amountMinor: null, error: "too_many_decimals" };
  }

  const amountMinor = joinMinorUnits(
    integerPart.replace(/\D/g, ""),
    fractionDigits,
    currencyExponent,
  );
  return amountMinor > MAX_AMOUNT_MINOR
    ? { amountMinor: null, error: "out_of_range" }
    : { amountMinor, error: null };
}

/** Converts an API decimal string, rounding half up. Returns null if it is negative or over the limit. */
export function convertDecimalToMinor(
  decimal: string,
  currencyExponent: number,
): number | null {
  const match = /^(\d+)(?:\.(\d+))?$/.exec(decimal);
  if (!match) return null;

  const [, integerDigits = "", fractionDigits = ""] = match;
  const carry = fractionDigits.charAt(currencyExponent) >= "5" ? 1 : 0;
  const amountMinor =
    joinMinorUnits(integerDigits, fractionDigits, currencyExponent) + carry;
  return amountMinor > MAX_AMOUNT_MINOR ? null : amountMinor;
}

/** Formats without grouping, so that editing one digit in an input leaves a valid amount. */
export function formatAmountInput(
  amountMinor: number,
  currencyExponent: number,
): string {
  if (currencyExponent === 0) return String(amountMinor);

  const sign = amountMinor < 0 ? "-" : "";
  const digits = String(Math.abs(amountMinor)).padStart(
    currencyExponent + 1,
    "0",
  );
  return `${sign}${digits.slice(0, -currencyExponent)}.${digits.slice(-currencyExponent)}`;
}

/** Formats for display, the same in both languages: `1,234.50`. */
export function formatAmount(
  amountMinor: number,
  currencyExponent: number,
): string {
  return formatAmountInput(amountMinor, currencyExponent).replace(
    /\d+/,
    (integerDigits) => integerDigits.replace(/\B(?=(\d{3})+$)/g, ","),
  );
}
