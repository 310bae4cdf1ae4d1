import { FormNumberField, FormSegmentedControl, FormStepper, Row } from "../../components";
import { getSelectionName, isLengthBased } from "../../domain/materials/calculatorForm";
import { MATERIALS } from "../../domain/materials/materials";
import { listRuleParameters } from "../../domain/materials/quantityRuleParameters";
import { UNITS } from "../../domain/units";

const STEPS = {
  depth: { imperial: 0.5, metric: 0.5 },
  spacing: { imperial: 3, metric: 5 },
  rate: { imperial: 0.5, metric: 0.5 },
};

const PATTERN_OPTIONS = [
  { value: "grid", label: "Grid" },
  { value: "staggered", label: "Staggered" },
];

function listFieldProps({ form, material, unitSystem }) {
  return listRuleParameters(MATERIALS[material].kind, unitSystem).map(({ name, label, unit }) => ({
    parameterName: name,
    props: { form, name: `${material}.${name}`, label, unit },
  }));
}

function WallFields({ fields }) {
  const inputs = fields.map(({ parameterName, props }, index) => (
    <FormNumberField
      key={parameterName}
      isInteger={parameterName === "buriedCourseCount"}
      nextName={fields[index + 1]?.props.name}
      {...props}
    />
  ));
  return [inputs.slice(0, 2), inputs.slice(2)].map((row) => (
    <Row key={row[0].key} align="flex-start" isEven>
      {row}
    </Row>
  ));
}

/** The inputs that a material's quantity depends on. The optional compaction is CompactionField. */
export function ParameterFields({ form, material, unitSystem }) {
  const fields = listFieldProps({ form, material, unitSystem });
  const [mainField] = fields;
  const isWall = material === "wallBlocks";
  return (
    <>
      {isLengthBased(material) ? (
        <FormNumberField
          isLarge
          form={form}
          name={`${getSelectionName(material)}.length`}
          nextName={mainField?.props.name}
          label={material === "edging" ? "Edging length" : "Wall length"}
          hint={material === "edging" ? "Leave out any side along a house or path." : undefined}
          unit={UNITS[unitSystem].length}
          hasFeetAndInchKeys={unitSystem === "imperial"}
        />
      ) : null}
      {isWall ? <WallFields fields={fields} /> : null}
      {mainField && !isWall ? (
        <FormStepper step={STEPS[mainField.parameterName]?.[unitSystem]} {...mainField.props} />
      ) : null}
      {material === "plants" ? (
        <FormSegmentedControl form={form} name="plants.pattern" label="Rows" options={PATTERN_OPTIONS} />
      ) : null}
    </>
  );
}

export function CompactionField(props) {
  const field = listFieldProps(props).find(({ parameterName }) => parameterName === "compactionPercent");
  if (!field) return null;
  return (
    <FormNumberField placeholder="0" hint="For a base that is packed down, or soil that settles." {...field.props} />
  );
}
