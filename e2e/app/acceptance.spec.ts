import { expect } from "@playwright/test";

import { getPrintedFields, SAMPLE_RECEIPTS } from "@/dev/samples/receipts";
import { renderReceipt } from "@/dev/samples/render-receipt";
import { buildExpenseSeed } from "@/dev/seed/seed-data";
import { formatDate } from "@/libs/dates";

import { PROJECT_NAME, test } from "../support/app-fixture";

function buildExpense(status, totalMinor) {
  return buildExpenseSeed(status, status === "draft" ? "tools" : "concrete", {
    totalMinor,
    ageInDays: 2,
  });
}

test("acceptance 1: a non-employee gets no code", async ({ app, server }) => {
  await app.requestCode("visitor@example.com");

  await expect(app.getText("Not an employee account")).toBeVisible();
  expect(() => server.messageSink.getSignInCode("visitor@example.com")).toThrow(
    "No sign-in code was sent",
  );
});

test("acceptance 2: five wrong codes lock sign-in for 15 minutes", async ({
  app,
  addEmployee,
}) => {
  const { email } = await addEmployee();
  await app.requestCode(email);
  await app.enterWrongCodes(email, 5);

  await expect(app.getControl("textbox", "auth.codeLabel")).not.toBeEditable();
  await app.page.reload();
  await app.requestCode(email);

  await expect(app.getText("Sign-in is locked for 15 minutes")).toBeVisible();
});

test("acceptance 3: accepting the terms activates the advance", async ({
  app,
  openAdvance,
}) => {
  await openAdvance({ status: "pending_acceptance" });

  await app.agreeToTerms();
  await app.getButton("terms.accept").click();

  await expect(app.getText("Active")).toBeVisible();
  await expect(app.getRows("Add receipts")).toBeVisible();
});

test("acceptance 4: Accept is disabled before the end of the terms", async ({
  app,
  openAdvance,
}) => {
  await openAdvance({ status: "pending_acceptance" });

  await expect(app.getButton("terms.accept")).toBeDisabled();
});

test("acceptance 5: a photographed receipt opens prefilled", async ({
  app,
  openAdvance,
}) => {
  const { vendorName, invoiceDate } = getPrintedFields(SAMPLE_RECEIPTS.fuel);
  await openAdvance();

  await app.getButton("advances.addReceipts").click();
  await app.getButton("capture.camera.label").click();
  await app.getButton("capture.camera.takePhoto").click();
  await app.getRows("Done").click();
  await app.getReadyRows().click();

  await expect(app.getField("vendorName")).toHaveValue(vendorName);
  await expect(app.getText(formatDate(invoiceDate, "en"))).toBeVisible();
  await expect(app.getField("taxMinor")).toHaveValue("22.50");
  await expect(app.getField("totalMinor")).toHaveValue("172.50");
});

test("acceptance 6: a changed total needs a note", async ({
  app,
  openAdvance,
}) => {
  await openAdvance({ expenses: [buildExpense("draft", 30_000)] });
  await app.getReadyRows().click();

  await app.getField("totalMinor").fill("310");
  await app.getButton("review.submit").click();
  await expect(app.getText("A correction note is required")).toBeVisible();

  await app.getField("correctionNote").fill("Delivery was added by hand");
  await app.getButton("review.submit").click();
  await expect(app.getRows("Submitted")).toContainText("310.00");
});

test("acceptance 7: a total above the available amount is blocked", async ({
  app,
  openAdvance,
}) => {
  await openAdvance({
    expenses: [
      buildExpense("approved", 480_000),
      buildExpense("draft", 30_000),
    ],
  });
  await app.getReadyRows().click();

  await app.getButton("review.submit").click();

  await expect(
    app.getText("Exceeds available balance by 100.00"),
  ).toBeVisible();
});

test("acceptance 8: three photos and a PDF become four ready rows", async ({
  app,
  browser,
  openAdvance,
}) => {
  const files = await Promise.all(
    Object.values(SAMPLE_RECEIPTS).map((receipt) =>
      renderReceipt(browser, receipt),
    ),
  );
  await openAdvance();

  await app.addFiles("gallery", files.slice(0, 3));
  await app.getButton("queue.addMore").click();
  await app.pickFiles("pdf", files.slice(3));

  await expect(app.getReadyRows()).toHaveCount(4);
});

test("acceptance 9: a receipt added offline uploads on reconnect", async ({
  app,
  browser,
  context,
  openAdvance,
}) => {
  const file = await renderReceipt(browser, SAMPLE_RECEIPTS.fuel);
  await openAdvance();
  await context.setOffline(true);

  await app.addFiles("gallery", file);
  await expect(app.getText("Waiting to upload")).toBeVisible();

  await context.setOffline(false);
  await expect(app.getReadyRows()).toBeVisible();
});

test("acceptance 10: an approval moves 200.00 from pending to approved", async ({
  app,
  openAdvance,
  server,
}) => {
  const { expenseIds } = await openAdvance({
    expenses: [buildExpense("submitted", 20_000)],
  });
  await expect(app.getAmount("pending")).toContainText("200.00");
  await expect(app.getAmount("approved")).toContainText(/\D0\.00/);

  await server.finance.approveExpense(expenseIds[0]);
  await app.getButton("common.back").click();
  await app.getRows(PROJECT_NAME).click();

  await expect(app.getAmount("approved")).toContainText("200.00");
  await expect(app.getAmount("pending")).toContainText(/\D0\.00/);
});

test("acceptance 11: Arabic turns the interface right-to-left", async ({
  app,
  addEmployee,
  page,
}) => {
  await app.signIn((await addEmployee()).email);
  await app.selectTab("settings.title");

  await app.getControl("radio", "settings.languages.ar").click();

  await expect(page.getByRole("tab", { name: "الإعدادات" })).toHaveCSS(
    "direction",
    "rtl",
  );
});

test("acceptance 12: deleting a draft leaves the balances unchanged", async ({
  app,
  openAdvance,
}) => {
  await openAdvance({
    expenses: [
      buildExpense("approved", 100_000),
      buildExpense("draft", 30_000),
    ],
  });
  await app.getReadyRows().click();

  await app.getButton("review.delete").click();
  await app.confirmDialog("review.delete");

  await expect(app.getAmount("available")).toContainText("4,000.00");
  await expect(app.getAmount("remaining")).toContainText("4,000.00");
  await expect(app.getReadyRows()).toHaveCount(0);
});
