import { FormNumberField } from "../../components";
import {
  getMaterialDefaults,
  listMaterialDefaultFields,
  materialDefaultsSchema,
} from "../../domain/materials/materialDefaults";
import { localizeWords } from "../../domain/regionalWords";
import { updateMaterialDefaults } from "../../services/business/updateBusinessProfile";
import { useBusinessProfile } from "../../state/useBusinessProfile";
import { SettingsForm } from "./SettingsForm";

export function MaterialDefaultsScreen() {
  const { materialDefaults, unitSystem, currency } = useBusinessProfile();
  const fields = listMaterialDefaultFields(unitSystem);
  return (
    <SettingsForm
      title="Material sizes"
      note="Match these to your supplier. The calculator uses them to show bags, weight, rolls and pallets."
      schema={materialDefaultsSchema}
      defaultValues={getMaterialDefaults(materialDefaults, unitSystem)}
      service={updateMaterialDefaults}
    >
      {(form) =>
        fields.map((field, index) => (
          <FormNumberField
            key={field.name}
            form={form}
            nextName={fields[index + 1]?.name}
            {...field}
            label={localizeWords(field.label, currency)}
          />
        ))
      }
    </SettingsForm>
  );
}
