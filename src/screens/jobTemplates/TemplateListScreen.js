import { Button, QueryView, Screen, showPrompt } from "../../components";
import { templateNameField } from "../../domain/jobTemplates/templateLines";
import { listJobTemplates, saveJobTemplate } from "../../services/jobTemplates/jobTemplates";
import { useServiceRunner } from "../../state/ServiceProvider";
import { useBusinessProfile } from "../../state/useBusinessProfile";
import { useServiceQuery } from "../../state/useServiceQuery";
import { TemplateCards } from "./TemplateCards";

export function TemplateListScreen({ navigation }) {
  const runService = useServiceRunner();
  const { unitSystem } = useBusinessProfile();
  const query = useServiceQuery(listJobTemplates, { unitSystem });
  const openTemplate = (jobTemplateId) => navigation.navigate("TemplateEditor", { jobTemplateId });

  async function createTemplate() {
    const name = await showPrompt({
      title: "New template",
      label: "Template name",
      placeholder: "Fire pit area",
      confirmTitle: "Create",
      icon: "layers-outline",
      schema: templateNameField,
    });
    if (name !== null) openTemplate(await runService(saveJobTemplate, { name, unitSystem, lines: [] }));
  }

  return (
    <Screen title="Job templates" bottomBar={<Button title="New template" icon="add" onPress={createTemplate} />}>
      <QueryView query={query}>
        {(templates) => <TemplateCards templates={templates} onSelect={(template) => openTemplate(template.id)} />}
      </QueryView>
    </Screen>
  );
}
