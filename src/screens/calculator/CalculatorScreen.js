import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useForm, useWatch } from "react-hook-form";

import { playHaptic, QueryView, Screen, showToast } from "../../components";
import { createCalculatedLineItem } from "../../domain/materials/calculatedLineItems";
import { createCalculatorDefaults, createCalculatorSchema } from "../../domain/materials/calculatorForm";
import { addLineItems } from "../../services/estimates/addLineItems";
import { getCalculatorItems } from "../../services/measurements/getCalculatorItems";
import { useServiceRunner } from "../../state/ServiceProvider";
import { useServiceQuery } from "../../state/useServiceQuery";
import { joinWithAnd } from "../../utils/text";
import { EstimateRecordScreen } from "../editor/EstimateRecordScreen";
import { AddLineBar } from "./AddLineBar";
import { MaterialSelector } from "./MaterialSelector";
import { MeasurementSelector } from "./MeasurementSelector";
import { OrderCard } from "./OrderCard";
import { CompactionField, ParameterFields } from "./ParameterFields";
import { PricingCard } from "./PricingCard";
import { findChosenItem, useCalculation } from "./useCalculation";

const TITLE = "Material calculator";

function Calculation({ form, items, record }) {
  const { materialItem, materialLine, laborLine } = useCalculation(form, items, record);
  return (
    <>
      <OrderCard quantityRule={materialLine?.quantityRule} material={items.material} record={record} />
      <PricingCard
        form={form}
        items={items}
        materialItem={materialItem}
        materialLine={materialLine}
        laborLine={laborLine}
      />
    </>
  );
}

function Calculator({ record }) {
  const navigation = useNavigation();
  const runService = useServiceRunner();
  const { id: estimateId, unitSystem } = record.estimate;
  const form = useForm({
    mode: "onTouched",
    defaultValues: { ...createCalculatorDefaults(record), libraryItemId: null, includesLabor: false },
    resolver: (values, ...options) => zodResolver(createCalculatorSchema(values.material, record))(values, ...options),
  });
  const material = useWatch({ control: form.control, name: "material" });
  const itemsQuery = useServiceQuery(getCalculatorItems, { material, unitSystem });

  async function addLines(rule) {
    const { libraryItemId, includesLabor } = form.getValues();
    const items = await runService(getCalculatorItems, { material, unitSystem });
    const libraryItems = [findChosenItem(items, libraryItemId), includesLabor && items.laborItem].filter(Boolean);
    const lineItems = libraryItems.map((libraryItem) => createCalculatedLineItem(rule, libraryItem, record));
    await runService(addLineItems, { estimateId, lineItems });
    playHaptic("save");
    navigation.popTo("EstimateEditor", { estimateId, initialTab: "lines" });
    showToast({ message: `${joinWithAnd(libraryItems.map(({ name }) => name))} added` });
  }

  const fieldProps = { form, material, unitSystem };
  return (
    <Screen
      header="close"
      title={TITLE}
      bottomBar={
        <AddLineBar form={form} items={itemsQuery.data} record={record} onPress={form.handleSubmit(addLines)} />
      }
    >
      <MeasurementSelector key={`${material}Selection`} form={form} material={material} record={record} />
      <MaterialSelector form={form} />
      <ParameterFields key={`${material}Parameters`} {...fieldProps} />
      <QueryView query={itemsQuery}>{(items) => <Calculation form={form} items={items} record={record} />}</QueryView>
      <CompactionField key={`${material}Compaction`} {...fieldProps} />
    </Screen>
  );
}

export function CalculatorScreen() {
  return (
    <EstimateRecordScreen header="close" title={TITLE}>
      {(record) => <Calculator record={record} />}
    </EstimateRecordScreen>
  );
}
