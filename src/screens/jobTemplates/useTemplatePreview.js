import { zodResolver } from "@hookform/resolvers/zod";
import { useMemo, useState } from "react";
import { useForm, useWatch } from "react-hook-form";

import { createTemplateChoices } from "../../domain/jobTemplates/templateChoices";
import { buildTemplateLineItem, listDefaultMeasurements } from "../../domain/jobTemplates/templateLines";
import { toggleItem } from "../../utils/toggleItem";

/** Holds what the estimator changes in a template before adding it, and the `rows` that result. */
export function useTemplatePreview(template, record) {
  const [chosenMeasurementIds, setMeasurementIds] = useState(null);
  const [excludedIndexes, setExcludedIndexes] = useState([]);
  const [swappedItems, setSwappedItems] = useState({});

  const choices = useMemo(() => {
    const lines = template.lines.map((line, index) => ({
      ...line,
      libraryItem: swappedItems[index] ?? line.libraryItem,
    }));
    return createTemplateChoices({ ...template, lines });
  }, [template, swappedItems]);
  const form = useForm({
    resolver: zodResolver(choices.schema),
    mode: "onChange",
    defaultValues: choices.defaultValues,
  });
  const { lines } = choices.previewSchema.parse(useWatch({ control: form.control }));

  const measurementIds = chosenMeasurementIds ?? listDefaultMeasurements(template, record).map(({ id }) => id);
  const rows = lines.map((line, index) => ({
    line,
    lineItem: buildTemplateLineItem(line, record, measurementIds),
    isIncluded: !excludedIndexes.includes(index),
  }));

  const toggleLine = (lineIndex) => setExcludedIndexes(toggleItem(excludedIndexes, lineIndex));

  function swapItem(lineIndex, libraryItem) {
    form.setValue(`prices.${lineIndex}`, "", { shouldValidate: true });
    setSwappedItems((items) => ({ ...items, [lineIndex]: libraryItem }));
  }

  return { form, choices, rows, excludedIndexes, measurementIds, setMeasurementIds, toggleLine, swapItem };
}
