import type { ExpenseOptions } from "@/dev/fake-api/add-expense";
import { EMPTY_EXPENSE_FIELDS } from "@/libs/expense-fields";
import { createFields, createScenario } from "@/sync/__tests__/support/phone";

import { countAdvances, listAdvances } from "../advances";
import {
  countQueue,
  findDuplicateExpense,
  findVendorCategory,
  listCategoryTotals,
  readExpenseHistory,
} from "../expense-lists";

/** Creates a phone that has pulled `expenses`, oldest first. */
async function createHistory(expenses: Omit<ExpenseOptions, "advanceId">[]) {
  const scenario = await createScenario();
  const { api, phone, advanceId } = scenario;
  const ids = expenses.map(
    (options) => api.addExpense({ advanceId, ...options }).id,
  );
  await phone.pullChanges();
  const { readDatabase } = phone.engine;
  const readHistory = (searchText = "", limit = 20) =>
    readDatabase((executor) =>
      readExpenseHistory(executor, advanceId, searchText, limit),
    );
  return { ...scenario, ids, readDatabase, readHistory };
}

describe("the history", () => {
  test("lists what needs action first, and each group newest first", async () => {
    const { ids, readHistory } = await createHistory([
      { status: "rejected" },
      {},
      { status: "submitted" },
      { status: "approved" },
      {},
    ]);
    const { expenses } = await readHistory();
    expect(expenses.map(({ id }) => ids.indexOf(id))).toEqual([0, 4, 1, 2, 3]);
  });

  test("counts the expenses past its limit", async () => {
    const { readHistory } = await createHistory([
      { status: "approved" },
      { status: "approved" },
      {},
    ]);
    expect(await readHistory("", 1)).toMatchObject({
      expenses: [{ group: "draft" }],
      groupCounts: { rejected: 0, draft: 1, submitted: 0, approved: 2 },
    });
  });

  test.each([
    ["الامانه", 1],
    ["inv-77 مؤسسة", 1],
    ["١٢٣٤٫٥٠", 1],
    ["1,234", 1],
    ["FALCON", 1],
    ["falcon inv-77", 0],
    ["%", 0],
    ["  ", 2],
  ])("searched for %j has %i matches", async (searchText, expectedCount) => {
    const { readHistory } = await createHistory([
      {},
      {
        fields: createFields(123_450, {
          vendorName: "مؤسسة الأمانة",
          invoiceNo: "INV-77",
        }),
      },
    ]);
    expect((await readHistory(searchText)).expenses).toHaveLength(
      expectedCount,
    );
  });

  test("finds unsent text with quotes, a backslash and an emoji intact", async () => {
    const { phone, ids, readHistory } = await createHistory([{}]);
    const vendorName = `Ali's "A\\B" 🔧`;
    await phone.setOnline(false);
    await phone.saveExpense(ids[0], createFields(10 ** 13, { vendorName }));
    expect((await readHistory(vendorName)).expenses).toMatchObject([
      { fields: { vendorName, totalMinor: 10 ** 13 } },
    ]);
  });
});

test("category totals sum approved, submitted and queued expenses, largest first", async () => {
  const { phone, ids, advanceId, readDatabase } = await createHistory([
    {},
    { status: "approved", fields: createFields(1) },
    { status: "submitted", fields: createFields(20) },
    { status: "rejected", fields: createFields(300) },
    { fields: createFields(4_000) },
  ]);
  await phone.setOnline(false);
  await phone.submitExpense(ids[0], createFields(50, { category: "meals" }));
  expect(
    await readDatabase((executor) => listCategoryTotals(executor, advanceId)),
  ).toEqual([
    { category: "meals", totalMinor: 50 },
    { category: "fuel", totalMinor: 21 },
  ]);
});

test("queue counts tell unsent and failed receipts apart", async () => {
  const { phone, advanceId, readDatabase } = await createHistory([
    {},
    { status: "approved" },
  ]);
  await phone.captureReceipt(advanceId, "encrypted.pdf");
  await phone.setOnline(false);
  await phone.captureReceipt(advanceId);
  expect(await readDatabase(countQueue)).toEqual({
    totalCount: 3,
    unsentCount: 1,
    failedCount: 1,
  });
});

describe("the duplicate look-up", () => {
  test.each([
    ["tax and invoice number", createFields(999, { vendorName: "Other" })],
    [
      "vendor, date and total",
      createFields(100, { vendorName: " typed  VENDOR", invoiceNo: null }),
    ],
  ])("matches by %s", async (_name, fields) => {
    const { ids, readDatabase } = await createHistory([
      { status: "approved", fields: createFields(100) },
    ]);
    expect(
      await readDatabase((executor) =>
        findDuplicateExpense(executor, "new", fields),
      ),
    ).toMatchObject({ id: ids[0] });
  });

  test("skips the expense itself and deleted ones", async () => {
    const { phone, ids, readDatabase } = await createHistory([
      { fields: createFields(100) },
      { fields: createFields(100) },
    ]);
    await phone.deleteExpense(ids[1]);
    expect(
      await readDatabase((executor) =>
        findDuplicateExpense(executor, ids[0], createFields(100)),
      ),
    ).toBeNull();
  });

  test("does not match empty values", async () => {
    const { readDatabase } = await createHistory([
      { extractionError: "no_invoice" },
    ]);
    expect(
      await readDatabase((executor) =>
        findDuplicateExpense(executor, "new", EMPTY_EXPENSE_FIELDS),
      ),
    ).toBeNull();
  });
});

test("a vendor's category is that of its newest other expense that has one", async () => {
  const { ids, readDatabase } = await createHistory([
    { fields: { category: "fuel" } },
    { fields: { category: "meals" } },
    {},
    { fields: { category: "other" } },
  ]);
  expect(
    await readDatabase((executor) =>
      findVendorCategory(executor, "falcon ridge hardware", ids[3]),
    ),
  ).toBe("meals");
});

test("advances are listed newest first and counted by status", async () => {
  const { api, phone, readDatabase } = await createHistory([]);
  const assignedAdvances = [
    api.finance.assignAdvance(),
    api.finance.assignAdvance(),
  ];
  await phone.pullChanges();
  expect(
    await readDatabase((executor) =>
      listAdvances(executor, "pending_acceptance"),
    ),
  ).toEqual(assignedAdvances.reverse());
  expect(await readDatabase(countAdvances)).toEqual({
    pending_acceptance: 2,
    active: 1,
    settled: 0,
  });
});
