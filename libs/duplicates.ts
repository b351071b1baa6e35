import type { PrefilledFields } from "@/libs/expense-fields";
import { getVendorKey, normalizeSearchText } from "@/libs/text";

/** Two expenses are duplicates if either key is equal and not null. */
export type DuplicateKeys = {
  /** Vendor tax number and invoice number. */
  invoiceKey: string | null;
  /** Vendor, date and total. */
  purchaseKey: string | null;
};

function normalizeIdentifier(identifier: string | null): string | null {
  return normalizeSearchText(identifier ?? "").replace(/ /g, "") || null;
}

function buildKey(parts: (string | number | null)[]): string | null {
  return parts.includes(null) ? null : JSON.stringify(parts);
}

export function getDuplicateKeys(fields: PrefilledFields): DuplicateKeys {
  return {
    invoiceKey: buildKey([
      normalizeIdentifier(fields.vendorTaxNo),
      normalizeIdentifier(fields.invoiceNo),
    ]),
    purchaseKey: buildKey([
      getVendorKey(fields.vendorName),
      fields.invoiceDate,
      fields.totalMinor,
    ]),
  };
}
