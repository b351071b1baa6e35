import { SAMPLE_RECEIPTS } from "@/dev/samples/receipts";
import { renderReceipt } from "@/dev/samples/render-receipt";

/** Shows all 20 queue rows: the list renders only those that fit. */
export const BATCH_VIEWPORT = { width: 390, height: 3000 };

/** Twenty photos with distinct invoice numbers and totals. */
export async function renderPhotoBatch(browser) {
  const { fuel, hardware, meal } = SAMPLE_RECEIPTS;
  const files = [];
  for (let index = 0; index < 20; index++) {
    const receipt = {
      ...[fuel, hardware, meal][index % 3],
      invoiceNo: String(5000 + index),
      totalMinor: 1150 * (index + 1),
    };
    files.push(await renderReceipt(browser, receipt));
  }
  return files;
}

// The next two file names select the same results in the fake API.
export async function renderLetter(browser) {
  const page = await browser.newPage({ colorScheme: "light" });
  await page.setContent(
    "<h1>Site safety notice</h1><h2>Wear a helmet and boots beyond this gate.</h2>",
  );
  const buffer = await page.screenshot({ type: "jpeg" });
  await page.close();
  return { name: "no-invoice.jpg", mimeType: "image/jpeg", buffer };
}

export async function renderLongPdf(browser) {
  const page = await browser.newPage();
  await page.setContent(
    '<p style="break-after: page">Price list</p>'.repeat(11),
  );
  const buffer = await page.pdf();
  await page.close();
  return { name: "eleven-pages.pdf", mimeType: "application/pdf", buffer };
}
