import { DateTimePicker } from "@expo/ui/community/datetime-picker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { DatePicker } from "../date-picker";

jest.mock("@expo/ui/community/datetime-picker", () => ({
  DateTimePicker: jest.fn(),
}));

function renderPicker(platform, overrides) {
  jest.replaceProperty(Platform, "OS", platform);
  const props = {
    value: "2026-03-01",
    minimumDate: "2025-06-01",
    maximumDate: "2026-06-01",
    language: "ar",
    accentColor: "#08695A",
    confirmLabel: "تم",
    cancelLabel: "إلغاء",
    onSelect: jest.fn(),
    onDismiss: jest.fn(),
    ...overrides,
  };
  render(<DatePicker {...props} />);
  return props;
}

function getNativeProps() {
  return DateTimePicker.mock.lastCall[0];
}

function changeNativeDate(date) {
  act(() => getNativeProps().onValueChange({}, date));
}

describe.each(["ios", "android"])("on %s", (platform) => {
  test("opens on the local calendar day of value", () => {
    renderPicker(platform);

    expect(getNativeProps().value).toEqual(new Date(2026, 2, 1));
  });

  test("opens on the nearest allowed day when value is out of range", () => {
    renderPicker(platform, { value: "2062-03-01" });

    expect(getNativeProps().value).toEqual(new Date(2026, 5, 1));
  });
});

describe("the Android dialog", () => {
  test.each([0, 23])("selects the local day of a date at hour %i", (hour) => {
    const { onSelect } = renderPicker("android");

    changeNativeDate(new Date(2026, 2, 5, hour));

    expect(onSelect).toHaveBeenCalledWith("2026-03-05");
  });
});

describe("the iOS calendar", () => {
  test("is Gregorian with Western digits in Arabic", () => {
    renderPicker("ios");

    expect(getNativeProps().locale).toBe("ar@calendar=gregorian;numbers=latn");
  });

  test("selects only the date that is confirmed", () => {
    const { onSelect } = renderPicker("ios");

    changeNativeDate(new Date(2026, 1, 1));
    changeNativeDate(new Date(2026, 1, 14));
    fireEvent.press(screen.getByRole("button", { name: "تم" }));

    expect(onSelect.mock.calls).toEqual([["2026-02-14"]]);
  });

  test("can confirm the initial date", () => {
    const { onSelect } = renderPicker("ios");

    fireEvent.press(screen.getByRole("button", { name: "تم" }));

    expect(onSelect).toHaveBeenCalledWith("2026-03-01");
  });
});
