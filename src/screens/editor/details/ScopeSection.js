import { useState } from "react";
import { Keyboard } from "react-native";

import { AutosaveField, Button, showConfirm } from "../../../components";
import { DETAIL_FIELDS } from "../../../domain/estimates/detailFields";
import { generateScope } from "../../../services/editor/estimateDetails";
import { useEstimateEditing } from "../useEstimateEditing";

const SHORT_SCOPE_LENGTH = 120;
const LONG_SCOPE_ROW_COUNT = 10;

export function ScopeSection({ record }) {
  const { id, scopeText, isScopeEdited } = record.estimate;
  const { runEdit, updateDetails } = useEstimateEditing(id);
  // AutosaveField keeps its own text while it has focus or an error. A new key makes it take the generated text.
  const [generationCount, setGenerationCount] = useState(0);
  const isGenerated = scopeText !== "" && !isScopeEdited;

  async function writeScope() {
    Keyboard.dismiss();
    const isConfirmed =
      !isScopeEdited ||
      (await showConfirm({
        title: "Replace your wording?",
        message: "You edited this scope of work. Writing it again from the lines replaces your changes.",
        confirmTitle: "Replace",
        cancelTitle: "Keep mine",
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    await runEdit(generateScope);
    setGenerationCount(generationCount + 1);
  }

  return (
    <>
      <AutosaveField
        key={generationCount}
        label="Scope of work"
        placeholder="What you will do, in a few sentences"
        hint={isGenerated ? "It follows your lines until you edit it." : undefined}
        isMultiline
        rows={scopeText.length > SHORT_SCOPE_LENGTH ? LONG_SCOPE_ROW_COUNT : undefined}
        value={scopeText}
        schema={DETAIL_FIELDS.scopeText}
        onSave={(text) => updateDetails({ scopeText: text })}
      />
      {isGenerated ? null : (
        <Button
          title={scopeText === "" ? "Write scope from lines" : "Rewrite scope from lines"}
          icon="create-outline"
          variant="tinted"
          haptic="confirm"
          onPress={writeScope}
        />
      )}
    </>
  );
}
