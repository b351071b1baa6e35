import { expect } from "@playwright/test";

import { SAMPLE_RECEIPTS } from "@/dev/samples/receipts";
import { renderReceipt } from "@/dev/samples/render-receipt";

import { renderLetter, renderLongPdf } from "../support/documents";
import { describeAppearances, test } from "./fixtures";

const { fuel, hardware, transport } = SAMPLE_RECEIPTS;

describeAppearances(() => {
  test("capture", async ({ app, browser, openAdvance, takeScreenshot }) => {
    await openAdvance();
    await app.getButton("advances.addReceipts").click();
    await takeScreenshot("add-receipts");
    await app.setSwitches({ isCameraDenied: true });
    await takeScreenshot("add-receipts-denied");

    await app.setSwitches({ isCameraDenied: false, isOffline: true });
    await app.getButton("capture.camera.label").click();
    for (let photoCount = 1; photoCount <= 3; photoCount++) {
      await app.getButton("capture.camera.takePhoto").click();
      await expect(
        app.getMessage("capture.batchSize", { size: photoCount, max: 20 }),
      ).toBeVisible();
    }
    await expect(
      app.getControl("img", "capture.camera.lastPhoto"),
    ).toBeVisible();
    await takeScreenshot("camera");
    await app.getButton("capture.camera.done").click();
    await expect(app.getMessage("queue.waitingToUpload")).toHaveCount(3);
    await takeScreenshot("queue-offline");

    await app.setSwitches({ isOffline: false });
    await takeScreenshot("queue-in-progress");
    await expect(app.getReadyRows()).toHaveCount(3);
    await app.getButton("queue.addMore").click();
    await app.pickFiles("pdf", await renderReceipt(browser, transport));
    await expect(app.getReadyRows()).toHaveCount(4);
    await takeScreenshot("queue");

    const longPdf = await renderLongPdf(browser);
    const largePdf = {
      ...longPdf,
      name: "drawings.pdf",
      buffer: Buffer.alloc(11 * 2 ** 20),
    };
    await app.getButton("queue.addMore").click();
    await app.pickFiles("pdf", [longPdf, largePdf]);
    await expect(app.getMessage("errors.too_many_pages")).toBeVisible();
    await takeScreenshot("queue-failed");

    await app.getButton("common.back").click();
    await app.getButton("common.back").click();
    await takeScreenshot("advances-failed-receipt");
  });

  test("review", async ({ app, openAdvance, takeScreenshot }) => {
    const expenses = [fuel, fuel, hardware].map((receipt) => ({
      status: "draft" as const,
      category: "fuel" as const,
      receipt,
    }));
    await openAdvance({ expenses });
    await app.getRows(fuel.vendor.name).first().click();
    await takeScreenshot("review");
    await app.getButton("review.preview.expand").click();
    await takeScreenshot("review-enlarged");
    await app.getButton("review.preview.collapse").click();

    await app.getField("totalMinor").fill("5100");
    await app.getButton("review.submit").click();
    await takeScreenshot("review-exceeds-available");
    await app.getField("totalMinor").fill("180");
    await app.getButton("review.submit").click();
    await takeScreenshot("review-note-required");
    await app.getMessage("review.commonNotes.faded").click();
    await app.getButton("review.submit").click();
    await takeScreenshot("review-duplicate");
    await app.getButton("review.submitAnyway").click();
    await expect(app.getAmount("pending")).toContainText("180.00");
    await takeScreenshot("advance-after-submit");
  });

  test("manual entry", async ({
    app,
    addEmployee,
    browser,
    openAdvance,
    server,
    takeScreenshot,
  }) => {
    const { employeeNo, advanceId } = await openAdvance();
    await app.setSwitches({ isOffline: true });
    await app.addFiles("gallery", await renderLetter(browser));
    await app.getMessage("queue.waitingToUpload").click();
    await takeScreenshot("review-offline");

    await app.setSwitches({ isOffline: false });
    await expect(app.getMessage("review.noInvoiceMessage")).toBeVisible();
    await takeScreenshot("review-no-invoice");

    await server.finance.settleAdvance(advanceId);
    await expect(app.getMessage("review.settledMessage")).toBeVisible();
    await takeScreenshot("review-settled");
    await addEmployee({ employeeNo, projectName: "Al Narjis School Complex" });
    await app.getButton("review.move.title").click();
    await takeScreenshot("move-expense");
  });
});
