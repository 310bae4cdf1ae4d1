import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { max, min } from "date-fns";
import { useEffect, useEffectEvent, useState } from "react";
import { Button, Modal, Platform, StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../theme";

function clampDate(date, minimumDate = date, maximumDate) {
  const laterDate = max([date, minimumDate]);
  return maximumDate ? min([laterDate, maximumDate]) : laterDate;
}

// The calendar reports each turn of its month and year wheels, and no tap on the date that is already selected. So the
// date is held here until Done.
function ModalDatePicker({ value, onChange, onCancel, ...props }) {
  const { minimumDate, maximumDate, accentColor } = props;
  const [date, setDate] = useState(() => clampDate(value, minimumDate, maximumDate));

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View onAccessibilityEscape={onCancel} style={styles.card}>
          <DateTimePicker
            {...props}
            mode="date"
            display="inline"
            themeVariant="light"
            value={date}
            onValueChange={(_event, nextDate) => setDate(nextDate)}
          />
          <View style={styles.buttons}>
            <Button title="Cancel" color={accentColor} onPress={onCancel} />
            <Button title="Done" color={accentColor} onPress={() => onChange(date)} />
          </View>
        </View>
      </View>
    </Modal>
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

/** Open while mounted: a modal calendar on iOS, and the system dialog on Android. */
export const DatePicker = Platform.OS === "ios" ? ModalDatePicker : DialogDatePicker;

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: "center", justifyContent: "center", backgroundColor: colors.backdrop },
  card: { padding: spacing.sm, borderRadius: radii.bar, backgroundColor: colors.card },
  buttons: { flexDirection: "row", justifyContent: "space-between", padding: spacing.xs },
});
