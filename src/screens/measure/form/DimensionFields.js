import { FormNumberField, Row } from "../../../components";
import { TYPED_METHODS } from "../../../domain/measurement/shapes";
import { UNITS } from "../../../domain/units";

export function DimensionFields({ form, method, unitSystem, autoFocus }) {
  const dimensions = Object.entries(TYPED_METHODS[method].dimensions);
  const isArea = method === "direct";
  const fields = dimensions.map(([name, label], index) => (
    <FormNumberField
      isLarge
      key={name}
      form={form}
      name={name}
      nextName={dimensions[index + 1]?.[0] ?? "label"}
      label={label}
      hint={method === "circle" ? "Half the distance across" : undefined}
      unit={isArea ? UNITS[unitSystem].area : UNITS[unitSystem].length}
      hasFeetAndInchKeys={!isArea && unitSystem === "imperial"}
      autoFocus={autoFocus && index === 0}
    />
  ));
  return (
    <>
      <Row align="flex-start" isEven>
        {fields.slice(0, 2)}
      </Row>
      {fields[2]}
    </>
  );
}
