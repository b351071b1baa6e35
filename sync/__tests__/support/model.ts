import type { Expense } from "@/api/generated/types.gen";
import { mergeFields, type ExpenseView } from "@/db/expense-view";
import { readExpenseViews } from "@/db/expenses";
import type { ExpenseFields } from "@/libs/expense-fields";

import { createScenario, type Phone } from "./phone";

/** What the employee last did to one receipt on one phone. */
type Intent = {
  fields?: ExpenseFields;
  advanceId?: string;
  isDeleted?: boolean;
  isSubmitted?: boolean;
};

type Receipt = {
  intentsByPhone: Map<Phone, Intent>;
  submitCount: number;
  decisionCount: number;
};

export type Model = Awaited<ReturnType<typeof createModel>>;

export function createReceipt(): Receipt {
  return { intentsByPhone: new Map(), submitCount: 0, decisionCount: 0 };
}

/** Creates two advances, one draft and the phones, whose links then hold every request. */
export async function createModel(socketsByPhone: boolean[]) {
  const scenario = await createScenario({ hasSocket: socketsByPhone[0] });
  const { api, phone, advanceId } = scenario;
  const advanceIds = [
    advanceId,
    api.finance.assignAdvance({ status: "active", budgetMinor: 100_000 }).id,
  ];
  const receipts = new Map([
    [api.addExpense({ advanceId }).id, createReceipt()],
  ]);
  await phone.pullChanges();
  const phones =
    socketsByPhone.length > 1
      ? [phone, await scenario.addPhone(socketsByPhone[1])]
      : [phone];
  phones.forEach(({ link }) =>
    link.holdRequests(/ \/(advances|documents|expenses)/),
  );
  return { ...scenario, phones, advanceIds, receipts, editCount: 0 };
}

function matchesIntent(
  expense: Pick<ExpenseView, "fields" | "advanceId">,
  { fields, advanceId }: Intent,
) {
  return (
    (!fields || JSON.stringify(expense.fields) === JSON.stringify(fields)) &&
    (!advanceId || expense.advanceId === advanceId)
  );
}

/** Holds after every step: a receipt that only `phone` changed looks there as the employee left it. */
export async function checkLocalIntents({ receipts }: Model, phone: Phone) {
  const ownReceipts = [...receipts].filter(
    ([, { intentsByPhone }]) =>
      intentsByPhone.size === 1 && intentsByPhone.has(phone),
  );
  const views = await phone.engine.readDatabase((executor) =>
    readExpenseViews(
      executor,
      ownReceipts.map(([id]) => id),
    ),
  );

  for (const [id, { intentsByPhone }] of ownReceipts) {
    const intent = intentsByPhone.get(phone)!;
    const view = views.find((candidate) => candidate.id === id);
    if (intent.isDeleted ? view : !view || !matchesIntent(view, intent)) {
      throw new Error(
        `Expected ${JSON.stringify(intent)}, but the phone shows ${JSON.stringify(view)}`,
      );
    }
  }
}

/** Holds after every step: no stored advance includes a submit that `phone` still adds to it. */
export async function checkQueuedSubmits({ api }: Model, phone: Phone) {
  const queuedIds = (await phone.listItems()).map(({ id }) => id);
  const unconfirmedRecords = api
    .listExpenses()
    .filter(
      ({ status, submissionId }) =>
        status === "submitted" && queuedIds.includes(submissionId!),
    );
  for (const record of unconfirmedRecords) {
    const advance = await phone.getAdvance(record.advanceId);
    expect(Date.parse(advance!.updatedAt)).toBeLessThan(
      Date.parse(record.updatedAt),
    );
  }
}

function checkServerRecord(
  receipt: Receipt,
  record: Expense | undefined,
  isRefused: boolean,
) {
  const intents = [...receipt.intentsByPhone.values()];
  const isOnServer = record !== undefined && record.deletedAt === null;
  const appliedSubmitCount =
    receipt.decisionCount + (record?.status === "submitted" ? 1 : 0);
  expect(appliedSubmitCount).toBeLessThanOrEqual(receipt.submitCount);

  if (intents.some((intent) => intent.isDeleted)) {
    // Only a submit from the other phone can win over a delete.
    if (intents.length === 1 || appliedSubmitCount === 0)
      expect(isOnServer).toBe(false);
    return;
  }
  expect(isOnServer).toBe(true);
  if (isRefused || intents.length === 0) return;

  const serverValues = {
    advanceId: record!.advanceId,
    fields: mergeFields(record!),
  };
  if (intents.length === 1) {
    const { isSubmitted, ...expectedValues } = intents[0];
    expect(serverValues).toMatchObject(expectedValues);
    if (isSubmitted) expect(record!.status).not.toBe("draft");
  } else if (
    intents.every((intent) => !intent.advanceId) &&
    appliedSubmitCount === 0
  ) {
    expect(intents.some((intent) => matchesIntent(serverValues, intent))).toBe(
      true,
    );
  }
}

/** Holds once the phones have reconnected and retried. */
export async function checkConvergence({ api, phones, receipts }: Model) {
  const records = api.listExpenses();
  expect(records.filter(({ id }) => !receipts.has(id))).toEqual([]);
  const refusedIds = new Set<string>();

  for (const phone of phones) {
    expect(phone.reported.errors).toEqual([]);
    for (const advance of api.listAdvances())
      expect(await phone.getAdvance(advance.id)).toEqual(advance);

    // A refused item waits for the employee, who sees its values and its reason.
    const items = await phone.listItems();
    const refusalCodes = [
      "exceeds_available",
      "advance_not_active",
      "extraction_failed",
    ];
    expect(
      items.filter(
        (item) =>
          item.status !== "refused" ||
          !refusalCodes.includes(item.lastError!.code),
      ),
    ).toEqual([]);
    const unsentIds = items
      .filter((item) => item.payload)
      .map((item) => item.expenseId);
    unsentIds.forEach((id) => refusedIds.add(id));

    const sentRecords = records.filter(({ id }) => !unsentIds.includes(id));
    const views = await phone.engine.readDatabase((executor) =>
      readExpenseViews(
        executor,
        sentRecords.map(({ id }) => id),
      ),
    );
    expect(views).toMatchObject(
      sentRecords
        .filter((record) => record.deletedAt === null)
        .map((record) => ({
          id: record.id,
          advanceId: record.advanceId,
          group: record.status,
          extraction: record.extraction,
          ...(record.totalMinor && { fields: mergeFields(record) }),
        })),
    );
  }
  receipts.forEach((receipt, id) =>
    checkServerRecord(
      receipt,
      records.find((record) => record.id === id),
      refusedIds.has(id),
    ),
  );
}
