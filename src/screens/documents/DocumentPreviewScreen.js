import { StyleSheet } from "react-native";

import { Button, IconButton, QueryView, Row, Screen } from "../../components";
import { useDocumentActions } from "../../components/documents/useDocumentActions";
import { useDevice } from "../../state/DeviceProvider";
import { useServiceQuery } from "../../state/useServiceQuery";
import { useAfterShare } from "../estimates/useAfterShare";
import { useAfterInvoiceShare } from "../invoices/useAfterInvoiceShare";
import { DOCUMENT_BUILDERS } from "./documentBuilders";

/** Shows the HTML that is printed, because Android's WebView cannot show a PDF. */
export function DocumentPreviewScreen({ route }) {
  const { kind, ...params } = route.params;
  const { HtmlPreview } = useDevice().views;
  const query = useServiceQuery(DOCUMENT_BUILDERS[kind], params);
  const handleEstimateShared = useAfterShare();
  const handleInvoiceShared = useAfterInvoiceShare();
  const onShared = () => (kind === "estimate" ? handleEstimateShared(params) : handleInvoiceShared(params));
  const { openPdf, sharePdf, emailPdf } = useDocumentActions(DOCUMENT_BUILDERS[kind], params, onShared);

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
