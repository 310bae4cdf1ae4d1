import { useWatch } from "react-hook-form";

import { CardList, FormChipGroup, FormSwitchRow, FormTextField } from "../../../components";
import { getOptionName, NEW_OPTION_ID, toOptionFormValues } from "../../../domain/lineItems/options";

/** The fields of OPTION_SHAPE, for the form of a line or a fee. */
export function OptionFields({ form, record }) {
  const isOptional = useWatch({ control: form.control, name: "isOptional" });
  const groupOptions = record.optionGroups.map((group) => ({ value: group.id, label: getOptionName(record, group) }));

  function loadOption(optionGroupId) {
    const { optionName, isOptionAccepted } = toOptionFormValues(record.optionGroups, optionGroupId);
    form.setValue("optionName", optionName);
    form.setValue("isOptionAccepted", isOptionAccepted);
  }

  return (
    <>
      <CardList>
        <FormSwitchRow form={form} name="isOptional" title="Optional" subtitle="The customer can untick it" />
        {isOptional ? (
          <FormSwitchRow form={form} name="isOptionAccepted" title="Starts ticked" subtitle="Counted in the total" />
        ) : null}
      </CardList>
      {isOptional && groupOptions.length > 0 ? (
        <FormChipGroup
          form={form}
          name="optionGroupId"
          label="Part of"
          hint="Everything in one option is ticked together."
          options={[{ value: NEW_OPTION_ID, label: "New option" }, ...groupOptions]}
          onChange={loadOption}
        />
      ) : null}
      {isOptional ? (
        <FormTextField form={form} name="optionName" label="Option name" hint="Leave blank to use the description." />
      ) : null}
    </>
  );
}
