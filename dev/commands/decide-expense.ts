import { createInterface } from "node:readline/promises";

import type { FinanceExpense } from "@/api/generated/types.gen";
import { formatAmount } from "@/libs/money";

import { readDevelopmentState } from "../stack/development-state";
import {
  createFinanceClient,
  type FinanceClient,
} from "../stack/finance-client";
import { runCommand } from "../stack/run-command";
import { SetupError } from "../stack/setup-error";

const USAGE = "`approve NUMBER` or `reject NUMBER REASON`";

async function connectFinanceClient(): Promise<FinanceClient> {
  const state = readDevelopmentState();
  if (
    !state?.apiUrl ||
    !(await fetch(`${state.apiUrl}/health`).catch(() => null))
  ) {
    throw new SetupError("The API is not running: start `npm run dev` first.");
  }
  return createFinanceClient(state.apiUrl, state.financeKey);
}

function describeExpense(expense: FinanceExpense): string {
  const amount = formatAmount(expense.totalMinor, expense.currencyExponent);
  return `${amount} ${expense.currency}  ${expense.advanceReference}  ${expense.employeeName}  ${expense.vendorName}`;
}

/** Reads the decision from the command's arguments, else from a terminal prompt. */
async function readDecision(): Promise<string> {
  const argumentText = process.argv.slice(2).join(" ");
  if (argumentText || !process.stdin.isTTY) return argumentText;
  const terminal = createInterface(process.stdin, process.stdout);
  terminal.on("SIGINT", () => process.exit());
  return terminal.question(`Type ${USAGE}: `).finally(() => terminal.close());
}

async function decideExpense(): Promise<void> {
  const finance = await connectFinanceClient();
  const expenses = await finance.listPendingExpenses();
  if (expenses.length === 0) return console.log("No expense is pending.");
  expenses.forEach((expense, index) =>
    console.log(`${index + 1}. ${describeExpense(expense)}`),
  );

  const [firstWord, number, ...reasonWords] = (await readDecision())
    .trim()
    .split(/\s+/);
  const action = firstWord.toLowerCase();
  const expense = expenses[Number(number) - 1];
  if (!action) {
    console.log(
      `To decide, add ${USAGE} after \`npm run dev:decide-expense --\`.`,
    );
  } else if (expense && action === "approve") {
    await finance.approveExpense(expense.id);
    console.log(`Approved ${describeExpense(expense)}`);
  } else if (expense && action === "reject" && reasonWords.length > 0) {
    await finance.rejectExpense(expense.id, reasonWords.join(" "));
    console.log(`Rejected ${describeExpense(expense)}`);
  } else {
    throw new SetupError(
      `Expected ${USAGE}, with NUMBER from 1 to ${expenses.length}.`,
    );
  }
}

runCommand(decideExpense);
