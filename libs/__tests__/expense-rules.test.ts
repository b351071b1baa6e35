import { getBalance, getExcessMinor } from "@/libs/balance";
import { getDuplicateKeys } from "@/libs/duplicates";
import { getEditedFields, getPrefilledFields } from "@/libs/expense-fields";
import { validateExpense } from "@/libs/expense-validation";
import cases from "@/rules/expense-cases.json";

describe("cases shared with the server", () => {
  test.each(cases.validation)(
    "validation: $name",
    ({ fields, editedFields, expectedErrors }) => {
      expect(
        validateExpense(
          { ...cases.validFields, ...fields },
          editedFields,
          cases.today,
        ),
      ).toStrictEqual(expectedErrors);
    },
  );

  test.each(cases.prefill)(
    "prefill: $name",
    ({ extraction, currency, currencyExponent, expectedFields }) => {
      expect(
        getPrefilledFields(extraction, { currency, currencyExponent }),
      ).toEqual(expectedFields);
    },
  );

  test.each(cases.editedFields)(
    "edited fields: $name",
    ({ prefilledFields, fields, expectedEditedFields }) => {
      expect(
        getEditedFields({ ...prefilledFields, ...fields }, prefilledFields),
      ).toEqual(expectedEditedFields);
    },
  );

  test.each(cases.balance)(
    "balance: $name",
    ({ totalMinor, expectedExcessMinor, ...advance }) => {
      expect(getExcessMinor(advance, totalMinor)).toBe(expectedExcessMinor);
    },
  );
});

describe("getBalance", () => {
  test("pending spend reduces the available amount, but not the remainder or the progress", () => {
    expect(
      getBalance({
        budgetMinor: 100000,
        approvedMinor: 25000,
        pendingMinor: 10000,
      }),
    ).toEqual({
      remainingMinor: 75000,
      availableMinor: 65000,
      progress: 0.25,
    });
  });

  test("a budget of 0 has no progress", () => {
    expect(
      getBalance({ budgetMinor: 0, approvedMinor: 0, pendingMinor: 0 })
        .progress,
    ).toBe(0);
  });
});

describe("getDuplicateKeys", () => {
  const getKeys = (overrides) =>
    getDuplicateKeys({ ...cases.validFields, ...overrides });

  test.each([
    ["invoiceKey", { vendorName: "Another name", totalMinor: 1 }],
    [
      "invoiceKey",
      { vendorTaxNo: "300 0000 0000 0003", invoiceNo: "inv-١٠٤٢" },
    ],
    ["purchaseKey", { vendorTaxNo: null, invoiceNo: "88" }],
    ["purchaseKey", { vendorName: " AL WAHA  building supplies" }],
  ])("%s matches despite %j", (keyName, overrides) => {
    expect(getKeys(overrides)[keyName]).toBe(getKeys({})[keyName]);
  });

  test.each([
    ["invoiceKey", { vendorTaxNo: "311111111111113" }],
    ["invoiceKey", { invoiceNo: "INV-1043" }],
    ["purchaseKey", { vendorName: "Najd Fuel" }],
    ["purchaseKey", { invoiceDate: "2027-01-04" }],
    ["purchaseKey", { totalMinor: 11501 }],
  ])("%s differs with %j", (keyName, overrides) => {
    expect(getKeys(overrides)[keyName]).not.toBe(getKeys({})[keyName]);
  });

  test.each([
    ["invoiceKey", { vendorTaxNo: null }],
    ["invoiceKey", { invoiceNo: " " }],
    ["purchaseKey", { vendorName: "" }],
    ["purchaseKey", { totalMinor: null }],
  ])("%s is null with %j", (keyName, overrides) => {
    expect(getKeys(overrides)[keyName]).toBeNull();
  });
});
