import type {
  ErrorCode,
  Extraction,
  ExtractionErrorCode,
} from "@/api/generated/types.gen";
import type { Clock } from "@/device/clock";
import { addCalendarDays, toCalendarDate } from "@/libs/dates";

/** What the fake API makes of an uploaded file. An empty result is a correctly read receipt. */
export type FileResult = {
  uploadError?: ErrorCode;
  pageCount?: number;
  /** Overrides of the default extraction. */
  extraction?: Partial<Extraction>;
  extractionError?: ExtractionErrorCode;
  /** The extract call never answers, so the app's timeout ends it. */
  isExtractionTimingOut?: boolean;
};

export const CANNED_RESULTS_BY_FILE_NAME: Record<string, FileResult> = {
  "low-confidence.jpg": {
    extraction: {
      confidence: 0.4,
      fieldConfidence: { vendorName: 0.9, invoiceDate: 0.9 },
    },
  },
  "no-invoice.jpg": { extractionError: "no_invoice" },
  "extraction-failed.jpg": { extractionError: "extraction_failed" },
  "timeout.jpg": { isExtractionTimingOut: true },
  "eleven-pages.pdf": { uploadError: "too_many_pages" },
  "encrypted.pdf": { uploadError: "encrypted_pdf" },
};

export function buildExtraction(
  clock: Clock,
  expenseId: string,
  overrides: Partial<Extraction> = {},
): Extraction {
  return {
    expenseId,
    vendorName: "Falcon Ridge Hardware",
    vendorTaxNo: "302846195700003",
    invoiceNo: "FR-20931",
    invoiceDate: addCalendarDays(toCalendarDate(clock.now()), -1),
    subtotal: "200.00",
    tax: "30.00",
    total: "230.00",
    currency: "SAR",
    confidence: 0.95,
    fieldConfidence: {},
    source: "ocr",
    warnings: [],
    rawJson: "{}",
    ...overrides,
  };
}
