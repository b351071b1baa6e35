import { format } from "date-fns/format";
import { subDays } from "date-fns/subDays";

import { VENDORS, type Vendor } from "./parties";

export const VAT_PERCENT = 15;

/** An invented receipt in SAR. `totalMinor` includes VAT. */
export type Receipt = {
  vendor: Vendor;
  invoiceNo: string;
  ageInDays: number;
  itemName: string;
  totalMinor: number;
  hasQrCode: boolean;
  extension: "jpg" | "pdf";
};

export type PrintedFields = {
  vendorName: string;
  vendorTaxNo: string;
  invoiceNo: string;
  invoiceDate: string;
  subtotalMinor: number;
  taxMinor: number;
  totalMinor: number;
};

export function getPrintedFields(receipt: Receipt): PrintedFields {
  const { vendor, invoiceNo, totalMinor } = receipt;
  const subtotalMinor = Math.round((totalMinor * 100) / (100 + VAT_PERCENT));
  return {
    vendorName: vendor.name,
    vendorTaxNo: vendor.taxNo,
    invoiceNo,
    invoiceDate: format(subDays(new Date(), receipt.ageInDays), "yyyy-MM-dd"),
    subtotalMinor,
    taxMinor: totalMinor - subtotalMinor,
    totalMinor,
  };
}

/** What the browser preview's camera shows, in this order. */
export const SAMPLE_RECEIPTS = {
  fuel: {
    vendor: VENDORS.fuelStation,
    invoiceNo: "48213",
    ageInDays: 1,
    itemName: "ديزل",
    totalMinor: 17_250,
    hasQrCode: true,
    extension: "jpg",
  },
  hardware: {
    vendor: VENDORS.hardwareShop,
    invoiceNo: "FR-20931",
    ageInDays: 2,
    itemName: "Anchor bolts M16",
    totalMinor: 30_000,
    hasQrCode: false,
    extension: "jpg",
  },
  meal: {
    vendor: VENDORS.restaurant,
    invoiceNo: "7754",
    ageInDays: 1,
    itemName: "وجبات غداء",
    totalMinor: 13_800,
    hasQrCode: true,
    extension: "jpg",
  },
  transport: {
    vendor: VENDORS.carrier,
    invoiceNo: "RS-5127",
    ageInDays: 3,
    itemName: "Flatbed trip to site",
    totalMinor: 74_750,
    hasQrCode: false,
    extension: "pdf",
  },
} satisfies Record<string, Receipt>;
