import { StyleSheet } from "react-native";
import { colors, radii } from "../../theme";
import { toBig } from "../../utils/decimal";
import { parseDecimal } from "../../utils/parseNumber";
import { Row } from "../basics/Row";
import { IconButton } from "../buttons/IconButton";
import { FieldFrame } from "./FieldFrame";
import { InputBox } from "./InputBox";

/** A large number field between − and + buttons. `value` is the typed text; unclear text steps from zero. */
export function Stepper({
  label,
  accessibilityLabel = label,
  value,
  onChange,
  step = 1,
  min = 0,
  max,
  isInteger,
  error,
  hint,
  style,
  ...props
}) {
  function stepBy(delta) {
    const steppedValue = toBig(parseDecimal(value) ?? "0").plus(delta);
    if (steppedValue.lt(min)) return onChange(String(min));
    if (max !== undefined && steppedValue.gt(max)) return onChange(String(max));
    return onChange(steppedValue.toFixed());
  }

  const buttonProps = { variant: "plain", haptic: "toggle", style: styles.button };
  return (
    <FieldFrame label={label} error={error} hint={hint} style={style}>
      <Row align="stretch">
        <IconButton
          icon="remove"
          label={`Decrease ${accessibilityLabel}`}
          onPress={() => stepBy(-step)}
          {...buttonProps}
        />
        <InputBox
          isLarge
          selectTextOnFocus
          label={accessibilityLabel}
          value={value}
          onChange={onChange}
          error={error}
          inputMode={isInteger ? "numeric" : "decimal"}
          style={styles.input}
          {...props}
        />
        <IconButton icon="add" label={`Increase ${accessibilityLabel}`} onPress={() => stepBy(step)} {...buttonProps} />
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1 },
  button: { width: 60, height: "auto", borderRadius: radii.input, backgroundColor: colors.track },
});
