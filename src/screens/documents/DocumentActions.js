import { useNavigation } from "@react-navigation/native";

import { ActionTile, ActionTileRow } from "../../components";
import { useDocumentActions } from "./useDocumentActions";

/** The View PDF, Share and Email tiles. */
export function DocumentActions({ kind, params }) {
  const navigation = useNavigation();
  const { sharePdf, emailPdf } = useDocumentActions(kind, params);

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
