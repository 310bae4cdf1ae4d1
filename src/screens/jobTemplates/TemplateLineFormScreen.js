import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";

import {
  Button,
  CardList,
  ChipGroup,
  FormNumberField,
  IconButton,
  ListRow,
  QueryScreen,
  Screen,
  showToast,
  Text,
  useDiscardGuard,
} from "../../components";
import {
  createTemplateLineSchema,
  getQuantityMethod,
  listMethodParameters,
  listMethodsForLine,
  toTemplateLineFormValues,
} from "../../domain/jobTemplates/quantityMethods";
import { describeLibraryPrice, getLibraryItemTitle } from "../../domain/library/libraryItem";
import { getTemplateLineDraft, saveJobTemplate } from "../../services/jobTemplates/jobTemplates";
import { useServiceRunner } from "../../state/ServiceProvider";
import { useServiceQuery } from "../../state/useServiceQuery";
import { sectionStyles } from "../../theme";

const HINTS = { wastePercent: "Leave blank to use the waste from Settings." };

function TemplateLineForm({ template, line, lineIndex, hasNewItem, navigation }) {
  const runService = useServiceRunner();
  const { unitSystem, lines } = template;
  const { libraryItem } = line;
  const methods = listMethodsForLine(line, unitSystem);
  const initialMethodValue = getQuantityMethod(line).value;
  const [methodValue, setMethodValue] = useState(initialMethodValue);
  const method = methods.find(({ value }) => value === methodValue);
  const parameters = listMethodParameters(method, libraryItem.unit, unitSystem);
  const form = useForm({
    resolver: zodResolver(createTemplateLineSchema(line, method, unitSystem)),
    defaultValues: toTemplateLineFormValues(line, unitSystem),
  });
  const allowLeaving = useDiscardGuard(form.formState.isDirty || hasNewItem || methodValue !== initialMethodValue);
  const isNewLine = lineIndex === undefined;

  async function saveLines(nextLines) {
    await runService(saveJobTemplate, { ...template, lines: nextLines });
    allowLeaving();
    navigation.goBack();
  }

  const saveLine = form.handleSubmit((savedLine) =>
    saveLines(
      isNewLine ? [...lines, savedLine] : lines.map((other, index) => (index === lineIndex ? savedLine : other)),
    ),
  );

  async function removeLine() {
    await saveLines(lines.filter((other, index) => index !== lineIndex));
    showToast({ message: "Line removed", onUndo: () => runService(saveJobTemplate, template) });
  }

  return (
    <Screen
      title={isNewLine ? "Add line" : "Edit line"}
      subtitle={template.name}
      header="close"
      headerRight={
        isNewLine ? null : <IconButton icon="trash-outline" color="red" label="Remove line" onPress={removeLine} />
      }
      bottomBar={<Button title="Save line" haptic="save" onPress={saveLine} />}
    >
      <CardList>
        <ListRow
          icon={sectionStyles[libraryItem.section].icon}
          iconColor={sectionStyles[libraryItem.section].color}
          title={getLibraryItemTitle(libraryItem)}
          subtitle={describeLibraryPrice(libraryItem)}
          right={
            <Text variant="subhead" weight="semibold" color="blue">
              Change
            </Text>
          }
          onPress={() => navigation.navigate("TemplateItemPicker", { jobTemplateId: template.id, lineIndex })}
        />
      </CardList>
      <ChipGroup label="Quantity comes from" options={methods} value={methodValue} onChange={setMethodValue} />
      {parameters.map(({ name, label, unit }, index) => (
        <FormNumberField
          key={name}
          form={form}
          name={name}
          nextName={parameters[index + 1]?.name}
          label={label}
          unit={unit}
          hint={HINTS[name]}
        />
      ))}
    </Screen>
  );
}

export function TemplateLineFormScreen({ navigation, route }) {
  const { lineIndex, libraryItemId } = route.params;
  const query = useServiceQuery(getTemplateLineDraft, route.params);
  return (
    <QueryScreen query={query} title="Edit line" header="close">
      {(draft) => (
        <TemplateLineForm
          key={draft.line.libraryItem.id}
          {...draft}
          lineIndex={lineIndex}
          hasNewItem={libraryItemId !== undefined}
          navigation={navigation}
        />
      )}
    </QueryScreen>
  );
}
