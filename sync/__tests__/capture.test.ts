import { listQueue } from "@/db/expense-lists";
import { createPickedFile } from "@/dev/fakes/files";

import { createScenario } from "./support/phone";

const TEN_MEBIBYTES = 10 * 1024 * 1024;

test("a captured receipt is uploaded, extracted and prefilled", async () => {
  const { phone, advanceId } = await createScenario();
  const id = await phone.captureReceipt(advanceId);
  expect(await phone.getExpense(id)).toMatchObject({
    status: "review",
    fields: { vendorName: "Falcon Ridge Hardware", totalMinor: 23_000 },
  });
});

test("a receipt captured offline is sent on reconnect", async () => {
  const { phone, advanceId } = await createScenario();
  await phone.setOnline(false);
  const id = await phone.captureReceipt(advanceId);
  expect(await phone.getExpense(id)).toMatchObject({ status: "draft" });

  await phone.setOnline(true);
  expect(await phone.getExpense(id)).toMatchObject({ status: "review" });
});

test("the queue keeps the order of captures made in the same millisecond", async () => {
  const { phone, advanceId } = await createScenario();
  const fileNames = ["c.jpg", "a.pdf", "d.jpg", "b.jpg"];
  await Promise.all(
    fileNames.map((name) =>
      phone.engine.expenses.captureReceipt(advanceId, createPickedFile(name)),
    ),
  );
  const queue = await phone.engine.readDatabase(listQueue);
  expect(queue.map(({ document }) => document.fileName)).toEqual(fileNames);
});

test.each([
  [TEN_MEBIBYTES, "added"],
  [TEN_MEBIBYTES + 1, "too_large"],
])("a file of %i bytes is %s", async (sizeBytes, expectedResult) => {
  const { phone, advanceId } = await createScenario();
  expect(
    await phone.engine.expenses.captureReceipt(
      advanceId,
      createPickedFile("scan.pdf", sizeBytes),
    ),
  ).toBe(expectedResult);
});

test("full storage during the copy leaves no expense", async () => {
  const { phone, advanceId } = await createScenario();
  phone.files.isStorageFull = true;
  expect(
    await phone.engine.expenses.captureReceipt(advanceId, createPickedFile()),
  ).toBe("storage_full");
  expect(await phone.engine.readDatabase(listQueue)).toEqual([]);
});

test("full storage during the transaction leaves no row and no file", async () => {
  const { phone, advanceId } = await createScenario();
  phone.sqlFaults.beforeStatement = async (sql) => {
    if (sql.startsWith('insert into "outbox_items"'))
      throw new Error("database or disk is full");
  };
  expect(
    await phone.engine.expenses.captureReceipt(advanceId, createPickedFile()),
  ).toBe("storage_full");
  expect(
    await phone.sqlConnection.execute(
      "SELECT id FROM expenses UNION SELECT id FROM documents",
      [],
    ),
  ).toEqual([]);
  expect(phone.files.contents.size).toBe(0);
});

test("an upload reports its progress, then its end", async () => {
  const { phone, advanceId, advanceClock } = await createScenario();
  phone.link.holdRequests(/documents/);
  await phone.captureReceipt(advanceId);
  const [upload] = phone.link.listHeldRequests();
  upload.reportProgress(0.25);
  await upload.deliverResponse();
  await advanceClock(0);
  expect(phone.reported.uploadProgress).toEqual([0.25, null]);
});

test("an upload resumes on the launch after the app was killed", async () => {
  const { phone, advanceId } = await createScenario();
  phone.link.holdRequests(/documents/);
  const id = await phone.captureReceipt(advanceId);
  expect(await phone.getExpense(id)).toMatchObject({ status: "uploading" });

  phone.link.holdRequests(null);
  await phone.restartApp();
  expect(await phone.getExpense(id)).toMatchObject({ status: "review" });
});

test("a queued receipt opens and uploads after the container path changes", async () => {
  const { phone, advanceId } = await createScenario();
  await phone.setOnline(false);
  const id = await phone.captureReceipt(advanceId);
  phone.files.rootUri = "file:///new-container/";
  await phone.restartApp();
  const expense = (await phone.getExpense(id))!;
  expect(await phone.engine.loadPageUris(expense)).toEqual([
    `file:///new-container/${expense.document.id}.jpg`,
  ]);

  await phone.setOnline(true);
  expect(await phone.getExpense(id)).toMatchObject({ status: "review" });
});

test("a receipt whose file is missing fails with that reason", async () => {
  const { phone, advanceId } = await createScenario();
  await phone.setOnline(false);
  const id = await phone.captureReceipt(advanceId);
  phone.files.contents.clear();
  await phone.setOnline(true);
  expect(await phone.getExpense(id)).toMatchObject({
    status: "failed",
    failure: { code: "unreadable_file" },
  });
});
