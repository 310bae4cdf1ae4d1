import { zodResolver } from "@hookform/resolvers/zod";
import { memo, useCallback, useState } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import {
  Button,
  CheckboxRow,
  EmptyState,
  FormTextField,
  PagedList,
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

const TemplateLineRow = memo(function TemplateLineRow({ lineItem, unitSystem, isKept, onToggle }) {
  const templateLine = createTemplateLine(createLibraryItemFromLineItem(lineItem), lineItem);
  return (
    <CheckboxRow
      title={formatLineName(lineItem)}
      subtitle={describeTemplateLine(templateLine, unitSystem)}
      value={isKept}
      onChange={() => onToggle(lineItem.id)}
    />
  );
});

function SaveTemplateForm({ record: { estimate, lineItems }, onClose }) {
  const runService = useServiceRunner();
  const [lineItemIds, setLineItemIds] = useState(lineItems.map(({ id }) => id));
  const form = useForm({ resolver: zodResolver(FORM_SCHEMA), defaultValues: { name: estimate.title } });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const toggleLine = useCallback((lineItemId) => setLineItemIds((ids) => toggleItem(ids, lineItemId)), []);

  const saveTemplate = form.handleSubmit(async ({ name }) => {
    await runService(saveEstimateAsTemplate, { estimateId: estimate.id, name, lineItemIds });
    showToast({ message: "Template saved" });
    allowLeaving();
    onClose();
  });

  return (
    <Screen
      {...SCREEN_PROPS}
      layout="list"
      bottomBar={
        <Button title="Save template" haptic="save" isDisabled={lineItemIds.length === 0} onPress={saveTemplate} />
      }
    >
      <PagedList
        query={{ items: lineItems }}
        header={
          <>
            <FormTextField form={form} name="name" label="Template name" autoFocus />
            <SectionHeader title="Lines to keep" />
          </>
        }
        renderRow={(lineItem) => (
          <TemplateLineRow
            lineItem={lineItem}
            unitSystem={estimate.unitSystem}
            isKept={lineItemIds.includes(lineItem.id)}
            onToggle={toggleLine}
          />
        )}
        footer={
          <Text variant="caption" align="center">
            Measured lines fit themselves to each new job. Custom lines are added to your library with their prices.
          </Text>
        }
      />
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
