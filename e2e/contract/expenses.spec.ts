import { expect } from "@playwright/test";

import { describeContract, getResult, test } from "./fixtures";

describeContract(() => {
  test.beforeEach(async ({ expense }) => {
    await expense.upload();
    await expect.poll(async () => (await expense.extract()).status).toBe(200);
  });

  test("a save accepts incomplete fields", async ({ expense }) => {
    expect(await getResult(expense.save({ vendorName: "R" }))).toMatchObject([
      200,
      { status: "draft", vendorName: "R", totalMinor: null },
    ]);
  });

  test("a repeated submit counts once", async ({ expense }) => {
    await expense.submit();

    expect(await getResult(expense.submit())).toMatchObject([
      200,
      {
        expense: { status: "submitted", editedFields: [] },
        advance: { pendingMinor: 74_750 },
      },
    ]);
  });

  test("a changed field requires a note", async ({ expense }) => {
    expect(
      await getResult(expense.submit({ vendorName: "Another vendor" })),
    ).toMatchObject([
      422,
      { code: "validation_failed", fields: { correctionNote: "required" } },
    ]);
  });

  test("a total above the available amount names the excess", async ({
    api,
    advanceId,
    expense,
  }) => {
    await api.finance.updateAdvance(advanceId, { budgetMinor: 70_000 });

    expect(await getResult(expense.submit())).toMatchObject([
      409,
      { code: "exceeds_available", excessMinor: 4_750 },
    ]);
  });

  test("a submit repeated after a rejection changes nothing", async ({
    api,
    expense,
  }) => {
    await expense.submit();
    await api.finance.rejectExpense(expense.id, "Wrong project");

    expect(await getResult(expense.submit())).toMatchObject([
      200,
      {
        expense: { status: "rejected", rejectionReason: "Wrong project" },
        advance: { pendingMinor: 0 },
      },
    ]);
  });

  test("a saved rejected expense stays rejected", async ({ api, expense }) => {
    await expense.submit();
    await api.finance.rejectExpense(expense.id, "Wrong project");

    expect(await getResult(expense.save({ totalMinor: 100 }))).toMatchObject([
      200,
      { status: "rejected", totalMinor: 100 },
    ]);
  });

  for (const action of ["save", "delete"]) {
    test(`${action} is refused on a submitted expense`, async ({ expense }) => {
      await expense.submit();

      expect(await getResult(expense[action]())).toMatchObject([
        409,
        { code: "expense_locked" },
      ]);
    });
  }

  for (const action of ["save", "submit"]) {
    test(`${action} is refused on a settled advance`, async ({
      api,
      advanceId,
      expense,
    }) => {
      await api.finance.settleAdvance(advanceId);

      expect(await getResult(expense[action]())).toMatchObject([
        409,
        { code: "advance_not_active" },
      ]);
    });
  }

  for (const action of ["upload", "extract", "save", "submit"]) {
    test(`${action} is refused on a deleted expense`, async ({ expense }) => {
      await expense.delete();

      expect(await getResult(expense[action]())).toMatchObject([
        410,
        { code: "expense_deleted" },
      ]);
    });
  }

  test("a repeated delete succeeds", async ({ expense }) => {
    await expense.delete();

    expect(await getResult(expense.delete())).toEqual([204, ""]);
  });

  test("the list includes a deleted expense", async ({ client, expense }) => {
    await expense.delete();

    expect((await client.get("/expenses")).data).toMatchObject([
      { id: expense.id, deletedAt: expect.any(String) },
    ]);
  });
});
