import { DateTimePicker } from "@expo/ui/community/datetime-picker";
import { useState, type ReactElement } from "react";
import { Button, Platform, StyleSheet, View } from "react-native";

import { parseCalendarDate, toCalendarDate } from "@/libs/dates";

import type { DatePickerProps } from "../date-picker";

function DatePickerDialog(props: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      value={parseCalendarDate(props.value)}
      minimumDate={parseCalendarDate(props.minimumDate)}
      maximumDate={parseCalendarDate(props.maximumDate)}
      accentColor={props.accentColor}
      positiveButton={{ label: props.confirmLabel }}
      negativeButton={{ label: props.cancelLabel }}
      onValueChange={(_event, date) => props.onSelect(toCalendarDate(date))}
      onDismiss={props.onDismiss}
    />
  );
}

/**
 * Has its own buttons, because the iOS calendar reports no tap on the day that
 * is already selected, and reports a change whenever its month wheel turns.
 */
function InlineDatePicker(props: DatePickerProps): ReactElement {
  const [selectedDate, setSelectedDate] = useState(props.value);

  return (
    <View>
      <DateTimePicker
        display="inline"
        // A Saudi locale otherwise defaults to the Hijri calendar and Arabic-Indic digits.
        locale={`${props.language}@calendar=gregorian;numbers=latn`}
        value={parseCalendarDate(selectedDate)}
        minimumDate={parseCalendarDate(props.minimumDate)}
        maximumDate={parseCalendarDate(props.maximumDate)}
        accentColor={props.accentColor}
        onValueChange={(_event, date) => setSelectedDate(toCalendarDate(date))}
      />
      <View style={styles.actions}>
        <Button
          title={props.cancelLabel}
          color={props.accentColor}
          onPress={props.onDismiss}
        />
        <Button
          title={props.confirmLabel}
          color={props.accentColor}
          onPress={() => props.onSelect(selectedDate)}
        />
      </View>
    </View>
  );
}

export function DatePicker(props: DatePickerProps): ReactElement {
  // An extracted date can be years out of range, where no day is selectable.
  const [, clampedValue] = [
    props.minimumDate,
    props.value,
    props.maximumDate,
  ].sort();
  const Picker =
    Platform.OS === "android" ? DatePickerDialog : InlineDatePicker;
  return <Picker {...props} value={clampedValue} />;
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", justifyContent: "flex-end", gap: 16 },
});
