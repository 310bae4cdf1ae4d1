import { FormSegmentedControl } from "../../../components";
import { SHAPE_METHODS, TYPED_METHODS } from "../../../domain/measurement/shapes";
import { OutlineIcon } from "../OutlineIcon";
import { SAMPLE_DIMENSIONS } from "./previewLayout";

function createOption(method) {
  const measurement = { method, ...SAMPLE_DIMENSIONS[method] };
  return {
    value: method,
    label: TYPED_METHODS[method].label,
    renderIcon: (color) => <OutlineIcon measurement={measurement} color={color} size={24} />,
  };
}

const SHAPE_OPTIONS = SHAPE_METHODS.map(createOption);
const KNOWN_VALUE_OPTIONS = ["direct", "length"].map(createOption);

/** A saved area never becomes a length, since cut-outs and lines depend on its area. */
export function MethodSelector({ form, method, isSaved }) {
  const isShape = SHAPE_METHODS.includes(method);
  if (isSaved && !isShape) return null;
  return (
    <FormSegmentedControl
      isLabelHidden
      form={form}
      name="method"
      label="What to measure"
      options={isShape ? SHAPE_OPTIONS : KNOWN_VALUE_OPTIONS}
      onChange={() => form.clearErrors()}
    />
  );
}
