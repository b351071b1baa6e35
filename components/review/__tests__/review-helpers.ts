import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { pressButton } from "@/dev/testing/user-actions";

/** Opens the review of a new expense. Its default extraction is 200.00 + 30.00 = 230.00. */
export async function openReview(scenario, expenseOptions = {}) {
  const expense = scenario.addExpense(expenseOptions);
  await scenario.launchApp(`/expenses/${expense.id}`);
  await screen.findByText("Total");
  return expense;
}

export function getInput(label) {
  return screen.getByLabelText(label);
}

export async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function selectDate(date) {
  await pressButton(/^Date:/);
  await act(async () =>
    fireEvent.changeText(screen.getByTestId("date-picker"), date),
  );
}

export async function expectServerExpense({ api }, { id }, expected) {
  await waitFor(() =>
    expect(
      api.listExpenses().find((expense) => expense.id === id),
    ).toMatchObject(expected),
  );
}

export async function expectSubmitBlocked({ api }, message) {
  await pressButton("Submit");
  expect(await screen.findByText(message)).toBeVisible();
  expect(api.requests.map(({ route }) => route)).not.toContain(
    "POST /expenses/:id/submit",
  );
}
