import { useController } from "react-hook-form";
import { ChipGroup } from "../choices/ChipGroup";
import { SegmentedControl } from "../choices/SegmentedControl";
import { SwitchRow } from "../choices/SwitchRow";
import { DateField } from "./DateField";
import { NumberField } from "./NumberField";
import { Stepper } from "./Stepper";
import { TextField } from "./TextField";

/** Binds a control with `value`, `onChange` and `error` props to the field `name` of a react-hook-form `form`. */
function bindControl(Control) {
  return function FormControl({ form, name, onChange, ...props }) {
    const { field, fieldState } = useController({ control: form.control, name });
    function changeValue(value) {
      field.onChange(value);
      return onChange?.(value);
    }
    return <Control value={field.value} onChange={changeValue} error={fieldState.error?.message} {...props} />;
  };
}

/** Like `bindControl`, and lets the form focus the input. The return key moves to the field `nextName`. */
function bindInput(Input) {
  return function FormInput({ form, name, nextName, onChange, ...props }) {
    const { field, fieldState } = useController({ control: form.control, name });
    const { ref, value, onBlur } = field;
    function changeValue(text) {
      field.onChange(text);
      onChange?.(text);
    }
    return (
      <Input
        ref={ref}
        value={value}
        onChange={changeValue}
        onBlur={onBlur}
        onNext={nextName ? () => form.setFocus(nextName) : undefined}
        error={fieldState.error?.message}
        {...props}
      />
    );
  };
}

export const FormTextField = bindInput(TextField);
export const FormNumberField = bindInput(NumberField);
export const FormStepper = bindInput(Stepper);
export const FormDateField = bindControl(DateField);
export const FormSegmentedControl = bindControl(SegmentedControl);
export const FormChipGroup = bindControl(ChipGroup);
export const FormSwitchRow = bindControl(SwitchRow);
