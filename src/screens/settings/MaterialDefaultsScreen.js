import { CardList, FieldRow, FormNumberField } from "../../components";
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
      icon="cube-outline"
      color="amber"
      schema={materialDefaultsSchema}
      defaultValues={getMaterialDefaults(materialDefaults, unitSystem)}
      service={updateMaterialDefaults}
    >
      {(form) => (
        <CardList>
          {fields.map(({ name, label, unit }, index) => (
            <FieldRow key={name} title={localizeWords(label, currency)} subtitle={unit}>
              <FormNumberField
                form={form}
                name={name}
                nextName={fields[index + 1]?.name}
                accessibilityLabel={localizeWords(label, currency)}
              />
            </FieldRow>
          ))}
        </CardList>
      )}
    </SettingsForm>
  );
}
