import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch } from "react-hook-form";

import { Button, FormChipGroup, IconButton, QueryScreen, Screen, showToast, useDiscardGuard } from "../../components";
import { PricedItemFields } from "../../components/PricedItemFields";
import { libraryItemSchema, listMaterialsForItem, toLibraryItemFormValues } from "../../domain/library/libraryItemForm";
import { resolveUnit } from "../../domain/lineItems/pricedItemSchema";
import { MATERIALS } from "../../domain/materials/materials";
import { deleteLibraryItem, getLibraryItem, saveLibraryItem } from "../../services/library/libraryItems";
import { useServiceRunner } from "../../state/ServiceProvider";
import { useBusinessProfile } from "../../state/useBusinessProfile";
import { useServiceQuery } from "../../state/useServiceQuery";
import { useWordLocalizer } from "../../state/useWordLocalizer";

function MaterialField({ form }) {
  const localize = useWordLocalizer();
  const [pricingMode, unit, costClass] = useWatch({
    control: form.control,
    name: ["pricingMode", "unit", "costClass"],
    exact: true,
  });
  const materials = listMaterialsForItem({ unit: resolveUnit({ pricingMode, unit }), costClass });
  if (materials.length === 0) return null;
  const options = materials.map((material) => ({ value: material, label: localize(MATERIALS[material].label) }));
  return (
    <FormChipGroup
      form={form}
      name="material"
      label="Offer in the calculator as"
      options={[{ value: null, label: "Nothing" }, ...options]}
    />
  );
}

function LibraryItemForm({ item, section, navigation }) {
  const runService = useServiceRunner();
  const { unitSystem } = useBusinessProfile();
  const form = useForm({
    resolver: zodResolver(libraryItemSchema),
    defaultValues: toLibraryItemFormValues(item, section),
  });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  function closeWithToast(toast) {
    showToast(toast);
    allowLeaving();
    navigation.goBack();
  }

  const saveItem = form.handleSubmit(async (fields) => {
    await runService(saveLibraryItem, { ...fields, id: item?.id });
    closeWithToast({ message: item ? "Item saved" : "Item added" });
  });

  async function deleteItem() {
    await runService(deleteLibraryItem, { libraryItemId: item.id });
    closeWithToast({ message: "Item deleted", onUndo: () => runService(saveLibraryItem, item) });
  }

  return (
    <Screen
      title={item ? "Edit item" : "New item"}
      header="close"
      headerRight={
        item ? <IconButton icon="trash-outline" color="red" label="Delete item" onPress={deleteItem} /> : null
      }
      bottomBar={<Button title="Save item" haptic="save" onPress={saveItem} />}
    >
      <PricedItemFields form={form} unitSystem={unitSystem} descriptionLabel="Name" autoFocus={!item} />
      <MaterialField form={form} />
    </Screen>
  );
}

export function LibraryItemFormScreen({ navigation, route }) {
  const { libraryItemId, section } = route.params ?? {};
  const query = useServiceQuery(getLibraryItem, { libraryItemId }, { isEnabled: Boolean(libraryItemId) });
  if (!libraryItemId) return <LibraryItemForm item={null} section={section} navigation={navigation} />;
  return (
    <QueryScreen query={query} title="Edit item" header="close">
      {(item) => <LibraryItemForm item={item} navigation={navigation} />}
    </QueryScreen>
  );
}
