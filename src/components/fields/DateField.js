import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useBusinessProfile } from "../../state/useBusinessProfile";
import { useCurrentDate } from "../../state/useCurrentDate";
import { useDevice } from "../../state/DeviceProvider";
import { colors, spacing } from "../../theme";
import { formatDate, parseDateString, toDateString } from "../../utils/dates";
import { Icon } from "../basics/Icon";
import { Text } from "../basics/Text";
import { IconButton } from "../buttons/IconButton";
import { Touchable } from "../buttons/Touchable";
import { useGuardedHandler } from "../buttons/useGuardedHandler";
import { FieldFrame, getInputBoxStyle } from "./FieldFrame";

const parseOptionalDate = (dateString) => (dateString ? parseDateString(dateString) : undefined);

/** `value`, `minimumDate` and `maximumDate` are yyyy-MM-dd strings. `currency` selects the regional date order. */
export function DateField({
  label,
  value,
  onChange,
  error,
  hint,
  placeholder = "Choose a date",
  minimumDate,
  maximumDate,
  isClearable,
  currency,
  style,
}) {
  const { DatePicker } = useDevice().views;
  const profile = useBusinessProfile();
  const currentDate = useCurrentDate();
  const [isOpen, setIsOpen] = useState(false);
  const [pickDate] = useGuardedHandler((date) => {
    setIsOpen(false);
    return onChange(toDateString(date));
  });
  const text = value ? formatDate(value, currency ?? profile.currency) : placeholder;

  function togglePicker() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <FieldFrame label={label} error={error} hint={hint} style={style}>
      <View style={getInputBoxStyle({ isActive: isOpen, error })}>
        <Touchable label={`${label}, ${text}`} aria-expanded={isOpen} onPress={togglePicker} style={styles.button}>
          <Icon name="calendar-outline" color="textSecondary" />
          <Text color={value ? "text" : "placeholder"} style={styles.text}>
            {text}
          </Text>
        </Touchable>
        {isClearable && value ? (
          <IconButton
            icon="close-circle"
            label={`Clear ${label}`}
            variant="plain"
            color="textSecondary"
            onPress={() => onChange(null)}
          />
        ) : null}
      </View>
      {isOpen ? (
        <DatePicker
          value={parseDateString(value || currentDate)}
          minimumDate={parseOptionalDate(minimumDate)}
          maximumDate={parseOptionalDate(maximumDate)}
          onChange={pickDate}
          onCancel={() => setIsOpen(false)}
          accessibilityLabel={label}
          accentColor={colors.blue}
        />
      ) : null}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "stretch",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  text: { flex: 1 },
});
