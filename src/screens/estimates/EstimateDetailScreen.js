import { useState } from "react";
import { StyleSheet } from "react-native";

import { Button, IconButton, Row, Screen, SectionHeader } from "../../components";
import { isActionAllowed, isEstimateOpen } from "../../domain/estimates/estimateStatus";
import { formatEstimateSubtitle } from "../../domain/estimates/variants";
import { listJobVariants } from "../../services/estimates/listEstimates";
import { useServiceQuery } from "../../state/useServiceQuery";
import { DocumentActions } from "../documents/DocumentActions";
import { DocumentPreview } from "../documents/DocumentPreview";
import { EstimateRecordScreen } from "../editor/EstimateRecordScreen";
import { JobBillingCard } from "../invoices/JobBillingCard";
import { useJobBilling } from "../invoices/useJobBilling";
import { EstimateNotice } from "./EstimateNotice";
import { EstimateTotalCard } from "./EstimateTotalCard";
import { JobVariantList } from "./JobVariantList";
import { NextStepList } from "./NextStepList";
import { useEstimateActions } from "./useEstimateActions";

function getMainButton(estimate, actions, billingAction) {
  if (isEstimateOpen(estimate))
    return { title: "Present", trailingIcon: "arrow-forward", onPress: actions.presentEstimate };
  if (estimate.status === "expired")
    return { title: "Extend", icon: "hourglass-outline", onPress: actions.extendValidity };
  if (isActionAllowed(estimate, "reopen")) return { title: "Reopen", icon: "refresh", onPress: actions.reopenEstimate };
  return billingAction && { title: billingAction.title, onPress: billingAction.onPress };
}

function EstimateDetail({ record, navigation }) {
  const { estimate, customer } = record;
  const actions = useEstimateActions(record);
  const billing = useJobBilling(record);
  const { data: variants = [] } = useServiceQuery(listJobVariants, { measurementSetId: estimate.measurementSetId });
  const [isCombined, setIsCombined] = useState(true);

  const isCombinable = isEstimateOpen(estimate) && variants.filter(isEstimateOpen).length > 1;
  const documentParams = { estimateId: estimate.id, includesVariants: isCombinable && isCombined };
  const mainButton = getMainButton(estimate, actions, billing.mainAction);
  const customerItem = {
    title: "View customer",
    icon: "person-outline",
    onPress: () => navigation.navigate("CustomerDetail", { customerId: estimate.customerId }),
  };

  return (
    <Screen
      title={customer.name}
      subtitle={formatEstimateSubtitle(estimate)}
      headerRight={
        <IconButton icon="ellipsis-horizontal" label="More actions" onPress={() => actions.openMenu([customerItem])} />
      }
      bottomBar={
        <Row gap={8} isWrapping>
          <Button title="Edit" variant="tinted" onPress={actions.editEstimate} style={styles.editButton} />
          {mainButton ? <Button {...mainButton} style={styles.mainButton} /> : null}
        </Row>
      }
    >
      <EstimateTotalCard
        record={record}
        replacedByQuoteNumber={variants.find(({ id }) => id === estimate.replacedByEstimateId)?.quoteNumber}
      />
      <DocumentActions kind="estimate" params={documentParams} />
      <EstimateNotice record={record} actions={actions} />
      {variants.length > 1 ? (
        <JobVariantList
          variants={variants}
          estimateId={estimate.id}
          sharingSwitch={isCombinable ? { value: isCombined, onChange: setIsCombined } : null}
        />
      ) : null}
      <JobBillingCard record={record} billing={billing} />
      <NextStepList record={record} actions={actions} mainActionTitle={mainButton?.title} />
      <SectionHeader title="What the customer gets" />
      <DocumentPreview kind="estimate" params={documentParams} />
    </Screen>
  );
}

export function EstimateDetailScreen({ navigation }) {
  return (
    <EstimateRecordScreen title="Estimate">
      {(record) => <EstimateDetail record={record} navigation={navigation} />}
    </EstimateRecordScreen>
  );
}

const styles = StyleSheet.create({
  editButton: { flexGrow: 1 },
  mainButton: { flexGrow: 5 },
});
