import { expect } from "@playwright/test";

import { describeContract, getResult, test } from "./fixtures";

function acceptFirstTerms(client, advanceId) {
  return getResult(
    client.post(`/advances/${advanceId}/accept`, { termsVersion: 1 }),
  );
}

async function listAdvances(client, since?) {
  return (await client.get("/advances", { params: { since } })).data;
}

describeContract(() => {
  test("`since` excludes the record that it came from", async ({
    client,
    assignedAdvance,
  }) => {
    expect(await listAdvances(client)).toMatchObject([
      { id: assignedAdvance.id },
    ]);
    expect(await listAdvances(client, assignedAdvance.updatedAt)).toEqual([]);
  });

  test("a repeated acceptance succeeds", async ({ client, advanceId }) => {
    expect(await acceptFirstTerms(client, advanceId)).toMatchObject([
      200,
      { status: "active" },
    ]);
  });

  test("a budget change makes the terms stale", async ({
    api,
    client,
    assignedAdvance,
  }) => {
    await api.finance.updateAdvance(assignedAdvance.id, {
      budgetMinor: 90_000,
    });

    expect(await acceptFirstTerms(client, assignedAdvance.id)).toMatchObject([
      409,
      { code: "stale_terms" },
    ]);
  });

  test("a withdrawn advance cannot be accepted", async ({
    api,
    client,
    assignedAdvance,
  }) => {
    await api.finance.settleAdvance(assignedAdvance.id);

    expect(await acceptFirstTerms(client, assignedAdvance.id)).toMatchObject([
      409,
      { code: "advance_not_active" },
    ]);
  });

  test.describe("with a submitted expense", () => {
    test.beforeEach(async ({ expense }) => {
      await expense.upload();
      await expense.submit();
    });

    test("approval moves the total to approved", async ({
      api,
      client,
      expense,
    }) => {
      await api.finance.approveExpense(expense.id);

      expect(await listAdvances(client)).toMatchObject([
        { approvedMinor: 74_750, pendingMinor: 0 },
      ]);
    });

    test("rejection releases the total", async ({ api, client, expense }) => {
      await api.finance.rejectExpense(expense.id, "Wrong project");

      expect(await listAdvances(client)).toMatchObject([
        { approvedMinor: 0, pendingMinor: 0 },
      ]);
    });

    test("settlement records the amount to return", async ({
      api,
      client,
      advanceId,
      expense,
    }) => {
      await api.finance.approveExpense(expense.id);
      await api.finance.settleAdvance(advanceId);

      expect(await listAdvances(client)).toMatchObject([
        { status: "settled", refundDueMinor: 25_250 },
      ]);
    });
  });
});
