import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useWatch } from "react-hook-form";

import {
  Button,
  FormSegmentedControl,
  FormTextField,
  Notice,
  QueryScreen,
  Screen,
  SectionHeader,
} from "../../components";
import { contractSchema, toContractFormValues } from "../../domain/contracts/contractForm";
import { getContractDraft, getContractRecord } from "../../services/contracts/readContracts";
import { createContract, updateContract } from "../../services/contracts/saveContract";
import { useServiceRunner } from "../../state/ServiceProvider";
import { useCurrentDate } from "../../state/useCurrentDate";
import { useServiceQuery } from "../../state/useServiceQuery";
import { useRecoverableForm } from "../editor/useRecoverableForm";
import { TaxFields } from "../settings/TaxFields";
import { ScheduleFields } from "./ScheduleFields";
import { ServiceFields } from "./ServiceFields";

const BILLING_OPTIONS = [
  { value: "perVisit", label: "Per visit" },
  { value: "monthly", label: "Per month" },
];

const BILLING_HINTS = {
  perVisit: "Each month’s invoice charges the visits you ticked.",
  monthly: "The same each month, also for a part month.",
};

const PRICE_CHANGE_MESSAGES = {
  perVisit: "Priced per visit. A ticked visit keeps its price until you untick it.",
  monthly: "Priced per month. A new price applies from this month on.",
};

function ContractForm({ contract, customer, hasBillingHistory }) {
  const navigation = useNavigation();
  const runService = useServiceRunner();
  const currentDate = useCurrentDate();
  const { form, allowLeaving } = useRecoverableForm({
    resolver: zodResolver(contractSchema),
    defaultValues: toContractFormValues(contract, currentDate),
  });
  const billing = useWatch({ control: form.control, name: "billing" });

  async function saveNewContract(values) {
    const contractId = await runService(createContract, {
      ...values,
      customerId: customer.id,
      measurementSetId: contract.measurementSetId,
      currency: contract.currency,
    });
    allowLeaving();
    navigation.replace("ContractDetail", { contractId });
  }

  async function saveChanges(values) {
    await runService(updateContract, { ...values, contractId: contract.id });
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen
      title={contract.id ? "Edit contract" : "New contract"}
      subtitle={customer.name}
      header="close"
      bottomBar={
        <Button
          title="Save contract"
          haptic="save"
          onPress={form.handleSubmit(contract.id ? saveChanges : saveNewContract)}
        />
      }
    >
      <SectionHeader title="Work and price" icon="pricetag" iconColor="green" />
      {hasBillingHistory ? (
        <Notice icon="information-circle" message={PRICE_CHANGE_MESSAGES[contract.billing]} />
      ) : (
        <FormSegmentedControl
          form={form}
          name="billing"
          label="Price is"
          options={BILLING_OPTIONS}
          hint={BILLING_HINTS[billing]}
        />
      )}
      <ServiceFields form={form} isAutoFocused={!contract.lineItems} />
      <FormTextField form={form} name="title" label="Contract name" placeholder="Same as the first service" />
      <SectionHeader title="Visits" icon="calendar" iconColor="blue" />
      <ScheduleFields form={form} contract={contract} currentDate={currentDate} />
      <TaxFields form={form} hasFees={false} />
    </Screen>
  );
}

/** Edits `contractId`, or starts a contract for `customerId` or from the maintenance lines of `estimateId`. */
export function ContractFormScreen({ route }) {
  const { contractId, customerId, estimateId } = route.params;
  const query = useServiceQuery(contractId ? getContractRecord : getContractDraft, {
    contractId,
    customerId,
    estimateId,
  });
  return (
    <QueryScreen query={query} title="Contract" header="close">
      {(record) => <ContractForm {...record} />}
    </QueryScreen>
  );
}
