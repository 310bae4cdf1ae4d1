import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { Button, FormTextField, Screen, SectionHeader, useDiscardGuard, useGuardedHandler } from "../../components";
import { customerSchema, toCustomerFormValues } from "../../domain/customers/customerForm";
import { createCustomer } from "../../services/customers/createCustomer";
import { updateCustomer } from "../../services/customers/editCustomer";
import { duplicateEstimate } from "../../services/estimates/copyEstimate";
import { createEstimate } from "../../services/estimates/createEstimate";
import { useServiceRunner } from "../../state/ServiceProvider";
import { ContactFields } from "./ContactFields";
import { CustomerSuggestions } from "./CustomerSuggestions";

const TITLES = { newEstimate: "New estimate", duplicateEstimate: "Duplicate estimate", newContract: "New contract" };

/** Returns the name and params of the route that follows the choice of `customerId`. */
async function prepareNextRoute(runService, { purpose, estimateId, customerId }) {
  if (purpose === "newContract") return ["ContractForm", { customerId }];
  const service = purpose === "duplicateEstimate" ? duplicateEstimate : createEstimate;
  return ["EstimateEditor", { estimateId: await runService(service, { estimateId, customerId }) }];
}

/** One name field both searches the existing customers and names a new one. */
export function CustomerPickerScreen({ navigation, route }) {
  const runService = useServiceRunner();
  const form = useForm({ resolver: zodResolver(customerSchema), defaultValues: toCustomerFormValues() });
  const hasContactText = useWatch({
    control: form.control,
    compute: ({ name, ...contactValues }) => Object.values(contactValues).some(Boolean),
  });
  const allowLeaving = useDiscardGuard(hasContactText);
  const [savedCustomer, setSavedCustomer] = useState(null);

  async function continueWithCustomer(customerId) {
    const nextRoute = await prepareNextRoute(runService, { ...route.params, customerId });
    allowLeaving();
    navigation.replace(...nextRoute);
  }

  // The rows and Save share one guard: two of them tapped in quick succession must not create two estimates.
  const [selectCustomer] = useGuardedHandler(continueWithCustomer);

  async function saveCustomer(values) {
    // The customer exists already if an earlier attempt failed at the step that follows.
    const isRetry = savedCustomer?.name === values.name;
    if (isRetry) await runService(updateCustomer, { customerId: savedCustomer.id, values });
    const customerId = isRetry ? savedCustomer.id : await runService(createCustomer, values);
    setSavedCustomer({ id: customerId, name: values.name });
    await selectCustomer(customerId);
  }

  return (
    <Screen
      header="close"
      title={TITLES[route.params.purpose]}
      subtitle="Who is it for?"
      bottomBar={<Button title="Save customer" haptic="save" onPress={form.handleSubmit(saveCustomer)} />}
    >
      <FormTextField
        form={form}
        name="name"
        nextName="phone"
        label="Customer name"
        placeholder="Search, or type a new name"
        kind="name"
        autoFocus
      />
      <CustomerSuggestions form={form} hasContactText={hasContactText} onSelect={selectCustomer}>
        <SectionHeader title="New customer details (optional)" />
        <ContactFields form={form} />
      </CustomerSuggestions>
    </Screen>
  );
}
