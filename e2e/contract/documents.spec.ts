import { expect } from "@playwright/test";

import { describeContract, getResult, test } from "./fixtures";

describeContract(() => {
  test("a repeated upload creates one empty draft", async ({
    client,
    expense,
  }) => {
    await expense.upload();

    expect(await getResult(expense.upload())).toMatchObject([
      201,
      { id: expense.documentId, mimeType: "application/pdf", pages: 1 },
    ]);
    expect((await client.get("/expenses")).data).toMatchObject([
      { status: "draft", totalMinor: null },
    ]);
  });

  test("other bytes under the same ids conflict", async ({
    expense,
    files,
  }) => {
    await expense.upload();

    expect(await getResult(expense.upload(files.letter))).toMatchObject([
      409,
      { code: "document_conflict" },
    ]);
  });

  test("an upload to a settled advance is kept", async ({
    api,
    advanceId,
    expense,
  }) => {
    await api.finance.settleAdvance(advanceId);

    expect((await expense.upload()).status).toBe(201);
  });

  test("an 11-page PDF is refused", async ({ expense, files }) => {
    expect(await getResult(expense.upload(files.longPdf))).toMatchObject([
      422,
      { code: "too_many_pages" },
    ]);
  });

  test("the uploaded bytes can be downloaded", async ({
    client,
    expense,
    files,
  }) => {
    await expense.upload();

    const { data } = await client.get(`/documents/${expense.documentId}/file`, {
      responseType: "arraybuffer",
    });

    expect(Buffer.from(data).equals(files.receipt.buffer)).toBe(true);
  });

  test("extraction returns amounts as decimal strings", async ({ expense }) => {
    await expense.upload();

    await expect
      .poll(() => getResult(expense.extract()))
      .toMatchObject([
        200,
        { expenseId: expense.id, tax: "97.50", total: "747.50" },
      ]);
  });

  test("a PDF page is a JPEG after extraction", async ({ client, expense }) => {
    await expense.upload();
    await expect.poll(async () => (await expense.extract()).status).toBe(200);

    const { headers } = await client.get(
      `/documents/${expense.documentId}/pages/1`,
    );

    expect(headers["content-type"]).toBe("image/jpeg");
  });

  test("a letter is not an invoice", async ({ client, expense, files }) => {
    await expense.upload(files.letter);

    await expect
      .poll(() => getResult(expense.extract()))
      .toMatchObject([422, { code: "no_invoice" }]);
    expect((await client.get("/expenses")).data).toMatchObject([
      { extraction: null, extractionError: "no_invoice" },
    ]);
  });
});
