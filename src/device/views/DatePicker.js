import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

function InlineDatePicker({ onChange, onCancel, ...props }) {
  return (
    <DateTimePicker
      {...props}
      mode="date"
      display="inline"
      themeVariant="light"
      onValueChange={(_event, date) => onChange(date)}
      onDismiss={onCancel}
    />
  );
}

// The library's component reopens the dialog whenever a callback prop changes identity, so this opens it once.
function DialogDatePicker({ value, minimumDate, maximumDate, onChange, onCancel }) {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: "date",
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) => onChange(date),
      onDismiss: onCancel,
      onError: onCancel,
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss("date");
  }, []);

  return null;
}

/** Open while mounted: a calendar in place on iOS, and the system dialog on Android. */
export const DatePicker = Platform.OS === "ios" ? InlineDatePicker : DialogDatePicker;
