import { Alert } from "react-native";

import { dialogs } from "../dialogs";

function openAlert() {
  const alert = jest.spyOn(Alert, "alert").mockImplementation();
  const answer = dialogs.confirm({
    title: "Sign out?",
    message: "2 receipts are unsent.",
    confirmLabel: "Sign out",
    cancelLabel: "Cancel",
  });
  const [, , buttons, options] = alert.mock.lastCall;
  return { answer, buttons, options };
}

test.each([
  ["Sign out", true],
  ["Cancel", false],
])("pressing %s resolves to %s", async (label, expectedAnswer) => {
  const { answer, buttons } = openAlert();

  buttons.find((button) => button.text === label).onPress();

  expect(await answer).toBe(expectedAnswer);
});

test("dismissing the alert with Android's back button resolves to false", async () => {
  const { answer, options } = openAlert();

  options.onDismiss();

  expect(await answer).toBe(false);
});
