import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import {
  Button,
  CardList,
  CheckboxRow,
  EmptyState,
  FormTextField,
  Screen,
  SectionHeader,
  showToast,
  Text,
  useDiscardGuard,
} from "../../components";
import { describeTemplateLine } from "../../domain/jobTemplates/quantityMethods";
import { createTemplateLine, templateNameField } from "../../domain/jobTemplates/templateLines";
import { createLibraryItemFromLineItem } from "../../domain/library/libraryItem";
import { formatLineName } from "../../domain/lineItems/lineItem";
import { saveEstimateAsTemplate } from "../../services/jobTemplates/saveEstimateAsTemplate";
import { useServiceRunner } from "../../state/ServiceProvider";
import { toggleItem } from "../../utils/toggleItem";
import { EstimateRecordScreen } from "../editor/EstimateRecordScreen";

const SCREEN_PROPS = { title: "Save as template", header: "close" };
const FORM_SCHEMA = z.object({ name: templateNameField });

function SaveTemplateForm({ record: { estimate, lineItems }, onClose }) {
  const runService = useServiceRunner();
  const [lineItemIds, setLineItemIds] = useState(lineItems.map(({ id }) => id));
  const form = useForm({ resolver: zodResolver(FORM_SCHEMA), defaultValues: { name: estimate.title } });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  const saveTemplate = form.handleSubmit(async ({ name }) => {
    await runService(saveEstimateAsTemplate, { estimateId: estimate.id, name, lineItemIds });
    showToast({ message: "Template saved" });
    allowLeaving();
    onClose();
  });

  return (
    <Screen
      {...SCREEN_PROPS}
      bottomBar={
        <Button title="Save template" haptic="save" isDisabled={lineItemIds.length === 0} onPress={saveTemplate} />
      }
    >
      <FormTextField form={form} name="name" label="Template name" autoFocus />
      <SectionHeader title="Lines to keep" />
      <CardList>
        {lineItems.map((lineItem) => (
          <CheckboxRow
            key={lineItem.id}
            title={formatLineName(lineItem)}
            subtitle={describeTemplateLine(
              createTemplateLine(createLibraryItemFromLineItem(lineItem), lineItem),
              estimate.unitSystem,
            )}
            value={lineItemIds.includes(lineItem.id)}
            onChange={() => setLineItemIds(toggleItem(lineItemIds, lineItem.id))}
          />
        ))}
      </CardList>
      <Text variant="caption" align="center">
        Measured lines fit themselves to each new job. Custom lines are added to your library with their prices.
      </Text>
    </Screen>
  );
}

export function SaveTemplateScreen({ navigation }) {
  const closeScreen = () => navigation.goBack();
  return (
    <EstimateRecordScreen {...SCREEN_PROPS}>
      {(record) =>
        record.lineItems.length > 0 ? (
          <SaveTemplateForm record={record} onClose={closeScreen} />
        ) : (
          <Screen {...SCREEN_PROPS}>
            <EmptyState
              illustration="templates"
              title="No lines to save"
              message="Price this job first, then save its lines to use on the next one."
              action={{ title: "Back to the estimate", onPress: closeScreen }}
            />
          </Screen>
        )
      }
    </EstimateRecordScreen>
  );
}
