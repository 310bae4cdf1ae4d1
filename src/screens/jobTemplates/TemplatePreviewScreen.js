import { useState } from "react";

import { CardList, QueryScreen, Screen, SectionHeader, SwitchRow, useDiscardGuard } from "../../components";
import { hasLineWithBasis } from "../../domain/jobTemplates/templateLines";
import { getEstimateRecord } from "../../services/estimates/getEstimateRecord";
import { applyJobTemplate } from "../../services/jobTemplates/applyJobTemplate";
import { getJobTemplate } from "../../services/jobTemplates/jobTemplates";
import { useServiceRunner } from "../../state/ServiceProvider";
import { useServiceQuery } from "../../state/useServiceQuery";
import { AddLinesBar } from "../library/AddLinesBar";
import { MeasurementChoice } from "./MeasurementChoice";
import { MissingPriceFields, SiteSettingFields } from "./PreviewFields";
import { PreviewLine } from "./PreviewLine";
import { useTemplatePreview } from "./useTemplatePreview";

function TemplatePreview({ template, record, navigation }) {
  const runService = useServiceRunner();
  const [isOptional, setIsOptional] = useState(false);
  const { form, choices, rows, excludedIndexes, measurementIds, setMeasurementIds, toggleLine, swapItem } =
    useTemplatePreview(template, record);
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const estimateId = record.estimate.id;
  const hasLengthLines = hasLineWithBasis(template.lines, "length");

  const addLines = form.handleSubmit(async ({ lines }) => {
    await runService(applyJobTemplate, {
      estimateId,
      name: template.name,
      lines,
      excludedIndexes,
      measurementIds,
      isOptional,
    });
    allowLeaving();
    navigation.popTo("EstimateEditor", { estimateId, initialTab: "lines" });
  });

  const lineItems = rows.filter((row) => row.isIncluded && row.lineItem).map((row) => row.lineItem);
  return (
    <Screen title={template.name} bottomBar={<AddLinesBar lineItems={lineItems} onAdd={addLines} />}>
      <MeasurementChoice
        lines={template.lines}
        record={record}
        selectedIds={measurementIds}
        onChange={setMeasurementIds}
      />
      <SiteSettingFields
        form={form}
        settings={choices.settings}
        hasLengthLines={hasLengthLines}
        unitSystem={template.unitSystem}
      />
      <MissingPriceFields form={form} missingPrices={choices.missingPrices} />
      <SectionHeader title="Lines" />
      <CardList>
        {rows.map((row, index) => (
          <PreviewLine
            key={index}
            {...row}
            onToggle={() => toggleLine(index)}
            onSwap={(libraryItem) => swapItem(index, libraryItem)}
          />
        ))}
      </CardList>
      <CardList>
        <SwitchRow
          title="Offer as an option"
          subtitle="The customer takes or leaves these lines as one"
          value={isOptional}
          onChange={setIsOptional}
        />
      </CardList>
    </Screen>
  );
}

export function TemplatePreviewScreen({ navigation, route }) {
  const { estimateId, jobTemplateId } = route.params;
  const templateQuery = useServiceQuery(getJobTemplate, { jobTemplateId });
  const recordQuery = useServiceQuery(getEstimateRecord, { estimateId });
  return (
    <QueryScreen query={templateQuery.data ? recordQuery : templateQuery}>
      {(record) => <TemplatePreview template={templateQuery.data} record={record} navigation={navigation} />}
    </QueryScreen>
  );
}
