import { Button, QueryView, Screen } from "../../components";
import { listTemplatesForEstimate } from "../../services/jobTemplates/jobTemplates";
import { useServiceQuery } from "../../state/useServiceQuery";
import { TemplateCards } from "./TemplateCards";

export function TemplatePickerScreen({ navigation, route }) {
  const { estimateId } = route.params;
  const query = useServiceQuery(listTemplatesForEstimate, { estimateId });
  return (
    <Screen
      title="Choose a template"
      header="close"
      headerRight={
        <Button
          title="Edit"
          label="Edit templates"
          variant="tinted"
          size="small"
          onPress={() => navigation.navigate("TemplateList")}
        />
      }
    >
      <QueryView query={query}>
        {(templates) => (
          <TemplateCards
            templates={templates}
            onSelect={(template) => navigation.navigate("TemplatePreview", { estimateId, jobTemplateId: template.id })}
          />
        )}
      </QueryView>
    </Screen>
  );
}
