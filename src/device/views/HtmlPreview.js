import { WebView } from "react-native-webview";

const isInlineDocument = ({ url }) => url.startsWith("about:");

/** Shows static HTML. It runs no script and follows no link. */
export function HtmlPreview({ html, style, accessibilityLabel }) {
  return (
    <WebView
      source={{ html }}
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={isInlineDocument}
      javaScriptEnabled={false}
      dataDetectorTypes={["none"]}
      textZoom={100}
      containerStyle={style}
      accessibilityLabel={accessibilityLabel}
    />
  );
}
