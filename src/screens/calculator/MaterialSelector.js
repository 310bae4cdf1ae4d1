import { useController } from "react-hook-form";

import { ChipGroup, SegmentedControl } from "../../components";
import { MATERIALS } from "../../domain/materials/materials";
import { useWordLocalizer } from "../../state/useWordLocalizer";

const COMMON_MATERIALS = ["mulch", "topsoil", "compost", "gravel"];
const MORE = "more";

const createOption = (material) => ({ value: material, label: MATERIALS[material].label });
const SEGMENTS = [...COMMON_MATERIALS.map(createOption), { value: MORE, label: "More" }];
const OTHER_OPTIONS = Object.keys(MATERIALS)
  .filter((material) => !COMMON_MATERIALS.includes(material))
  .map(createOption);

export function MaterialSelector({ form }) {
  const { field } = useController({ control: form.control, name: "material" });
  const localize = useWordLocalizer();
  const isCommon = COMMON_MATERIALS.includes(field.value);

  function selectMaterial(material) {
    form.clearErrors();
    if (material !== MORE) field.onChange(material);
    else if (isCommon) field.onChange(OTHER_OPTIONS[0].value);
  }

  return (
    <>
      <SegmentedControl
        label="Material"
        options={SEGMENTS}
        value={isCommon ? field.value : MORE}
        onChange={selectMaterial}
      />
      {isCommon ? null : (
        <ChipGroup
          isScrollable
          isLabelHidden
          label="More materials"
          options={OTHER_OPTIONS.map(({ value, label }) => ({ value, label: localize(label) }))}
          value={field.value}
          onChange={selectMaterial}
        />
      )}
    </>
  );
}
