import { StyleSheet } from "react-native";

import { Button, IconButton, QueryView, Row, Screen } from "../../components";
import { useDevice } from "../../state/DeviceProvider";
import { useServiceQuery } from "../../state/useServiceQuery";
import { DOCUMENT_KINDS } from "./documentKinds";
import { useDocumentActions } from "./useDocumentActions";

/** Shows the HTML that is printed, because Android's WebView cannot show a PDF. */
export function DocumentPreviewScreen({ route }) {
  const { kind, ...params } = route.params;
  const { HtmlPreview } = useDevice().views;
  const query = useServiceQuery(DOCUMENT_KINDS[kind].buildDocument, params);
  const { openPdf, sharePdf, emailPdf } = useDocumentActions(kind, params);

  return (
    <Screen
      title="Preview"
      subtitle={query.data?.fileName}
      layout="list"
      headerRight={<IconButton icon="open-outline" label="Open in PDF viewer" onPress={openPdf} />}
      bottomBar={
        <Row isEven>
          <Button title="Email" icon="mail-outline" variant="tinted" onPress={emailPdf} />
          <Button title="Share PDF" icon="share-outline" onPress={sharePdf} />
        </Row>
      }
    >
      <QueryView query={query}>
        {({ html }) => <HtmlPreview html={html} accessibilityLabel="Document preview" style={styles.preview} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ preview: { flex: 1 } });
