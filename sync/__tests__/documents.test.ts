import {
  createScenario,
  SERVER_ERROR,
  waitUntilIdle,
  type Phone,
} from "./support/phone";

async function openDocument(phone: Phone, expenseId: string) {
  return phone.engine.loadPageUris((await phone.getExpense(expenseId))!);
}

/** Creates a phone with one expense that another phone captured. */
async function createRestoredExpense(fileName = "receipt.jpg", pageCount = 1) {
  const scenario = await createScenario();
  const { id } = scenario.api.addExpense({
    advanceId: scenario.advanceId,
    fileName,
    pageCount,
  });
  await scenario.phone.pullChanges();
  return { ...scenario, id };
}

test("a restored document is downloaded only when it is opened", async () => {
  const { phone, id } = await createRestoredExpense();
  expect(phone.files.contents.size).toBe(0);
  await openDocument(phone, id);
  expect(
    [...phone.files.contents.values()].map((bytes) =>
      Buffer.from(bytes).toString(),
    ),
  ).toEqual(["receipt.jpg"]);
});

test.each([
  ["receipt.jpg", 1],
  ["invoice.pdf", 3],
])(
  "%s opens offline with %i pages after one download",
  async (fileName, pageCount) => {
    const { phone, id } = await createRestoredExpense(fileName, pageCount);
    await openDocument(phone, id);
    await phone.setOnline(false);
    expect(await openDocument(phone, id)).toHaveLength(pageCount);
  },
);

test("a PDF captured on this phone opens offline once it is extracted", async () => {
  const { phone, api, advanceId } = await createScenario();
  api.setFileResult("invoice.pdf", { pageCount: 2 });
  const id = await phone.captureReceipt(advanceId, "invoice.pdf");
  await phone.setOnline(false);
  expect(await openDocument(phone, id)).toHaveLength(2);
});

test("a PDF has no pages while its extraction runs", async () => {
  const { phone, advanceId } = await createScenario();
  phone.link.holdRequests(/extract/);
  expect(
    await openDocument(
      phone,
      await phone.captureReceipt(advanceId, "invoice.pdf"),
    ),
  ).toEqual([]);
});

test("a PDF has no pages if the server rendered none", async () => {
  const { phone, api, id } = await createRestoredExpense("invoice.pdf");
  api.setFault("GET /documents/:id/pages/:pageNumber", {
    status: 404,
    data: Buffer.from('{"code":"not_found","message":"No page"}'),
    contentType: "application/json",
  });
  expect(await openDocument(phone, id)).toEqual([]);
});

test("a captive portal's page is not stored as the document", async () => {
  const { phone, api, id } = await createRestoredExpense();
  api.setFault("GET /documents/:id/file", {
    status: 200,
    data: "<html></html>",
    contentType: "text/html",
  });
  await expect(openDocument(phone, id)).rejects.toMatchObject({
    code: "invalid_response",
  });
  expect(phone.files.contents.size).toBe(0);
});

test("a download that ends during sign-out leaves no file", async () => {
  const { phone, id } = await createRestoredExpense();
  phone.link.holdRequests(/file/);
  const download = openDocument(phone, id);
  await waitUntilIdle();
  await phone.link.listHeldRequests()[0].deliverResponse();
  await Promise.allSettled([download, phone.signOut()]);
  expect(phone.files.contents.size).toBe(0);
});

test("the file of an uploaded receipt is kept while its advance is active", async () => {
  const { phone, advanceId } = await createScenario();
  await phone.captureReceipt(advanceId);
  await phone.pullChanges();
  await phone.restartApp();
  expect(phone.files.contents.size).toBe(1);
});

test("settling releases the files that the server has", async () => {
  const { phone, api, advanceId } = await createScenario();
  await openDocument(
    phone,
    await phone.captureReceipt(advanceId, "invoice.pdf"),
  );
  api.finance.settleAdvance(advanceId);
  await phone.pullChanges();
  expect(phone.files.contents.size).toBe(0);
});

test("settling keeps a file that the server lacks", async () => {
  const { phone, api, advanceId } = await createScenario();
  api.setFault("POST /documents", SERVER_ERROR);
  await phone.captureReceipt(advanceId);
  api.finance.settleAdvance(advanceId);
  await phone.pullChanges();
  expect(phone.files.contents.size).toBe(1);
});

test("a released photo is downloaded again when it is opened", async () => {
  const { phone, api, advanceId, listRequests } = await createScenario();
  const id = await phone.captureReceipt(advanceId);
  api.finance.settleAdvance(advanceId);
  await phone.pullChanges();
  await openDocument(phone, id);
  expect(listRequests("GET /documents/:id/file")).toHaveLength(1);
});

test("deleting an expense deletes its file", async () => {
  const { phone, advanceId } = await createScenario();
  await phone.deleteExpense(await phone.captureReceipt(advanceId));
  expect(phone.files.contents.size).toBe(0);
});
