import { useNavigation } from "@react-navigation/native";

import { ActionTile, ActionTileRow } from "../../components";
import { useDocumentActions } from "../../components/documents/useDocumentActions";
import { DOCUMENT_BUILDERS } from "./documentBuilders";

/** The View PDF, Share and Email tiles. `onShared` runs after the share sheet or the mail app has closed. */
export function DocumentActions({ kind, params, onShared }) {
  const navigation = useNavigation();
  const { sharePdf, emailPdf } = useDocumentActions(DOCUMENT_BUILDERS[kind], params, onShared);

  return (
    <ActionTileRow>
      <ActionTile
        title="View PDF"
        icon="document-text-outline"
        color="blue"
        onPress={() => navigation.navigate("DocumentPreview", { kind, ...params })}
      />
      <ActionTile title="Share" icon="share-outline" color="indigo" onPress={sharePdf} />
      <ActionTile title="Email" icon="mail-outline" color="green" onPress={emailPdf} />
    </ActionTileRow>
  );
}
