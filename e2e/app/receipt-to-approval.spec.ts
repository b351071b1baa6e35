import { expect } from "@playwright/test";

import { SAMPLE_RECEIPTS } from "@/dev/samples/receipts";
import { renderReceipt } from "@/dev/samples/render-receipt";
import { addCalendarDays, toCalendarDate } from "@/libs/dates";

import { test } from "../support/app-fixture";

const { fuel, hardware, transport } = SAMPLE_RECEIPTS;
const CASES = [
  ["a photo with a QR code", "gallery", fuel, "172.50", "4,827.50"],
  ["a photo without a QR code", "gallery", hardware, "300.00", "4,700.00"],
  ["a PDF", "pdf", transport, "747.50", "4,252.50"],
] as const;

for (const [name, source, receipt, total, remaining] of CASES) {
  test(`${name} goes from the phone to an approved expense`, async ({
    app,
    browser,
    openAdvance,
    server,
  }) => {
    const invoiceDate = addCalendarDays(toCalendarDate(Date.now()), -6);
    const { advanceId } = await openAdvance({ status: "pending_acceptance" });
    await app.agreeToTerms();
    await app.getButton("terms.accept").click();

    await app.addFiles(source, await renderReceipt(browser, receipt));
    await app.getReadyRows().click();
    await expect(app.getField("vendorName")).toHaveValue(receipt.vendor.name);
    await expect(app.getField("totalMinor")).toHaveValue(total);

    await app.selectDate(invoiceDate);
    await app.getField("correctionNote").fill("Paid on delivery");
    await app.getButton("review.submit").click();
    await expect(app.getRows("Submitted")).toBeVisible();

    const pendingExpenses = await server.finance.listPendingExpenses();
    const expense = pendingExpenses.find(
      (item) => item.advanceId === advanceId,
    );
    expect(expense).toMatchObject({
      invoiceDate,
      editedFields: ["invoiceDate"],
    });

    await server.finance.approveExpense(expense.id);
    await expect(app.getAmount("remaining")).toContainText(remaining);
  });
}
