import {
  AutosaveField,
  Button,
  CardList,
  EmptyState,
  IconButton,
  ListRow,
  QueryScreen,
  Screen,
  SectionHeader,
  showActionMenu,
  showToast,
  Text,
} from "../../components";
import { describeTemplateLine } from "../../domain/jobTemplates/quantityMethods";
import { templateNameField } from "../../domain/jobTemplates/templateLines";
import { getLibraryItemTitle } from "../../domain/library/libraryItem";
import {
  deleteJobTemplate,
  getJobTemplate,
  renameJobTemplate,
  saveJobTemplate,
} from "../../services/jobTemplates/jobTemplates";
import { useServiceRunner } from "../../state/ServiceProvider";
import { useServiceQuery } from "../../state/useServiceQuery";
import { sectionStyles } from "../../theme";

function TemplateEditor({ template, navigation }) {
  const runService = useServiceRunner();
  const { id: jobTemplateId, name, unitSystem, lines } = template;

  async function duplicateTemplate() {
    const copyId = await runService(saveJobTemplate, { name: `${name} copy`, unitSystem, lines });
    navigation.replace("TemplateEditor", { jobTemplateId: copyId });
  }

  async function deleteTemplate() {
    await runService(deleteJobTemplate, { jobTemplateId });
    showToast({ message: "Template deleted", onUndo: () => runService(saveJobTemplate, template) });
    navigation.goBack();
  }

  const openMenu = () =>
    showActionMenu({
      title: name,
      actions: [
        { title: "Duplicate template", icon: "copy", onPress: duplicateTemplate },
        { title: "Delete template", icon: "trash", isDestructive: true, onPress: deleteTemplate },
      ],
    });

  return (
    <Screen
      title="Edit template"
      headerRight={<IconButton icon="ellipsis-horizontal" label="More actions" onPress={openMenu} />}
      bottomBar={
        <Button
          title="Add line"
          icon="add"
          onPress={() => navigation.navigate("TemplateItemPicker", { jobTemplateId })}
        />
      }
    >
      <AutosaveField
        label="Template name"
        value={name}
        schema={templateNameField}
        onSave={(typedName) => runService(renameJobTemplate, { jobTemplateId, name: typedName })}
      />
      {lines.length === 0 ? (
        <EmptyState
          isCompact
          illustration="lines"
          title="No lines yet"
          message="Add each material and task of this job from your library."
        />
      ) : (
        <>
          <SectionHeader title="Lines" />
          <CardList>
            {lines.map((line, lineIndex) => (
              <ListRow
                key={lineIndex}
                icon={sectionStyles[line.libraryItem.section].icon}
                iconColor={sectionStyles[line.libraryItem.section].color}
                title={getLibraryItemTitle(line.libraryItem)}
                subtitle={describeTemplateLine(line, unitSystem)}
                hasChevron
                onPress={() => navigation.navigate("TemplateLineForm", { jobTemplateId, lineIndex })}
              />
            ))}
          </CardList>
          <Text variant="caption" align="center">
            Prices come from your library each time the template is used.
          </Text>
        </>
      )}
    </Screen>
  );
}

export function TemplateEditorScreen({ navigation, route }) {
  const query = useServiceQuery(getJobTemplate, { jobTemplateId: route.params.jobTemplateId });
  return (
    <QueryScreen query={query} title="Edit template">
      {(template) => <TemplateEditor template={template} navigation={navigation} />}
    </QueryScreen>
  );
}
