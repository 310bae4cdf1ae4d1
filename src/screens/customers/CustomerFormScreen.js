import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";
import { Button, FormTextField, QueryScreen, Screen, useDiscardGuard } from "../../components";
import { customerSchema, toCustomerFormValues } from "../../domain/customers/customerForm";
import { createCustomer } from "../../services/customers/createCustomer";
import { updateCustomer } from "../../services/customers/editCustomer";
import { getCustomerRecord } from "../../services/customers/getCustomerRecord";
import { useServiceRunner } from "../../state/ServiceProvider";
import { useServiceQuery } from "../../state/useServiceQuery";
import { ContactFields } from "./ContactFields";

function CustomerForm({ customer }) {
  const navigation = useNavigation();
  const runService = useServiceRunner();
  const form = useForm({ resolver: zodResolver(customerSchema), defaultValues: toCustomerFormValues(customer) });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  async function saveCustomer(values) {
    if (customer) {
      await runService(updateCustomer, { customerId: customer.id, values });
      allowLeaving();
      navigation.goBack();
    } else {
      const customerId = await runService(createCustomer, values);
      allowLeaving();
      navigation.replace("CustomerDetail", { customerId });
    }
  }

  return (
    <Screen
      header="close"
      title={customer ? "Edit customer" : "New customer"}
      bottomBar={<Button title="Save customer" haptic="save" onPress={form.handleSubmit(saveCustomer)} />}
    >
      <FormTextField form={form} name="name" nextName="phone" label="Customer name" kind="name" autoFocus={!customer} />
      <ContactFields form={form} />
    </Screen>
  );
}

export function CustomerFormScreen({ route }) {
  const customerId = route.params?.customerId;
  const query = useServiceQuery(getCustomerRecord, { customerId }, { isEnabled: Boolean(customerId) });
  if (!customerId) return <CustomerForm />;
  return (
    <QueryScreen query={query} header="close" title="Edit customer">
      {({ customer }) => <CustomerForm customer={customer} />}
    </QueryScreen>
  );
}
