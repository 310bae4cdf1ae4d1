import { useController } from "react-hook-form";

import { CardList, ChipGroup, SwitchRow } from "../../../components";

/** `parents` are the areas that this one can be cut out of. The largest is chosen first. */
export function CutOutFields({ form, parents }) {
  const { field } = useController({ control: form.control, name: "parentMeasurementId" });
  const largestParent = parents.reduce((largest, parent) =>
    Number(parent.area) > Number(largest.area) ? parent : largest,
  );
  return (
    <>
      <CardList>
        <SwitchRow
          title="Cut out of another area"
          subtitle="For a pool, drive or shed"
          value={field.value !== null}
          onChange={(isCutOut) => field.onChange(isCutOut ? largestParent.id : null)}
        />
      </CardList>
      {field.value !== null ? (
        <ChipGroup
          label="Cut out of"
          options={parents.map(({ id, label }) => ({ value: id, label }))}
          value={field.value}
          onChange={field.onChange}
        />
      ) : null}
    </>
  );
}
