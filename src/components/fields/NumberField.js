import { useId, useImperativeHandle, useRef } from "react";
import { useFieldFocusStore } from "../../state/fieldFocusStore";
import { spacing } from "../../theme";
import { Row } from "../basics/Row";
import { Button } from "../buttons/Button";
import { FieldFrame } from "./FieldFrame";
import { InputBox } from "./InputBox";

const FEET_OR_INCH_MARK = /['"’”′″]|ft|in/i;

/** `value` is the typed text. `hasFeetAndInchKeys` adds the ' and " keys that the decimal keypad lacks. */
export function NumberField({
  ref,
  label,
  accessibilityLabel = label,
  value,
  onChange,
  unit,
  error,
  hint,
  isInteger,
  hasFeetAndInchKeys,
  style,
  ...props
}) {
  const fieldId = useId();
  const inputRef = useRef(null);
  const isLastFocused = useFieldFocusStore((state) => state.lastFocusedFieldId === fieldId);
  useImperativeHandle(ref, () => inputRef.current);

  function appendMark(mark) {
    onChange(`${value.trimEnd()}${mark}`);
    inputRef.current.focus();
  }

  return (
    <FieldFrame label={label} error={error} hint={hint} style={style}>
      <InputBox
        ref={inputRef}
        fieldId={fieldId}
        label={accessibilityLabel}
        value={value}
        onChange={onChange}
        error={error}
        unit={hasFeetAndInchKeys && FEET_OR_INCH_MARK.test(value) ? undefined : unit}
        inputMode={isInteger ? "numeric" : "decimal"}
        selectTextOnFocus={!hasFeetAndInchKeys}
        {...props}
      />
      {hasFeetAndInchKeys && isLastFocused && value ? (
        <Row gap={spacing.xs} isEven>
          <Button title="ft ′" label="Feet mark" variant="neutral" size="small" onPress={() => appendMark("' ")} />
          <Button title="in ″" label="Inch mark" variant="neutral" size="small" onPress={() => appendMark('"')} />
        </Row>
      ) : null}
    </FieldFrame>
  );
}
