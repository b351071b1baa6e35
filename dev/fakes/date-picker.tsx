import type { ReactElement } from "react";
import { TextInput } from "react-native";

import type { DatePickerProps } from "@/device/date-picker";

/** A test selects a date with `fireEvent.changeText` on the test ID "date-picker". */
export function FakeDatePicker({
  value,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  return (
    <TextInput
      testID="date-picker"
      value={value}
      onChangeText={onSelect}
      onBlur={onDismiss}
    />
  );
}
