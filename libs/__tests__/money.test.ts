import * as fc from "fast-check";

import {
  formatAmount,
  formatAmountInput,
  MAX_AMOUNT_MINOR,
  parseAmount,
} from "@/libs/money";

const EXPONENTS = { JPY: 0, SAR: 2, KWD: 3 };

describe("parseAmount", () => {
  test.each([
    ["1.250", "KWD", 1250],
    ["1250", "JPY", 1250],
    ["1,250", "JPY", 1250],
    ["١٬٢٣٤٫٥٠", "SAR", 123450],
    ["۱۲۳۴٫۵", "SAR", 123450],
    ["١٢٣٤،٥٠", "SAR", 123450],
    ["1,234.50", "SAR", 123450],
    ["1234,50", "SAR", 123450],
    ["1.234,50", "SAR", 123450],
    ["1 234,50", "SAR", 123450],
    ["1\u00A0234.50", "SAR", 123450],
    ["1'234.50", "SAR", 123450],
    [" \u200F1234.50\u200E ", "SAR", 123450],
    ["1234.500", "SAR", 123450],
    ["1,234", "SAR", 123400],
    ["1,23,456.00", "SAR", 12345600],
    ["1.234.567", "SAR", 123456700],
    ["١٬٢٣٤", "KWD", 1234000],
    ["١٫٢٣٤", "KWD", 1234],
    ["0,250", "KWD", 250],
    ["1,234.000", "KWD", 1234000],
    [".5", "SAR", 50],
    ["12.", "SAR", 1200],
    ["007", "SAR", 700],
    ["0", "SAR", 0],
    ["19.99", "SAR", 1999],
    ["100000000000.00", "SAR", MAX_AMOUNT_MINOR],
    ["  ", "SAR", null],
  ])("parses %j in %s as %j minor units", (text, currency, expected) => {
    expect(parseAmount(text, EXPONENTS[currency])).toEqual({
      amountMinor: expected,
      error: null,
    });
  });

  test.each([
    ["1,234", "KWD", "ambiguous"],
    ["1.250", "SAR", "ambiguous"],
    ["1.250", "JPY", "ambiguous"],
    ["1234.567", "SAR", "too_many_decimals"],
    ["0.005", "SAR", "too_many_decimals"],
    ["12.5", "JPY", "too_many_decimals"],
    ["100000000000.01", "SAR", "out_of_range"],
    ["9".repeat(30), "SAR", "out_of_range"],
    ["-5", "SAR", "invalid"],
    ["1e3", "SAR", "invalid"],
    ["12 50", "SAR", "invalid"],
    ["1.2.3", "SAR", "invalid"],
    ["1,234,50", "SAR", "invalid"],
    ["USD 12", "SAR", "invalid"],
    [".", "SAR", "invalid"],
  ])("refuses %j in %s as %s", (text, currency, expected) => {
    expect(parseAmount(text, EXPONENTS[currency])).toEqual({
      amountMinor: null,
      error: expected,
    });
  });
});

describe("formatting", () => {
  test.each([
    [500000, "SAR", "5,000.00"],
    [5, "SAR", "0.05"],
    [0, "SAR", "0.00"],
    [-123450, "SAR", "-1,234.50"],
    [1250, "KWD", "1.250"],
    [1234567, "JPY", "1,234,567"],
    [MAX_AMOUNT_MINOR, "SAR", "100,000,000,000.00"],
  ])(
    "displays %i minor units of %s as %s",
    (amountMinor, currency, expected) => {
      expect(formatAmount(amountMinor, EXPONENTS[currency])).toBe(expected);
    },
  );

  test.each([
    ["KWD", "1.250"],
    ["JPY", "1250"],
  ])(
    "an input shows 1250 minor units of %s as typed: %s",
    (currency, expected) => {
      expect(formatAmountInput(1250, EXPONENTS[currency])).toBe(expected);
    },
  );

  test("every amount survives a round trip through an input", () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: MAX_AMOUNT_MINOR }),
        fc.constantFrom(0, 2, 3, 4),
        (amountMinor, exponent) => {
          expect(
            parseAmount(formatAmountInput(amountMinor, exponent), exponent)
              .amountMinor,
          ).toBe(amountMinor);
        },
      ),
      { seed: 1, numRuns: 1000 },
    );
  });
});
